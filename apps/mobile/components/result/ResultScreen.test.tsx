import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { CallRepository } from '@/lib/database/callRepository'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { ACCOUNT_ID, buildUser } from '@/test/fixtures/account'
import {
  buildCall,
  buildLargeCall,
  buildNoDealCall,
  buildRetryCall,
  buildWalkoutCall,
  CALL_ID,
  getCallPosition,
} from '@/test/fixtures/calls'
import { respondWithCalls } from '@/test/fixtures/routes'
import { createMemoryDatabase } from '@/test/memoryDatabase'
import { advanceTime, renderApp } from '@/test/renderApp'

const RESULT_URL = `/calls/${CALL_ID}/result`

function renderResult(call, routes = {}) {
  return renderApp(RESULT_URL, { routes: { 'GET /calls/*': respondWith(call), ...routes } })
}

describe('a deal', () => {
  it('shows the agreed price against the list price and the budget', async () => {
    await renderResult(buildCall())

    expect(await screen.findByText('$24,000')).toBeOnTheScreen()
    expect(screen.getByText('List $26,000')).toBeOnTheScreen()
    expect(screen.getByText('You kept 43% of your margin')).toBeOnTheScreen()
    expect(screen.getByText('Dana could have paid $25,200.')).toBeOnTheScreen()
  })

  it('shows the commission and the new balance', async () => {
    await renderResult(buildCall(), {
      'GET /me': respondWith(buildUser({ commissionBalance: 1_320_000 })),
    })

    expect(await screen.findByText('$13,200')).toBeOnTheScreen()
    expect(screen.getByText('+$720')).toBeOnTheScreen()
  })

  it('does not show a cached balance as the new balance', async () => {
    const { server } = await renderApp('/', {
      routes: { 'GET /calls/*': respondWith(buildCall()) },
    })
    await screen.findByText('$11,480')
    server.setRoutes({ 'GET /me': 'networkError' })

    await act(async () => router.push(RESULT_URL))
    await screen.findByText('Deal closed')
    await advanceTime(10_000)

    expect(screen.queryByText('New balance')).toBeNull()
  })

  it('lists the add-ons given', async () => {
    await renderResult(buildLargeCall())

    expect(await screen.findByText('Included: Two-year whole-home warranty')).toBeOnTheScreen()
  })

  it('marks a margin above every earlier deal as a personal best', async () => {
    const earlierCall = buildCall({ ...getCallPosition(1), marginKeptPercent: 42 })
    await renderResult(buildCall(), { 'GET /calls/changes': respondWithCalls([earlierCall]) })

    expect(await screen.findByText('Personal best')).toBeOnTheScreen()
  })

  it('does not mark a tie with the best margin as a personal best', async () => {
    const earlierCall = buildCall({ ...getCallPosition(1), marginKeptPercent: 43 })
    await renderResult(buildCall({ marginKeptPercent: 43 }), {
      'GET /calls/changes': respondWithCalls([earlierCall]),
    })
    await screen.findByText('Deal closed')
    await advanceTime(1_000)

    expect(screen.queryByText('Personal best')).toBeNull()
  })

  it('shares the image that the server draws', async () => {
    const { services } = await renderResult(buildCall(), {
      'POST /calls/*/share-image': respondWith(undefined, 204),
      'GET /calls/*/share-image': respondWith(new Uint8Array([137, 80, 78, 71]).buffer),
    })

    fireEvent.press(await screen.findByRole('button', { name: 'Share this deal' }))
    await advanceTime(100)

    expect(services.sharing.shareImage).toHaveBeenCalledWith(
      new Uint8Array([137, 80, 78, 71]),
      'Share your deal'
    )
  })

  it('shows why sharing failed', async () => {
    await renderResult(buildCall(), {
      'POST /calls/*/share-image': respondWithError(429, 'Try again in an hour.'),
    })

    fireEvent.press(await screen.findByRole('button', { name: 'Share this deal' }))

    expect(await screen.findByRole('alert')).toHaveTextContent('Try again in an hour.')
  })
})

it('shows a walkout with its reason and the parting line', async () => {
  await renderResult(buildWalkoutCall())

  expect(await screen.findByText('Marcus left.')).toBeOnTheScreen()
  expect(screen.getByText('You pushed four times after he said no.')).toBeOnTheScreen()
  expect(screen.getByText('I told you where I stand. I’m going across town.')).toBeOnTheScreen()
})

it.each([
  ['walkout', 'Lost deal'],
  ['timeout', 'Out of time'],
  ['userEnded', 'Ended early'],
  ['error', 'Call dropped'],
])('shows the outcome %s as "%s", with no commission and no sharing', async (outcome, label) => {
  await renderResult(buildNoDealCall(outcome))

  expect(await screen.findByText(label)).toBeOnTheScreen()
  expect(screen.getByText('$0')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Share this deal' })).toBeNull()
})

it.each([
  ['$850 more than your first try.', {}],
  ['$500 less than your first try.', { agreedPrice: 2_350_000 }],
  ['The first try got the deal.', { outcome: 'walkout', agreedPrice: null }],
])('compares a retry with the original: %s', async (comparison, overrides) => {
  await renderResult(buildRetryCall(overrides))

  expect(await screen.findByText(comparison)).toBeOnTheScreen()
})

it('replaces itself with Coaching on Continue', async () => {
  const { getPathname } = await renderResult(buildCall())

  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }))
  await screen.findByText('Coaching')

  expect(getPathname()).toBe(`/calls/${CALL_ID}/coaching`)
  expect(screen.queryByText('Deal closed', { includeHiddenElements: true })).toBeNull()
})

it('waits for a call that the server has not finalized yet', async () => {
  const { server } = await renderResult(buildCall({ outcome: null }))
  await screen.findByLabelText('Loading the call')
  await advanceTime(100)

  server.setRoutes({ 'GET /calls/*': respondWith(buildCall()) })

  expect(await screen.findByText('Deal closed')).toBeOnTheScreen()
})

it('loads the call again after a failure', async () => {
  const { server } = await renderApp(RESULT_URL, {
    routes: { 'GET /calls/*': respondWithError(500, 'Server error.') },
  })
  const retryButton = await screen.findByRole('button', { name: 'Try again' })
  server.setRoutes({ 'GET /calls/*': respondWith(buildCall()) })

  fireEvent.press(retryButton)

  expect(await screen.findByText('Deal closed')).toBeOnTheScreen()
})

it('shows a partial call until the copy from the server replaces it', async () => {
  const database = createMemoryDatabase()
  await new CallRepository(database, ACCOUNT_ID, () => true).savePartialCall(
    buildNoDealCall('error')
  )
  const { server } = await renderApp(RESULT_URL, { services: { database } })
  await screen.findByText('Call dropped')

  server.setRoutes({ 'GET /calls/changes': respondWithCalls([buildCall()]) })
  await advanceTime(20_000)

  expect(await screen.findByText('Deal closed')).toBeOnTheScreen()
})
