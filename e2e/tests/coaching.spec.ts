import { readFile } from 'node:fs/promises'

import { expect, test } from '../support/fixtures'
import { DEAL_LINES, DISCOVERY_ONLY_LINES, LAST_CAR_QUESTION } from '../support/lines'
import { getFigure, openTab, pressButton, waitForText } from '../support/screen'

test('acceptance 6: closing is unrated without an attempt', async ({ page, account }) => {
  await account.setMembership('active')
  const deal = await account.addPastCall(DEAL_LINES)
  const dealRating = deal.coaching?.skills.find(({ skill }) => skill === 'closing')?.rating
  await account.addPastCall(DISCOVERY_ONLY_LINES)
  await page.goto('/history')

  await page.getByTestId('history-row').filter({ hasText: 'Ended early' }).click()

  await expect(page.getByTestId('skill-closing')).toContainText('Not enough evidence')
  await pressButton(page, 'Back')
  await openTab(page, 'Skills')
  await expect(page.getByTestId('skill-trend-discovery')).toContainText('2 rated calls')
  await expect(page.getByTestId('skill-trend-closing')).toHaveAccessibleName(
    `Closing, ${dealRating}.0 out of 5, 1 rated call`
  )
})

test('acceptance 7: both quotes match user turns exactly', async ({ page, account }) => {
  const deal = await account.addPastCall(DEAL_LINES)
  expect(deal.outcome).toBe('deal')
  const quotedUserTurns = DEAL_LINES.map((line) => `“${line}”`)
  await page.goto('/history')

  await page.getByTestId('history-row').click()

  expect(quotedUserTurns).toContain(await page.getByTestId('best-quote').textContent())
  expect(quotedUserTurns).toContain(await page.getByTestId('costliest-quote').textContent())
})

test('"Retry from here" replays the costliest moment for no commission', async ({
  page,
  account,
  call,
}) => {
  const deal = await account.addPastCall(DEAL_LINES)
  await account.selectScriptedBuyer('deal', 2_500_000)
  await page.goto(`/calls/${deal.id}/coaching`)

  await pressButton(page, 'Retry from here')
  await waitForText(page, 'You: It has a top safety rating.')
  await expect(getFigure(page, 'Your offer')).toHaveText('—')
  await call.sayLine(LAST_CAR_QUESTION)

  await waitForText(page, '$1,000 more than your first try.')
  expect(await account.getBalance()).toBe(72_000)
})

test('sharing a deal hands over a PNG image', async ({ page, account }) => {
  const deal = await account.addPastCall(DEAL_LINES)
  await page.goto(`/calls/${deal.id}/result`)

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share this deal'),
  ])

  const image = await readFile(await download.path())
  expect(download.suggestedFilename()).toBe('full-ask-deal.png')
  expect(image.toString('latin1', 0, 8)).toBe('\x89PNG\r\n\x1a\n')
})
