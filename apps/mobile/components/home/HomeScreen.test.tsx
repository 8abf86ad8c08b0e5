import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState, RefreshControl } from 'react-native'

import { createBilling } from '@/lib/billing/billing'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { buildCall } from '@/test/fixtures/calls'
import { buildCompletePath, buildDailyPath } from '@/test/fixtures/dailyPath'
import { respondWithCalls } from '@/test/fixtures/routes'
import { advanceTime, renderApp } from '@/test/renderApp'

const renderHome = (path, options = {}) =>
  renderApp('/', { routes: { 'GET /daily-path': respondWith(path) }, ...options })

function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls
  for (const state of ['background', 'active']) {
    act(() => listeners.forEach(([event, listener]) => event === 'change' && listener(state)))
  }
}

describe('the path', () => {
  it('greets a user without history', async () => {
    await renderHome(buildDailyPath(0, { hasHistory: false }))
    expect(await screen.findByText('Your first path is ready.')).toBeOnTheScreen()
  })

  it('shows the sector and the streak', async () => {
    await renderApp('/')
    expect(await screen.findByText('Automotive')).toBeOnTheScreen()
    expect(screen.getByLabelText('Streak: 6 days')).toBeOnTheScreen()
  })

  it('marks each step as done, next or locked', async () => {
    await renderHome(buildDailyPath(2))
    expect(await screen.findByText('2/3 drills')).toBeOnTheScreen()
    expect(screen.getByLabelText('Say it back. Listening. Done')).toBeOnTheScreen()
    expect(screen.getByLabelText(/your weakest skill\. Up next$/)).toBeOnTheScreen()
    expect(screen.getByLabelText(/^Live call with Dana.*Locked$/)).toBeOnTheScreen()
  })

  it('opens the drill when the card is tapped', async () => {
    const { getPathname } = await renderHome(buildDailyPath(1))
    fireEvent.press(await screen.findByText('Today’s path'))
    await advanceTime(0)
    expect(getPathname()).toBe('/drill')
  })

  it('opens Pre-call after three drills', async () => {
    const { getPathname } = await renderHome(buildDailyPath(3))
    fireEvent.press(await screen.findByRole('button', { name: 'Take the call' }))
    await advanceTime(0)
    expect(getPathname()).toBe('/pre-call')
  })

  it('sends the time zone of the phone', async () => {
    const { server } = await renderApp('/')
    await screen.findByText('0/3 drills')
    expect(server.getRequests('GET /daily-path')[0].query).toEqual({ timeZone: 'UTC' })
  })
})

describe('after the daily call', () => {
  it('tells a free user when the next call comes', async () => {
    await renderHome(buildCompletePath())
    expect(await screen.findByText('Next free call at midnight')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Get unlimited calls' })).toBeOnTheScreen()
  })

  it('offers no upgrade without a store', async () => {
    await renderHome(buildCompletePath(), { services: { billing: createBilling(null) } })
    await screen.findByText('Next free call at midnight')
    expect(screen.queryByText('Get unlimited calls')).toBeNull()
  })

  it('offers a member an extra call', async () => {
    await renderHome(buildCompletePath({ callAvailability: 'available', nextFreeCallAt: null }))
    expect(await screen.findByRole('button', { name: 'Take an extra call' })).toBeEnabled()
  })
})

describe('progress', () => {
  it('shows the distance to the next milestone and to Real Estate', async () => {
    await renderApp('/')
    expect(await screen.findByText('$1,020 to your $12,500 milestone')).toBeOnTheScreen()
    expect(await screen.findByText('$38,520 to unlock Real Estate')).toBeOnTheScreen()
  })

  it('shows the best margin kept', async () => {
    const routes = {
      'GET /calls/changes': respondWithCalls([buildCall({ marginKeptPercent: 81 })]),
    }
    await renderApp('/', { routes })
    await screen.findByText('Personal best')
    expect(screen.getAllByText('81%')).toHaveLength(3)
  })
})

describe('refreshing', () => {
  it('updates the balance on pull to refresh', async () => {
    const { server } = await renderApp('/')
    await screen.findByText('$11,480')
    server.setRoutes({ 'GET /me': respondWith(buildUser({ commissionBalance: 1_220_000 })) })
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')
    expect(await screen.findByText('$12,200')).toBeOnTheScreen()
  })

  it('replaces a recently cached path at the next start', async () => {
    const firstRun = await renderHome(buildDailyPath(1))
    await screen.findByText('1/3 drills')
    await advanceTime(5_000)
    firstRun.unmount()

    await renderHome(buildDailyPath(2))
    expect(await screen.findByText('2/3 drills')).toBeOnTheScreen()
  })

  it('loads the new path on return to the foreground', async () => {
    const { server } = await renderHome(buildCompletePath())
    await screen.findByText('3/3 drills')
    server.setRoutes({ 'GET /daily-path': respondWith(buildDailyPath(0)) })
    returnToForeground()
    expect(await screen.findByText('0/3 drills')).toBeOnTheScreen()
  })

  it('loads the new path at midnight', async () => {
    const { server } = await renderHome(buildCompletePath())
    await screen.findByText('3/3 drills')
    server.setRoutes({ 'GET /daily-path': respondWith(buildDailyPath(0)) })
    await advanceTime(9 * 60 * 60 * 1000)
    expect(await screen.findByText('0/3 drills')).toBeOnTheScreen()
  })
})

describe('without a response', () => {
  it('shows a skeleton while loading', async () => {
    await renderApp('/', { routes: { 'GET /daily-path': 'pending' } })
    expect(await screen.findByLabelText('Loading today’s path')).toBeOnTheScreen()
  })

  it('recovers from an error with Try again', async () => {
    const routes = { 'GET /daily-path': respondWithError(503, 'Back soon.') }
    const { server } = await renderApp('/', { routes })
    await screen.findByText('Back soon.')
    server.setRoutes({ 'GET /daily-path': respondWith(buildDailyPath()) })
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
    expect(await screen.findByText('0/3 drills')).toBeOnTheScreen()
  })

  it('shows the cached path after an offline start', async () => {
    const firstRun = await renderHome(buildDailyPath(2))
    await screen.findByText('2/3 drills')
    await advanceTime(5_000)
    firstRun.unmount()

    await renderApp('/', { isOnline: false })
    expect(await screen.findByText('2/3 drills')).toBeOnTheScreen()
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen()
  })

  it('does not show the path of an earlier day as today’s', async () => {
    const { setIsOnline } = await renderHome(buildCompletePath())
    await screen.findByText('3/3 drills')
    jest.setSystemTime(new Date('2027-01-12T08:00:00Z'))
    setIsOnline(false)
    returnToForeground()
    await advanceTime(100)
    expect(screen.queryByText('3/3 drills')).toBeNull()
  })

  it('loads once the connection returns', async () => {
    const { setIsOnline } = await renderApp('/', { isOnline: false })
    await screen.findByText('Needs a connection.')
    setIsOnline(true)
    expect(await screen.findByText('0/3 drills')).toBeOnTheScreen()
  })
})
