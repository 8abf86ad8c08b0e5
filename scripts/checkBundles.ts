// Exports the production iOS and Android bundles and fails on a dev/ file or an oversized bundle.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { MOBILE_DIRECTORY } from './paths'

const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_BYTES = 7_000_000
// hermesc has no Linux build for Arm, where the JavaScript bundle is checked instead.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64')

function exportBundles(): void {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform])
  if (!HAS_HERMES_COMPILER) options.push('--no-bytecode')
  execFileSync('npx', ['expo', 'export', '--source-maps', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  })
}

function findBundleErrors(platform: string): string[] {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform)
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'))
  if (!sourceMapName) return [`${directory} has no source map`]

  const sourceMapPath = path.join(directory, sourceMapName)
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  const errors = sources
    .filter((source) => !source.includes('node_modules/') && /(^|\/)dev\//.test(source))
    .map((source) => `The ${platform} bundle contains ${source}`)

  const byteCount = statSync(sourceMapPath.replace(/\.map$/, '')).size
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} source files`)
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`)
  }
  return errors
}

exportBundles()
const errors = PLATFORMS.flatMap(findBundleErrors)
errors.forEach((error) => console.error(error))
process.exit(errors.length > 0 ? 1 : 0)
