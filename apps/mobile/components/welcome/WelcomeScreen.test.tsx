import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { advanceTime, renderApp } from '@/test/renderApp'

const NEW_SESSION = respondWith({
  accessToken: 'new-access',
  refreshToken: 'new-refresh',
  user: buildUser(),
})

async function pressGoogle(sessionResponse = NEW_SESSION, options = {}) {
  const routes = { 'POST /auth/session': sessionResponse }
  const app = await renderApp('/', { isSignedIn: false, routes, ...options })
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }))
  await advanceTime(0)
  return app
}

it('sends the ID token with the nonce that requested it', async () => {
  const { server, services } = await pressGoogle()
  const [, nonce] = jest.mocked(services.identity.requestIdToken).mock.calls[0]
  expect(nonce).toMatch(/^[0-9a-f]{64}$/)
  expect(server.getRequests('POST /auth/session').map(({ body }) => body)).toEqual([
    { provider: 'google', idToken: 'id-token', nonce },
  ])
})

it('keeps the session in secure storage', async () => {
  const { services } = await pressGoogle()
  expect(JSON.parse(await services.secureStorage.getItem('session'))).toMatchObject({
    accessToken: 'new-access',
    refreshToken: 'new-refresh',
  })
})

it('goes to Microphone Permission after the first sign-in', async () => {
  const { getPathname } = await pressGoogle(NEW_SESSION, { hasSeenMicrophoneIntro: false })
  await waitFor(() => expect(getPathname()).toBe('/microphone'))
})

it('goes to Home after a later sign-in', async () => {
  await pressGoogle()
  expect(await screen.findByText('Today’s path')).toBeOnTheScreen()
})

it('disables both buttons while signing in', async () => {
  await pressGoogle('pending')
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeBusy()
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeDisabled()
})

it('shows the refusal of the server inline', async () => {
  await pressGoogle(respondWithError(401, 'We couldn’t verify that sign-in.'))
  expect(await screen.findByRole('alert')).toHaveTextContent('We couldn’t verify that sign-in.')
})

it('signs in on Retry after a failure', async () => {
  const { server } = await pressGoogle('networkError')
  server.setRoutes({ 'POST /auth/session': NEW_SESSION })
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }))
  expect(await screen.findByText('Today’s path')).toBeOnTheScreen()
})

it('shows no error when the user closes the page of the provider', async () => {
  await pressGoogle(NEW_SESSION, { services: { identity: { requestIdToken: async () => null } } })
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled()
  expect(screen.queryByRole('alert')).toBeNull()
})

it('asks for a connection when offline', async () => {
  await renderApp('/', { isSignedIn: false, isOnline: false })
  expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeDisabled()
})
