import { fireEvent, screen } from '@testing-library/react-native'

import { redirectSystemPath } from '@/app/+native-intent'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { createFakeStore, createMemoryStorage } from '@/test/fakeServices'
import { createBilling } from '@/lib/billing/billing'
import { renderApp } from '@/test/renderApp'

it('shows Welcome for a signed-in route without a session', async () => {
  const { server } = await renderApp('/settings', { isSignedIn: false })
  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen()
  expect(server.requests).toEqual([])
})

it('shows no screen until the stored session is read', async () => {
  const secureStorage = { ...createMemoryStorage(), getItem: () => new Promise(() => {}) }
  await renderApp('/', { services: { secureStorage } })
  expect(screen.queryByText(/./)).toBeNull()
})

it('shows Welcome when the stored session is corrupt', async () => {
  await renderApp('/', { services: { secureStorage: createMemoryStorage({ session: '{' }) } })
  expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen()
})

it('returns to Welcome when the server rejects the session', async () => {
  const unauthorized = respondWithError(401, 'Sign in again.')
  await renderApp('/', { routes: { 'GET /me': unauthorized, 'POST /auth/refresh': unauthorized } })
  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen()
})

it('reports a response that breaks the contract', async () => {
  const routes = { 'GET /me': respondWith({ commissionBalance: 'many' }) }
  const { services } = await renderApp('/', { routes })
  await screen.findByText('Something went wrong on our side. Please try again.')
  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1)
})

it('leads from an unknown link back to Home', async () => {
  await renderApp('/no-such-screen')
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the start' }))
  expect(await screen.findByText('Today’s path')).toBeOnTheScreen()
})

it('shows the crash screen and reports a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const getPlans = async () => [{ id: 'weekly', price: 1, currencyCode: 'not a currency' }]
  const billing = createBilling(createFakeStore({ getPlans }))
  const { services } = await renderApp('/membership', { services: { billing } })

  expect(await screen.findByText('That one’s on us.')).toBeOnTheScreen()
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'RangeError' })
  )
  consoleError.mockRestore()
})

it('keeps the sign-in redirect from the router', () => {
  expect(redirectSystemPath({ path: 'fullask://auth-callback?id_token=abc' })).toBeNull()
})
