import path from 'node:path'

import { defineConfig } from '@playwright/test'

import { BACKEND_DIRECTORY } from '../scripts/paths'
import {
  API_PORT,
  API_URL,
  buildAppServer,
  PHONE_BROWSER_OPTIONS,
  RESULTS_DIRECTORY,
} from './support/config'

const APP_PORT = 8093

/** A zone in which it is now about noon, so that no run crosses the daily path's midnight. */
function getMiddayTimeZone(): string {
  // The sign of an Etc/GMT name is the opposite of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`
}

export default defineConfig({
  testDir: 'tests',
  tsconfig: 'tsconfig.json',
  outputDir: path.join(RESULTS_DIRECTORY, 'e2e'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_BROWSER_OPTIONS,
    baseURL: `http://localhost:${APP_PORT}`,
    timezoneId: getMiddayTimeZone(),
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: `pdm run python -m dev.e2e_server --port ${API_PORT}`,
      cwd: BACKEND_DIRECTORY,
      env: {
        PUBLIC_URL: API_URL,
        // In-process replacements keep the run out of a developer's Redis and its job queue.
        REDIS_URL: '',
        // Loading the content imports NumPy before the server sets these.
        OMP_NUM_THREADS: '1',
        OPENBLAS_NUM_THREADS: '1',
      },
      port: API_PORT,
      // The first start also trains the classifier.
      timeout: 300_000,
    },
    buildAppServer(APP_PORT),
  ],
})
