// The parts of a Playwright config that the end-to-end tests and the gallery share.
import path from 'node:path'

import type { PlaywrightTestConfig } from '@playwright/test'

import { MOBILE_DEV_DIRECTORY, ROOT_DIRECTORY } from '../../scripts/paths'
import { findChromium } from './chromium'

export const API_PORT = 8094
export const API_URL = `http://localhost:${API_PORT}`
export const RESULTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results')

export const PHONE_BROWSER_OPTIONS = {
  actionTimeout: 30_000,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  contextOptions: { reducedMotion: 'reduce' },
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
  },
} satisfies PlaywrightTestConfig['use']

/** Serves the dev entry on `port`, without file watching or React's development checks. */
export function buildAppServer(port: number) {
  return {
    name: 'app',
    command: `npx expo start --port ${port} --no-dev`,
    cwd: MOBILE_DEV_DIRECTORY,
    env: {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_PORT: String(API_PORT),
    },
    port,
    timeout: 120_000,
  } satisfies PlaywrightTestConfig['webServer']
}
