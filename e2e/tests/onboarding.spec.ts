import { randomUUID } from 'node:crypto'

import { expect, test } from '../support/fixtures'
import { getButton, pressButton, signIn, waitForText } from '../support/screen'

test.describe('on a fresh install', () => {
  test.use({ storageState: { cookies: [], origins: [] }, permissions: undefined })

  test('acceptance 1: signing in leads to the first path', async ({ page, context }) => {
    await page.goto('/')

    await signIn(page, randomUUID())
    await waitForText(page, 'Never stored')
    await context.grantPermissions(['microphone'])
    await pressButton(page, 'Continue')

    await waitForText(page, 'Your first path is ready.')
    await expect(page.getByTestId('commission-balance')).toHaveText('$0')
    await expect(getButton(page, 'Automotive, change sector')).toBeVisible()
  })
})

test.describe('without the microphone', () => {
  // Granting a list of permissions denies every other one.
  test.use({ permissions: [] })

  test('acceptance 2: calls are disabled and drills still open', async ({ page, account }) => {
    await page.goto('/')
    await pressButton(page, 'Start path')
    await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeEditable()

    await account.completeDrills()
    await page.goto('/')
    await pressButton(page, 'Take the call')

    await waitForText(page, 'Calls need the microphone')
    await expect(getButton(page, 'Open Settings')).toBeVisible()
    await expect(getButton(page, 'Start')).toBeDisabled()
  })
})
