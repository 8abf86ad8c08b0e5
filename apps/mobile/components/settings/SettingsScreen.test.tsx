import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'

import { CallRepository } from '@/lib/database/callRepository'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { ACCOUNT_ID, buildUser, ENTITLEMENTS } from '@/test/fixtures/account'
import { buildCall } from '@/test/fixtures/calls'
import { respondWithCalls } from '@/test/fixtures/routes'
import { advanceTime, renderApp } from '@/test/renderApp'

const NO_CONTENT = { status: 204 }
const findSwitch = () => screen.findByRole('switch', { name: 'Weekly summary' })

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }))
  await advanceTime(5_000)
}

async function renderSettings(routes = {}) {
  const app = await renderApp('/settings', {
    routes: { 'GET /calls/changes': respondWithCalls([buildCall()]), ...routes },
  })
  await advanceTime(5_000)
  return app
}

async function getLocalData({ secureStorage, database }) {
  const storageKeys = await AsyncStorage.getAllKeys()
  return {
    hasSession: (await secureStorage.getItem('session')) !== null,
    hasQueryCache: storageKeys.includes(`query-cache:${ACCOUNT_ID}`),
    callCount: (await new CallRepository(database, ACCOUNT_ID, () => true).listCalls()).length,
  }
}

describe('weekly summary', () => {
  it('saves the switch', async () => {
    const user = buildUser({ weeklySummaryEnabled: true })
    const { server } = await renderSettings({ 'PATCH /me': respondWith(user) })
    fireEvent.press(await findSwitch())
    await advanceTime(100)
    expect(await findSwitch()).toBeChecked()
    expect(server.getRequests('PATCH /me')[0].body).toEqual({ weeklySummaryEnabled: true })
  })

  it('reverts the switch when saving fails', async () => {
    await renderSettings({ 'PATCH /me': 'networkError' })
    fireEvent.press(await findSwitch())
    await screen.findByRole('alert')
    expect(await findSwitch()).not.toBeChecked()
  })

  it('disables the switch for an account without an email', async () => {
    await renderSettings({ 'GET /me': respondWith(buildUser({ email: '' })) })
    expect(await findSwitch()).toBeDisabled()
  })
})

it('opens Membership', async () => {
  const { getPathname } = await renderSettings()
  await pressButtons('Membership, Free plan')
  expect(getPathname()).toBe('/membership')
})

it('explains privacy', async () => {
  await renderSettings()
  await pressButtons(/^Privacy/)
  expect(screen.getByText('No recordings')).toBeOnTheScreen()
})

describe('sign-out', () => {
  it('revokes the refresh token and returns to Welcome', async () => {
    const { server, getPathname } = await renderSettings({ 'POST /auth/sign-out': NO_CONTENT })
    await pressButtons('Sign out', 'Yes, sign out')
    expect(server.getRequests('POST /auth/sign-out')[0].body).toEqual({
      refreshToken: 'refresh-token',
    })
    expect(getPathname()).toBe('/welcome')
  })

  it('erases local data even when the server is unreachable', async () => {
    const { services } = await renderSettings({ 'POST /auth/sign-out': 'networkError' })
    await pressButtons('Sign out', 'Yes, sign out')
    expect(await getLocalData(services)).toEqual({
      hasSession: false,
      hasQueryCache: false,
      callCount: 0,
    })
  })
})

describe('account deletion', () => {
  it('erases local data and says so', async () => {
    const { services } = await renderSettings({ 'DELETE /me': NO_CONTENT })
    await pressButtons('Delete account', 'Delete everything')
    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen()
    expect(await getLocalData(services)).toEqual({
      hasSession: false,
      hasQueryCache: false,
      callCount: 0,
    })
  })

  it('keeps local data when the server fails', async () => {
    const { services } = await renderSettings({ 'DELETE /me': respondWithError(503, 'Back soon.') })
    await pressButtons('Delete account', 'Delete everything')
    expect(screen.getByRole('alert')).toHaveTextContent('Back soon.')
    expect(await getLocalData(services)).toEqual({
      hasSession: true,
      hasQueryCache: true,
      callCount: 1,
    })
  })

  it('sends nothing when the user keeps the account', async () => {
    const { server } = await renderSettings()
    await pressButtons('Delete account', 'Keep my account')
    expect(server.getRequests('DELETE /me')).toEqual([])
  })

  it('warns a member that the store keeps billing', async () => {
    await renderSettings({ 'GET /entitlement': respondWith(ENTITLEMENTS.active) })
    await pressButtons('Delete account')
    expect(screen.getByText(/it will keep renewing/)).toBeOnTheScreen()
  })
})
