import type { Page } from '@playwright/test'

import { speakIntoMicrophone } from '../support/fakeAudio'
import { expect, test } from '../support/fixtures'
import { DRILL_ANSWER } from '../support/lines'
import { getButton, pressButton, waitForText } from '../support/screen'

async function answerAloud(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Answer aloud')
  await waitForText(page, 'Listening.')
  await speakIntoMicrophone(page, text)
}

test.beforeEach(async ({ page }) => {
  await page.goto('/')
  await pressButton(page, 'Start path')
})

test('acceptance 3: three drills open the call', async ({ page }) => {
  for (let drillIndex = 0; drillIndex < 3; drillIndex++) {
    await answerAloud(page, DRILL_ANSWER)
    await pressButton(page, 'Next')
  }

  await waitForText(page, '3/3 drills')
  await pressButton(page, 'Take the call')
  await expect(getButton(page, 'Start')).toBeEnabled()
})

test('a spoken drill answer is transcribed and gets feedback', async ({ page, account }) => {
  await answerAloud(page, 'What matters most to you here?')

  await waitForText(page, /^You: What matters most to you/i)
  await waitForText(page, /^To change: ./)
  await expect(page.getByText('Model line', { exact: true })).toBeVisible()
  expect((await account.getDailyPath()).drillsDone).toBe(1)
})

test('a typed drill answer is graded by what it says', async ({ page, account }) => {
  await pressButton(page, 'Type instead')
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Did you catch the game?')
  await pressButton(page, 'Send answer')

  await waitForText(page, 'You: Did you catch the game?')
  await waitForText(page, 'Off target')
  expect((await account.getDailyPath()).drillsDone).toBe(1)
})
