import { fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'

import { createBilling } from '@/lib/billing/billing'
import { respondWith } from '@/test/fakeServer'
import { ENTITLEMENTS } from '@/test/fixtures/account'
import {
  buildCall,
  buildCoaching,
  buildNoDealCall,
  buildRetryCall,
  CALL_ID,
  NO_MOMENTS,
} from '@/test/fixtures/calls'
import { buildCompletePath } from '@/test/fixtures/dailyPath'
import { advanceTime, renderApp } from '@/test/renderApp'
import { renderOfflineApp } from '@/test/renderOfflineApp'

const COACHING_URL = `/calls/${CALL_ID}/coaching`

async function renderCoaching(call, routes = {}, services = {}) {
  const app = await renderApp(COACHING_URL, {
    routes: { 'GET /calls/*': respondWith(call), ...routes },
    services,
  })
  await screen.findByText('Dana Okafor')
  await advanceTime(100)
  return app
}

function getButton(name) {
  return screen.getByRole('button', { name })
}

it('quotes the best moment with its time and price impact', async () => {
  await renderCoaching(buildCall())

  const card = within(screen.getByTestId('best-moment'))
  expect(card.getByText('Best moment · 1:32')).toBeOnTheScreen()
  expect(card.getByText('“What happened with your last car?”')).toBeOnTheScreen()
  expect(card.getByText('+$900')).toBeOnTheScreen()
})

it('quotes the costliest moment with its price impact and a better line', async () => {
  await renderCoaching(buildCall())

  const card = within(screen.getByTestId('costliest-moment'))
  expect(card.getByText('“Okay, I could do twenty-four five.”')).toBeOnTheScreen()
  expect(card.getByText('-$850')).toBeOnTheScreen()
  expect(
    card.getByText('“If I cover the first service, can we stay at this price?”')
  ).toBeOnTheScreen()
})

it('shows "No clear moment." and no retry when a call has no moments', async () => {
  await renderCoaching(buildCall({ coaching: buildCoaching(NO_MOMENTS) }))

  expect(screen.getAllByText('No clear moment.')).toHaveLength(2)
  expect(screen.queryByText('Retry from here')).toBeNull()
})

it('gives the price chart a text equivalent', async () => {
  await renderCoaching(buildCall())

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Dana would have paid $22,800 at the start, $24,850 at the peak and $24,150 at the end, with a budget of $25,200.'
  )
})

it('shows a rated skill with its evidence', async () => {
  await renderCoaching(buildCall())

  const row = within(screen.getByTestId('skill-listening'))
  expect(row.getByLabelText('Listening: 4 out of 5')).toBeOnTheScreen()
  expect(row.getByText('“So being stranded is the real worry.”')).toBeOnTheScreen()
})

it('shows an unrated skill as "Not enough evidence"', async () => {
  await renderCoaching(buildCall())

  expect(screen.getByTestId('skill-closing')).toHaveTextContent('ClosingNot enough evidence')
})

it('suggests a question for each secret that was missed', async () => {
  await renderCoaching(buildCall())

  expect(screen.getByText('1/3 found')).toBeOnTheScreen()
  expect(screen.getAllByText(/^Ask:/)).toHaveLength(2)
  expect(screen.getByText('Ask: “How are you getting to work right now?”')).toBeOnTheScreen()
})

it('warns about a talk share above 65%', async () => {
  await renderCoaching(buildCall({ coaching: buildCoaching({ talkSharePercent: 66 }) }))

  expect(screen.getByText(/Leave Dana more room/)).toBeOnTheScreen()
})

it.each([
  ['userEnded', /needs at least two of your lines/],
  ['error', /dropped before it finished/],
])(
  'explains missing coaching after the outcome %s, above the transcript',
  async (outcome, reason) => {
    await renderCoaching(buildNoDealCall(outcome, { coaching: null }))

    expect(screen.getByText(reason)).toBeOnTheScreen()
    expect(screen.getByLabelText('You: What does your drive look like?')).toBeOnTheScreen()
  }
)

it('opens after a cold start offline', async () => {
  await renderOfflineApp(COACHING_URL, [buildCall()])

  expect(await screen.findByText('Best moment · 1:32')).toBeOnTheScreen()
})

it('needs a connection for a call that is not on the phone', async () => {
  await renderApp(COACHING_URL, { isOnline: false, routes: { 'GET /calls/*': 'networkError' } })

  expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen()
})

it('says that a call unknown to the server is gone', async () => {
  await renderApp(COACHING_URL)

  expect(await screen.findByText('This call is gone.')).toBeOnTheScreen()
})

it('deletes the call after a confirmation and leaves the screen', async () => {
  const { server, getPathname } = await renderCoaching(buildCall(), {
    'DELETE /calls/*': respondWith(undefined, 204),
  })

  fireEvent.press(getButton('Delete this call'))
  fireEvent.press(getButton('Delete call'))
  await advanceTime(100)

  expect(server.getRequests(`DELETE /calls/${CALL_ID}`)).toHaveLength(1)
  expect(getPathname()).toBe('/')
})

describe('Retry from here', () => {
  it('starts a retry of the call of the day', async () => {
    await renderCoaching(buildCall(), {
      'GET /daily-path': respondWith(buildCompletePath({ retryableCallId: CALL_ID })),
    })
    const push = jest.spyOn(router, 'push').mockImplementationOnce(() => {})

    fireEvent.press(getButton('Retry from here'))

    expect(push).toHaveBeenCalledWith({ pathname: '/call', params: { retryOf: CALL_ID } })
  })

  it('is disabled on any other call, and offers membership', async () => {
    await renderCoaching(buildCall())

    expect(getButton('Retry from here')).toBeDisabled()
    expect(getButton('Get unlimited retries')).toBeOnTheScreen()
  })

  it('offers no membership without a store', async () => {
    await renderCoaching(buildCall(), {}, { billing: createBilling(null) })

    expect(screen.getByText('One retry a day, from that day’s call.')).toBeOnTheScreen()
    expect(screen.queryByText('Get unlimited retries')).toBeNull()
  })

  it('is enabled on any call for a member', async () => {
    await renderCoaching(buildCall(), { 'GET /entitlement': respondWith(ENTITLEMENTS.active) })

    expect(getButton('Retry from here')).toBeEnabled()
  })

  it('needs a connection', async () => {
    await renderOfflineApp(COACHING_URL, [buildCall()])

    expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen()
    expect(getButton('Retry from here')).toBeDisabled()
  })
})

describe('the transcript', () => {
  it('marks both moments on their turns', async () => {
    await renderCoaching(buildCall())

    fireEvent.press(getButton('Read the transcript'))
    const userTurns = await screen.findAllByTestId('user-turn')

    expect(userTurns[1]).toHaveTextContent(
      'Best moment · 1:32+$900What happened with your last car?'
    )
    expect(userTurns[4]).toHaveTextContent(
      'Costliest moment · 3:26-$850Okay, I could do twenty-four five.'
    )
  })

  it('marks where a retry starts', async () => {
    await renderOfflineApp(`/calls/${CALL_ID}/transcript`, [buildRetryCall()])

    expect((await screen.findAllByTestId('user-turn'))[4]).toHaveTextContent(
      /^Your retry starts here/
    )
  })

  it('says so when nobody spoke', async () => {
    await renderCoaching(buildNoDealCall('error', { transcript: [] }))

    expect(screen.getByText('The call ended before anyone spoke.')).toBeOnTheScreen()
  })
})
