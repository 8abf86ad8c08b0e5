import { configureApiClient } from '@/lib/api/client'
import { getCurrentUser, getEntitlement } from '@/lib/api/generated/sdk.gen'
import { endSession, getAccessToken, restoreSession, startSession } from '@/lib/auth/session'
import { FakeServer, respondWith, respondWithError } from '@/test/fakeServer'
import { createFakeServices } from '@/test/fakeServices'
import { buildUser, ENTITLEMENTS, SESSION } from '@/test/fixtures/account'

const REFRESH_ROUTE = 'POST /auth/refresh'
const UNAUTHORIZED = respondWithError(401, 'Sign in again.')
const NEW_TOKENS = respondWith({ accessToken: 'new-access', refreshToken: 'new-refresh' })

const requireNewToken = (body) => (request) =>
  request.authorization === 'Bearer new-access' ? respondWith(body) : UNAUTHORIZED

/** A route that holds its response until `respond` is called. */
function createDeferredRoute() {
  const route = {}
  route.received = new Promise((markReceived) => {
    route.handler = () => {
      markReceived()
      return new Promise((resolve) => (route.respond = resolve))
    }
  })
  return route
}

async function signIn(routes = {}) {
  const server = new FakeServer({
    'GET /me': requireNewToken(buildUser()),
    'GET /entitlement': requireNewToken(ENTITLEMENTS.none),
    [REFRESH_ROUTE]: NEW_TOKENS,
    ...routes,
  })
  const services = createFakeServices(server)
  configureApiClient(services)
  await restoreSession(services)
  await startSession(SESSION)
  return { server, services }
}

afterEach(() => jest.useRealTimers())

it('sends the access token as a bearer header', async () => {
  const { server } = await signIn({ 'GET /me': respondWith(buildUser()) })
  await getCurrentUser()
  expect(server.requests[0].authorization).toBe('Bearer access-token')
})

it('refreshes once for concurrent 401 responses and repeats both requests', async () => {
  const { server } = await signIn()
  const responses = await Promise.all([getCurrentUser(), getEntitlement()])
  expect(responses.map(({ status }) => status)).toEqual([200, 200])
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1)
})

it('reuses the new token for a 401 that arrives after the refresh', async () => {
  const slowRoute = createDeferredRoute()
  const { server } = await signIn({ 'GET /entitlement': slowRoute.handler })
  const slowRequest = getEntitlement()
  await getCurrentUser()
  server.setRoutes({ 'GET /entitlement': requireNewToken(ENTITLEMENTS.none) })
  slowRoute.respond(UNAUTHORIZED)
  await slowRequest
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1)
})

it('stores the rotated refresh token', async () => {
  const { services } = await signIn()
  await getCurrentUser()
  expect(await services.secureStorage.getItem('session')).toContain('new-refresh')
})

it('repeats a request only once', async () => {
  const { server } = await signIn({ 'GET /me': UNAUTHORIZED })
  await expect(getCurrentUser()).rejects.toThrow('Status 401')
  expect(server.getRequests('GET /me')).toHaveLength(2)
})

it('ends the session when the refresh token is refused', async () => {
  await signIn({ [REFRESH_ROUTE]: UNAUTHORIZED })
  await expect(getCurrentUser()).rejects.toThrow('Status 401')
  expect(getAccessToken()).toBeNull()
})

it.each([
  ['a network failure', 'networkError'],
  ['a server error', respondWithError(503, 'Back soon.')],
])('keeps the session when the refresh meets %s', async (_name, response) => {
  await signIn({ [REFRESH_ROUTE]: response })
  await expect(getCurrentUser()).rejects.toThrow()
  expect(getAccessToken()).toBe('access-token')
})

it('discards a refresh that finishes after sign-out', async () => {
  const refreshRoute = createDeferredRoute()
  await signIn({ [REFRESH_ROUTE]: refreshRoute.handler })
  const request = getCurrentUser()
  await refreshRoute.received
  await endSession('signedOut')
  refreshRoute.respond(NEW_TOKENS)
  await expect(request).rejects.toThrow('Your session has ended')
  expect(getAccessToken()).toBeNull()
})

it('does not repeat a request of one account under another', async () => {
  const slowRoute = createDeferredRoute()
  const { server } = await signIn({ 'GET /me': slowRoute.handler })
  const request = getCurrentUser()
  await slowRoute.received
  await startSession({ accountId: 'other', accessToken: 'other', refreshToken: 'other' })
  slowRoute.respond(UNAUTHORIZED)
  await expect(request).rejects.toThrow('Your session has ended')
  expect(server.requests).toHaveLength(1)
})

it('times out after 15 seconds', async () => {
  await signIn({ 'GET /me': 'pending' })
  jest.useFakeTimers()
  const onError = jest.fn()
  getCurrentUser().catch(onError)
  await jest.advanceTimersByTimeAsync(14_999)
  expect(onError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ECONNABORTED' }))
})

it('rejects a response that does not match the schema', async () => {
  await signIn({ 'GET /me': respondWith(buildUser({ commissionBalance: 1.5 })) })
  await expect(getCurrentUser()).rejects.toMatchObject({ name: 'ZodError' })
})
