import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { expect, test } from '../support/fixtures'
import { DEAL_LINES } from '../support/lines'
import { openTab, pressButton, signIn, waitForText } from '../support/screen'

async function expectEmptyAccount(page: Page): Promise<void> {
  await waitForText(page, 'Your first path is ready.')
  await expect(page.getByTestId('commission-balance')).toHaveText('$0')
  await openTab(page, 'History')
  await waitForText(page, 'No calls yet.')
  await openTab(page, 'Skills')
  await waitForText(page, 'Nothing rated yet.')
}

function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage))
}

test.beforeEach(async ({ page, account }) => {
  await account.addPastCall(DEAL_LINES)
  await page.goto('/history')
  await expect(page.getByTestId('history-row')).toContainText('$24,000')
  await openTab(page, 'Home')
  await pressButton(page, 'Settings')
})

test('after sign-out the next account sees no local data', async ({ page, account }) => {
  await pressButton(page, 'Sign out')
  await pressButton(page, 'Yes, sign out')
  await signIn(page, randomUUID())

  await expectEmptyAccount(page)
  expect(await readLocalStorage(page)).not.toContain(account.session.accountId)
})

test('deleting the account removes its local and server records', async ({ page, account }) => {
  await pressButton(page, 'Delete account')
  await pressButton(page, 'Delete everything')

  await waitForText(page, 'Your account and everything in it have been deleted.')
  expect((await account.sendRequest('GET', '/me')).status()).toBe(401)
  await expect.poll(() => readLocalStorage(page)).not.toContain(account.session.accountId)
  await signIn(page, account.subject)
  await expectEmptyAccount(page)
})
