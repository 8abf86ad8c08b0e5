import { getFinishedClipCount } from '../support/fakeAudio'
import { expect, test } from '../support/fixtures'
import { LAST_CAR_QUESTION, WINTER_QUESTION } from '../support/lines'
import { openTab, pressButton, waitForText } from '../support/screen'

test.beforeEach(async ({ page, account, call }) => {
  await account.prepareCall()
  // The preview downloads SQLite from Metro, which must finish before a test goes offline.
  await page.goto('/history')
  await waitForText(page, 'No calls yet.')
  await openTab(page, 'Home')
  await call.startCall()
  await call.sayLine(LAST_CAR_QUESTION)
})

test('acceptance 9: the call continues on headphones', async ({ page, call }) => {
  await waitForText(page, 'Speaker')

  await page.evaluate(() => localStorage.setItem('audioRoute', 'wired'))

  await waitForText(page, 'Headphones')
  await call.interruptBuyer()
  const previousClipCount = await getFinishedClipCount(page)
  await call.sayLine(WINTER_QUESTION)
  await call.listenToBuyer()
  await waitForText(page, /^You: .*winter/i)
  await waitForText(page, 'Your turn')
  expect(await getFinishedClipCount(page)).toBeGreaterThan(previousClipCount)
})

test('a dropped connection resumes the same call', async ({ page, context, call }) => {
  await call.interruptBuyer()

  await context.setOffline(true)
  await waitForText(page, 'Reconnecting…')
  await context.setOffline(false)

  await waitForText(page, 'Your turn')
  await call.sayLine(WINTER_QUESTION)
  await waitForText(page, /^You: .*last car/i)
  await waitForText(page, /^You: .*winter/i)
})

test('a connection lost for over 10 s ends the call as an error with its partial transcript', async ({
  page,
  context,
  account,
}) => {
  await context.setOffline(true)

  await waitForText(page, 'The call dropped.')
  await pressButton(page, 'Continue')
  await waitForText(page, 'No coaching for this call')
  await expect(page.getByTestId('user-turn')).toContainText(/last car/i)
  await expect.poll(() => account.listCalls()).toMatchObject([{ outcome: 'error', coaching: null }])
})
