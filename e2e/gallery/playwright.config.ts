import path from 'node:path'

import { defineConfig } from '@playwright/test'

import { findChromium } from '../chromium'

const APP_PORT = 8092
const galleryUrl = process.env.GALLERY_URL

export default defineConfig({
  testMatch: 'gallery.ts',
  tsconfig: '../tsconfig.json',
  // Playwright empties this directory at the start, so concurrent runs need one each.
  outputDir: `../../test-results/gallery-${process.env.GALLERY_RUN ?? 'default'}`,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The first page also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: galleryUrl ?? `http://localhost:${APP_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: galleryUrl
    ? undefined
    : {
        command: `npx expo start --port ${APP_PORT} --no-dev`,
        cwd: path.join(__dirname, '../../apps/mobile/dev'),
        env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: APP_PORT,
        timeout: 120_000,
      },
})
