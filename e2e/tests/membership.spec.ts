import { expect, test } from '../support/fixtures'
import { DEAL_LINES } from '../support/lines'
import { getButton, pressButton, waitForText } from '../support/screen'

test.beforeEach(async ({ account }) => {
  await account.addPastCall(DEAL_LINES)
})

test('buying a membership opens extra calls', async ({ page }) => {
  await page.goto('/')

  await pressButton(page, 'Get unlimited calls')
  await pressButton(page, 'Buy yearly')
  await pressButton(page, 'Approve')

  await waitForText(page, 'Paid through')
  await pressButton(page, 'Back')
  await expect(getButton(page, 'Take an extra call')).toBeVisible()
})

test('restoring picks up a purchase that only the store knows', async ({ page, account }) => {
  const proof = await account.createPurchaseProof('active')
  await page.goto('/')
  await page.evaluate((value) => localStorage.setItem('fake-store:proof', value), proof)

  await pressButton(page, 'Get unlimited calls')
  await pressButton(page, 'Restore')

  await waitForText(page, 'Membership restored.')
  await pressButton(page, 'Back')
  await expect(getButton(page, 'Take an extra call')).toBeVisible()
})

test('an expired membership returns to one call a day', async ({ page, account }) => {
  await account.setMembership('active')
  await page.goto('/')
  await expect(getButton(page, 'Take an extra call')).toBeVisible()

  await account.setMembership('expired')
  await page.reload()

  await waitForText(page, 'Next free call')
  await expect(getButton(page, 'Take an extra call')).toBeHidden()
  await pressButton(page, 'Get unlimited calls')
  await waitForText(page, 'Ended on')
})
