import type { Page } from '@playwright/test'

import type { FakeRoutes, FakeServer } from '@/test/fakeServer'

import { reportOffline, waitForText } from '../support/screen'

export { pressButton, reportOffline, waitForText } from '../support/screen'

export interface GalleryState {
  /** The screenshot's file name, such as `home-first-run`. */
  name: string
  url: string
  /** Added to, or replacing, the default routes. */
  routes?: FakeRoutes
  isSignedIn?: boolean
  isOnline?: boolean
  hasSeenMicrophoneIntro?: boolean
  /** Runs before the page loads: mock sockets and grant permissions here. */
  prepare?: (page: Page) => Promise<unknown>
  /** Runs after the page loads, and brings the screen into the state. */
  interact?: (page: Page, server: FakeServer) => Promise<unknown>
  /** Visible text or an accessible label which shows that the state has been reached. */
  expectedText: string | RegExp
  /** Text to scroll into view in each variant, for content below the first screenful. */
  scrollToText?: string
}

/** Takes the app offline once `loadedText` shows that it has cached its data. */
export async function goOfflineAfter(page: Page, loadedText: string | RegExp): Promise<void> {
  await waitForText(page, loadedText)
  await page.evaluate(reportOffline)
}
