import { writeFile } from 'node:fs/promises'

import { test as base, expect } from '@playwright/test'

import { Account } from './account'
import { installFakeMicrophone, installPlaybackCounter } from './fakeAudio'
import { LiveCall } from './liveCall'

const BUNDLE_TIMEOUT_MS = 300_000

interface TestFixtures {
  /** A new user, who is signed in when the page opens. */
  account: Account
  call: LiveCall
}

export const test = base.extend<TestFixtures, { bundle: void }>({
  // Metro builds on the first request, which would otherwise use up the first test's timeout.
  bundle: [
    async ({ browser }, use, { project }) => {
      const page = await browser.newPage()
      await page.goto(project.use.baseURL!, { timeout: BUNDLE_TIMEOUT_MS })
      await page.close()
      await use()
    },
    { scope: 'worker', auto: true, timeout: BUNDLE_TIMEOUT_MS },
  ],

  async account({ playwright, timezoneId }, use) {
    const request = await playwright.request.newContext({ storageState: undefined })
    await use(await Account.create(request, timezoneId!))
    await request.dispose()
  },

  async storageState({ account, baseURL }, use) {
    const onboarding = { state: { hasSeenMicrophoneIntro: true }, version: 0 }
    const localStorage = [
      { name: 'session', value: JSON.stringify(account.session) },
      { name: 'onboarding', value: JSON.stringify(onboarding) },
    ]
    await use({ cookies: [], origins: [{ origin: baseURL!, localStorage }] })
  },

  async page({ page }, use) {
    const uncaughtErrors: string[] = []
    page.on('pageerror', (error) => uncaughtErrors.push(error.message))
    await page.addInitScript(installFakeMicrophone)
    await page.addInitScript(installPlaybackCounter)
    await use(page)
    expect(uncaughtErrors).toEqual([])
  },

  async call({ page }, use, testInfo) {
    const call = new LiveCall(page)
    await use(call)
    await writeFile(testInfo.outputPath('transcript.txt'), call.formatTranscript())
  },
})

export { expect }
