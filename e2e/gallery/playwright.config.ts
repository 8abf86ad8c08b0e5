import path from 'node:path'

import { defineConfig } from '@playwright/test'

import { buildAppServer, PHONE_BROWSER_OPTIONS, RESULTS_DIRECTORY } from '../support/config'

const APP_PORT = 8092
const galleryUrl = process.env.GALLERY_URL

export default defineConfig({
  testMatch: 'gallery.ts',
  tsconfig: '../tsconfig.json',
  // Playwright empties this directory at the start, so concurrent runs need one each.
  outputDir: path.join(RESULTS_DIRECTORY, `gallery-${process.env.GALLERY_RUN ?? 'default'}`),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE_BROWSER_OPTIONS,
    baseURL: galleryUrl ?? `http://localhost:${APP_PORT}`,
    deviceScaleFactor: 2,
  },
  webServer: galleryUrl ? undefined : buildAppServer(APP_PORT),
})
