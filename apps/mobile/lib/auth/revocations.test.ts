import { signOut } from '@/lib/auth/account'
import { startSession } from '@/lib/auth/session'
import { initializeApp } from '@/lib/startup'
import { FakeServer, respondWithError } from '@/test/fakeServer'
import { createFakeServices } from '@/test/fakeServices'
import { SESSION } from '@/test/fixtures/account'
import { advanceTimers } from '@/test/timers'

const SIGN_OUT_ROUTE = 'POST /auth/sign-out'

let server, services

async function launchApp() {
  await initializeApp(services)
  await advanceTimers(0)
}

async function signOutWithResponse(response, session = SESSION) {
  server.setRoutes({ [SIGN_OUT_ROUTE]: response })
  await startSession(session)
  await signOut()
  server.setRoutes({ [SIGN_OUT_ROUTE]: { status: 204 } })
  server.requests.length = 0
}

const getRevokedTokens = () => server.requests.map(({ body }) => body.refreshToken)

beforeEach(async () => {
  jest.useFakeTimers()
  server = new FakeServer({})
  services = createFakeServices(server)
  await launchApp()
})

it('revokes the token of an offline sign-out when the connection returns', async () => {
  await signOutWithResponse('networkError')

  services.network.setIsOnline(true)
  await advanceTimers(0)

  expect(getRevokedTokens()).toEqual(['refresh-token'])
})

it('revokes the tokens of two accounts at the next launch', async () => {
  await signOutWithResponse('networkError')
  await signOutWithResponse('networkError', { ...SESSION, refreshToken: 'second-token' })

  await launchApp()

  expect(getRevokedTokens()).toEqual(['refresh-token', 'second-token'])
})

it.each([
  ['revoked', { status: 204 }],
  ['expired', respondWithError(401, 'Please sign in again.')],
])('does not send a token again once it is %s', async (_state, response) => {
  await signOutWithResponse(response)

  await launchApp()

  expect(getRevokedTokens()).toEqual([])
})
