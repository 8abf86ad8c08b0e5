import { expect, test } from '../support/fixtures'
import { getButton, pressButton, waitForText } from '../support/screen'

test('acceptance 10: Unlock is disabled below the cost', async ({ page, account }) => {
  await account.addCommission(4_000_000)
  await page.goto('/')

  await pressButton(page, 'Automotive, change sector')

  await waitForText(page, '$10,000 short')
  await expect(getButton(page, 'Unlock for $50,000')).toBeDisabled()
})

test('unlocking Real Estate deducts its cost and opens its buyers', async ({
  page,
  account,
  call,
}) => {
  await account.addCommission(5_120_000)
  await account.completeDrills()
  await page.goto('/')

  await pressButton(page, 'Automotive, change sector')
  await pressButton(page, 'Unlock for $50,000')
  await pressButton(page, 'Unlock')
  await pressButton(page, 'Switch to Real Estate')

  await expect(getButton(page, 'Real Estate, change sector')).toBeVisible()
  await expect(page.getByTestId('commission-balance')).toHaveText('$1,200')
  await call.startCall()
  await call.sayLine('What are you looking for in a home?')
  await pressButton(page, 'End')
  await pressButton(page, 'End call')
  await waitForText(page, 'You ended the call.')
  expect(await account.listCalls()).toMatchObject([{ sector: { id: 'real_estate' } }])
})
