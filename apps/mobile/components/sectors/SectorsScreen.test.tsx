import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { UNLOCKED_SECTORS } from '@/test/fixtures/content'
import { advanceTime, renderApp } from '@/test/renderApp'

const UNLOCK_ROUTE = 'POST /sectors/real_estate/unlock'
const SELECT_ROUTE = 'POST /sectors/real_estate/select'
const findButton = (name) => screen.findByRole('button', { name })
const respondWithBalance = (commissionBalance) => respondWith(buildUser({ commissionBalance }))

async function openConfirmation(unlockResponse = respondWith(UNLOCKED_SECTORS[1])) {
  const routes = { 'GET /me': respondWithBalance(5_120_000), [UNLOCK_ROUTE]: unlockResponse }
  const app = await renderApp('/sectors', { routes })
  fireEvent.press(await findButton('Unlock for $50,000'))
  return app
}

it('disables Unlock and shows the shortfall below the cost', async () => {
  await renderApp('/sectors', { routes: { 'GET /me': respondWithBalance(4_000_000) } })
  expect(await findButton('Unlock for $50,000')).toBeDisabled()
  expect(screen.getByText('$10,000 short')).toBeOnTheScreen()
})

it('enables Unlock at exactly the cost', async () => {
  await renderApp('/sectors', { routes: { 'GET /me': respondWithBalance(5_000_000) } })
  expect(await findButton('Unlock for $50,000')).toBeEnabled()
})

it('shows what would be left before it unlocks', async () => {
  await openConfirmation()
  expect(screen.getByText('$1,200')).toBeOnTheScreen()
})

it('sends nothing when the confirmation is cancelled', async () => {
  const { server } = await openConfirmation()
  fireEvent.press(await findButton('Not yet'))
  await advanceTime(0)
  expect(server.getRequests(UNLOCK_ROUTE)).toEqual([])
})

it('shows the reward and then the reduced balance', async () => {
  const { server } = await openConfirmation()
  server.setRoutes({
    'GET /me': respondWithBalance(120_000),
    'GET /sectors': respondWith(UNLOCKED_SECTORS),
  })
  fireEvent.press(await findButton('Unlock'))
  expect(await screen.findByText('Real Estate is yours.')).toBeOnTheScreen()
  fireEvent.press(await findButton('Later'))
  expect(screen.getByText('$1,200')).toBeOnTheScreen()
})

it('disables the confirmation while the unlock is pending', async () => {
  await openConfirmation('pending')
  fireEvent.press(await findButton('Unlock'))
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled())
})

it('shows a failed unlock without repeating the request', async () => {
  const { server } = await openConfirmation(respondWithError(503, 'Back soon.'))
  fireEvent.press(await findButton('Unlock'))
  await advanceTime(10_000)
  expect(screen.getByRole('alert')).toHaveTextContent('Back soon.')
  expect(server.getRequests(UNLOCK_ROUTE)).toHaveLength(1)
})

it('switches to an unlocked sector and returns to Home', async () => {
  const routes = {
    'GET /sectors': respondWith(UNLOCKED_SECTORS),
    [SELECT_ROUTE]: respondWith(UNLOCKED_SECTORS[1]),
  }
  const { server } = await renderApp('/sectors', { routes })
  fireEvent.press(await findButton('Switch to Real Estate'))
  expect(await screen.findByText('Today’s path')).toBeOnTheScreen()
  expect(server.getRequests(SELECT_ROUTE)).toHaveLength(1)
})

it('disables switching while offline', async () => {
  const routes = { 'GET /sectors': respondWith(UNLOCKED_SECTORS) }
  const { setIsOnline } = await renderApp('/sectors', { routes })
  await findButton('Switch to Real Estate')
  setIsOnline(false)
  expect(await findButton('Switch to Real Estate')).toBeDisabled()
})

it('tries a failing read three times before it shows the error', async () => {
  const { server } = await renderApp('/sectors', { routes: { 'GET /sectors': 'networkError' } })
  await screen.findByText('The sectors didn’t load.')
  expect(server.getRequests('GET /sectors')).toHaveLength(3)
})

it('does not repeat a read that the server refused', async () => {
  const routes = { 'GET /sectors': respondWithError(429, 'Slow down.') }
  const { server } = await renderApp('/sectors', { routes })
  await screen.findByText('Slow down.')
  expect(server.getRequests('GET /sectors')).toHaveLength(1)
})
