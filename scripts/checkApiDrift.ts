// Fails if the app's generated client differs from what openapi.yaml generates.
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { isDeepStrictEqual } from 'node:util'

import { MOBILE_DIRECTORY } from './paths'

const GENERATED_DIRECTORY = path.join(MOBILE_DIRECTORY, 'lib/api/generated')

function readGeneratedFiles(): Map<string, string> {
  const filePaths = readdirSync(GENERATED_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]))
}

const filesBefore = readGeneratedFiles()
execFileSync('npm', ['run', '-s', 'generate:api'], { cwd: MOBILE_DIRECTORY })

if (!isDeepStrictEqual(readGeneratedFiles(), filesBefore)) {
  console.error('lib/api/generated did not match openapi.yaml. It is regenerated now: commit it.')
  process.exit(1)
}
