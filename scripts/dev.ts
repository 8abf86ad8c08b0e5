// Prepares the database, then runs the server and the app until one exits or Ctrl-C stops both.
import { spawnSync } from 'node:child_process'

import { concurrently } from 'concurrently'

import { BACKEND_DIRECTORY, MOBILE_DEV_DIRECTORY } from './paths'

const API_PORT = process.env.API_PORT ?? '8000'
const APP_PORT = process.env.APP_PORT ?? '8081'

const preparation = spawnSync('pdm', ['run', 'python', '-m', 'dev.prepare'], {
  cwd: BACKEND_DIRECTORY,
  stdio: 'inherit',
})
if (preparation.error) console.error('pdm is not on PATH: install PDM.')
if (preparation.status !== 0) process.exit(1)

const server = {
  name: 'server',
  // Listens on every interface so that a phone on the same network can connect.
  command: `pdm run python -m dev.server --host 0.0.0.0 --port ${API_PORT}`,
  cwd: BACKEND_DIRECTORY,
  env: { PUBLIC_URL: `http://localhost:${API_PORT}` },
}
const app = {
  name: 'app',
  command: `expo start --dev-client --port ${APP_PORT}`,
  cwd: MOBILE_DEV_DIRECTORY,
  env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
}
// Without Redis, tasks run inside the server and nothing is scheduled.
const jobs = {
  name: 'jobs',
  command: 'pdm run celery --app config worker --beat --without-gossip --concurrency 1',
  cwd: BACKEND_DIRECTORY,
  env: { DJANGO_SETTINGS_MODULE: 'dev.settings' },
}

console.log(`Browser preview: http://localhost:${APP_PORT}`)
concurrently(process.env.REDIS_URL ? [server, app, jobs] : [server, app], {
  killOthersOn: ['failure', 'success'],
}).result.catch(() => process.exit(1))
