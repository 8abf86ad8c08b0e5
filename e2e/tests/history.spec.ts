import type { Locator } from '@playwright/test'

import { API_URL } from '../support/config'
import { expect, test } from '../support/fixtures'
import { DEAL_LINES, DISCOVERY_ONLY_LINES } from '../support/lines'
import { getButton, openTab, pressButton, reportOffline, waitForText } from '../support/screen'

async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page()
  await row.hover()
  const { x, y, width, height } = (await row.boundingBox())!
  await mouse.down()
  await mouse.move(x + width / 2 - 120, y + height / 2, { steps: 12 })
  await mouse.up()
}

test('acceptance 11: a deleted call leaves the phone, the server and Skills', async ({
  page,
  account,
}) => {
  await account.setMembership('active')
  const deal = await account.addPastCall(DEAL_LINES)
  const keptCall = await account.addPastCall(DISCOVERY_ONLY_LINES)
  const keptRating = keptCall.coaching?.skills.find(({ skill }) => skill === 'discovery')?.rating
  await page.goto('/skills')
  await expect(page.getByTestId('skill-trend-discovery')).toContainText('2 rated calls')
  await expect(page.getByTestId('skill-trend-pitching')).toContainText('1 rated call')

  await openTab(page, 'History')
  await swipeLeft(page.getByTestId('history-row').filter({ hasText: '$24,000' }))
  await pressButton(page, 'Delete call with Dana Okafor')
  await pressButton(page, 'Delete call')

  await expect(page.getByTestId('history-row')).toHaveText([/Ended early/])
  await expect
    .poll(async () => (await account.sendRequest('GET', `/calls/${deal.id}`)).status())
    .toBe(404)
  await openTab(page, 'Skills')
  await expect(page.getByTestId('skill-trend-pitching')).toContainText('Unrated')
  await expect(page.getByTestId('skill-trend-discovery')).toHaveAccessibleName(
    `Discovery, ${keptRating}.0 out of 5, 1 rated call`
  )
})

test('acceptance 12: offline, a call needs a connection and History opens', async ({
  page,
  context,
  account,
}) => {
  await account.setMembership('active')
  await account.addPastCall(DEAL_LINES)
  await page.goto('/history')
  await expect(page.getByTestId('history-row')).toContainText('$24,000')
  await openTab(page, 'Home')
  await pressButton(page, 'Take an extra call')
  await expect(getButton(page, 'Start')).toBeEnabled()

  await context.setOffline(true)

  await waitForText(page, 'Needs a connection')
  await expect(getButton(page, 'Start')).toBeDisabled()
  await pressButton(page, 'Back')
  await openTab(page, 'History')
  await expect(page.getByTestId('history-row')).toContainText('$24,000')

  // A phone has its bundle installed, so for the reload only the API stays unreachable.
  await context.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'))
  await page.addInitScript(reportOffline)
  await page.goto('about:blank')
  await context.setOffline(false)
  await page.goto('/history')
  await waitForText(page, 'Offline.')
  await page.getByTestId('history-row').click()
  await expect(page.getByTestId('best-quote')).toBeVisible()
})
