import { getFinishedClipCount } from '../support/fakeAudio'
import { expect, test } from '../support/fixtures'
import {
  CONFIRMATION_LINE,
  LAST_CAR_QUESTION,
  LIST_PRICE_LINE,
  MARCUS_ID,
  OFFER_LINE,
  PUSH_LINES,
  VALUE_LINES,
} from '../support/lines'
import { getFigure, openTab, pressButton, waitForText } from '../support/screen'

const MAX_CONFIRMATION_COUNT = 3

test('acceptance 4: a spoken deal at $24,000 earns $720', async ({ page, account, call }) => {
  await account.addCommission(100_000)
  await account.prepareCall()
  await page.goto('/')
  await expect(page.getByTestId('commission-balance')).toHaveText('$1,000')

  await call.startCall()
  await expect(getFigure(page, 'List')).toHaveText('$26,000')
  for (const line of [...VALUE_LINES, OFFER_LINE]) await call.sayLine(line)
  await call.listenToBuyer()
  for (let count = 0; count < MAX_CONFIRMATION_COUNT && !call.isOver; count++) {
    await call.sayLine(CONFIRMATION_LINE)
    await call.listenToBuyer()
  }

  await waitForText(page, 'Deal closed')
  expect(await getFinishedClipCount(page)).toBeGreaterThan(0)
  await expect(page.getByRole('heading', { name: '$24,000' })).toBeVisible()
  await expect(getFigure(page, 'Commission, 3%')).toHaveText('+$720')
  await pressButton(page, 'Continue')
  await pressButton(page, 'Back')
  await expect(page.getByTestId('commission-balance')).toHaveText('$1,720')
})

test('acceptance 5: the fourth push loses the deal', async ({ page, account, call }) => {
  await account.prepareCall(MARCUS_ID)
  await page.goto('/')

  await call.startCall()
  await call.sayLine(LIST_PRICE_LINE)
  for (const line of PUSH_LINES) await call.sayLine(line)

  await waitForText(page, 'Marcus left.')
  await waitForText(page, 'You pushed four times')
  await expect(getFigure(page, 'Commission').last()).toHaveText('$0')
  await pressButton(page, 'Continue')
  await pressButton(page, 'Back')
  await openTab(page, 'History')
  await expect(page.getByTestId('history-row')).toContainText('Lost deal')
  expect(await account.listCalls()).toMatchObject([{ outcome: 'walkout', commissionEarned: 0 }])
})

test('acceptance 8: a call times out at 8:00', async ({ page, account, call }) => {
  await account.prepareCall()
  await page.goto('/')
  await call.startCall()
  await call.interruptBuyer()

  await account.advanceCallClock(475)

  await waitForText(page, 'Time’s up.')
  expect(await account.listCalls()).toMatchObject([{ outcome: 'timeout', durationSec: 480 }])
})

test('an invalid outcome is an error and earns nothing', async ({ page, account, call }) => {
  await account.prepareCall()
  await account.selectScriptedBuyer('dealAboveBudget')
  await page.goto('/')

  await call.startCall()
  await call.sayLine(LAST_CAR_QUESTION)

  await waitForText(page, 'The call dropped.')
  expect(await account.listCalls()).toMatchObject([{ outcome: 'error', agreedPrice: null }])
  expect(await account.getBalance()).toBe(0)
})
