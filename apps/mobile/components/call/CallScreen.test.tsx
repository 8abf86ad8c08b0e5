import { screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { router } from 'expo-router'

import * as TextModule from '@/components/ui/Text'
import { respondWith } from '@/test/fakeServer'
import { buildCall, buildNoDealCall } from '@/test/fixtures/calls'
import {
  buildExchange,
  buildNegotiation,
  buildSnapshot,
  buildSpeech,
  CALL_URL,
  DEAL,
  LIVE_CALL,
  OPENING,
} from '@/test/fixtures/liveCall'
import { advanceTime } from '@/test/renderApp'
import {
  changeAppState,
  performAndSettle,
  pressAndSettle,
  renderVoiceScreen,
} from '@/test/renderVoiceScreen'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}))

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const RESULT_PATH = `/calls/${LIVE_CALL.id}/result`
const ROUTES = {
  'POST /calls': respondWith(LIVE_CALL, 201),
  'POST /calls/*/end': respondWith(buildNoDealCall('userEnded')),
  [`GET /calls/${LIVE_CALL.id}`]: respondWith(buildCall({ id: LIVE_CALL.id })),
}

function renderCall({ url = CALL_URL, routes, ...options } = {}) {
  return renderVoiceScreen(url, { ...options, routes: { ...ROUTES, ...routes } })
}

async function renderBuyerTurn(snapshot = buildSnapshot()) {
  const call = await renderCall()
  await call.emitEvents(snapshot, buildSpeech(snapshot.turns.length - 1))
  return call
}

async function renderUserTurn() {
  const call = await renderBuyerTurn()
  await advanceTime(1_000)
  return call
}

describe('a live call', () => {
  it('shows the buyer’s words while the buyer speaks', async () => {
    await renderBuyerTurn()

    expect(screen.getByText('Dana is speaking')).toBeOnTheScreen()
    expect(screen.getByLabelText(`Dana: ${OPENING}`)).toBeOnTheScreen()
  })

  it('names the buyer’s mood', async () => {
    await renderBuyerTurn(
      buildSnapshot(undefined, { negotiation: buildNegotiation({ mood: 'skeptical' }) })
    )

    expect(screen.getByText('Skeptical')).toBeOnTheScreen()
  })

  it('gives the user the turn on a tap', async () => {
    await renderBuyerTurn()
    await pressAndSettle('Interrupt Dana')

    expect(screen.getByText('Your turn')).toBeOnTheScreen()
  })

  it('grows the transcript while the user speaks', async () => {
    const { emitEvents } = await renderUserTurn()
    await emitEvents({ type: 'partialTranscript', text: 'What happened' })

    expect(screen.getByLabelText('You: What happened')).toBeOnTheScreen()
  })

  it('shows both offers and the notice of an exchange', async () => {
    const { emitEvents } = await renderUserTurn()
    const negotiation = buildNegotiation({ sellerOffer: 2_540_000, buyerOffer: 2_300_000 })
    await emitEvents(...buildExchange('Less?', 'Maybe.', negotiation, 'That’s below your lowest.'))

    for (const text of ['$25,400', '$23,000', 'That’s below your lowest.']) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  it.each([
    [220, '3:42 / 8:00'],
    [430, '0:48 left'],
  ])('runs the server’s clock on from %d s', async (elapsedSec, expectedText) => {
    await renderBuyerTurn(buildSnapshot(undefined, { elapsedSec }))
    await advanceTime(2_000)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('shows that the user is muted', async () => {
    await renderUserTurn()
    await pressAndSettle('Mute')

    expect(screen.getByText('You’re muted')).toBeOnTheScreen()
  })

  it('marks the extras already given in the fact sheet', async () => {
    await renderBuyerTurn(
      buildSnapshot(undefined, { negotiation: buildNegotiation({ addOnIds: ['tires'] }) })
    )
    await pressAndSettle('Facts')

    expect(screen.getByText('Given, $600')).toBeOnTheScreen()
  })

  it('shows a new headset and goes on', async () => {
    const { phone } = await renderBuyerTurn()
    phone.changeRoute('bluetooth')
    await advanceTime(1_000)

    expect(screen.getByText('Bluetooth')).toBeOnTheScreen()
    expect(screen.getByText('Your turn')).toBeOnTheScreen()
  })

  it('renders no text for an audio frame', async () => {
    const { socketServer } = await renderUserTurn()
    const { audioFrames } = socketServer.latestSocket
    const initialFrameCount = audioFrames.length
    const renderText = jest.spyOn(TextModule, 'Text')
    // The interval ends before the timer's next tick.
    await advanceTime(800)
    const renderCount = renderText.mock.calls.length
    renderText.mockRestore()

    expect([audioFrames.length - initialFrameCount, renderCount]).toEqual([8, 0])
  })

  it('mounts only the newest turns of a long transcript', async () => {
    await renderBuyerTurn(buildSnapshot(Array.from({ length: 161 }, (_, index) => `Line ${index}`)))

    expect(screen.getByText('Line 160')).toBeOnTheScreen()
    expect(screen.queryByText('Line 100')).toBeNull()
  })
})

describe('interruptions', () => {
  it('shows Reconnecting when the connection drops', async () => {
    const { socketServer } = await renderUserTurn()
    await performAndSettle(() => socketServer.latestSocket.disconnect())

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen()
  })

  it('keeps the partial transcript on the phone after 10 s offline', async () => {
    const { socketServer, server } = await renderUserTurn()
    server.setRoutes({
      'POST /calls/*/end': 'networkError',
      [`GET /calls/${LIVE_CALL.id}`]: 'networkError',
    })
    socketServer.isReachable = false
    await performAndSettle(() => socketServer.latestSocket.disconnect())
    await advanceTime(10_000)
    await screen.findByRole('button', { name: 'Continue' })
    await performAndSettle(() => router.push(`/calls/${LIVE_CALL.id}/transcript`))

    expect(await screen.findByText(OPENING)).toBeOnTheScreen()
  })

  it('stops the clock in the background', async () => {
    await renderUserTurn()
    await changeAppState('background')
    await advanceTime(20_000)

    expect(screen.getByText('0:01 / 8:00')).toBeOnTheScreen()
  })

  it('resumes a paused call', async () => {
    const { emitEvents } = await renderUserTurn()
    await changeAppState('background')
    await changeAppState('active')
    await pressAndSettle('Resume')
    await emitEvents(buildSnapshot())

    expect(screen.getByText('Your turn')).toBeOnTheScreen()
  })

  it('offers Settings when the microphone was revoked during the pause', async () => {
    const { phone } = await renderUserTurn()
    await changeAppState('background')
    phone.permission = 'denied'
    await changeAppState('active')

    expect(screen.getByText('Calls need the microphone')).toBeOnTheScreen()
  })
})

describe('ending', () => {
  it.each([
    [DEAL, 'success'],
    [{ type: 'outcome', outcome: 'walkout', price: null, priceBounds: null }, 'error'],
  ])('opens Result with a haptic (%#)', async (outcomeEvent, expectedHaptic) => {
    const { emitEvents, getPathname } = await renderUserTurn()
    await emitEvents(outcomeEvent)

    expect(getPathname()).toBe(RESULT_PATH)
    expect(notificationAsync.mock.calls).toEqual([[expectedHaptic]])
  })

  it('ends after a confirmation', async () => {
    const { getPathname } = await renderUserTurn()
    await pressAndSettle('End')
    await pressAndSettle('End call')

    expect(getPathname()).toBe(RESULT_PATH)
  })

  it('goes on when the confirmation is declined', async () => {
    const { server } = await renderUserTurn()
    await pressAndSettle('End')
    await pressAndSettle('Keep talking')

    expect(server.getRequests('POST /calls/*/end')).toEqual([])
  })

  it('asks before going back', async () => {
    const { emitEvents, getPathname } = await renderCall({ url: '/' })
    await performAndSettle(() => router.push(CALL_URL))
    await emitEvents(buildSnapshot())
    await performAndSettle(() => router.back())

    expect(screen.getByText('End this call?')).toBeOnTheScreen()
    expect(getPathname()).toBe('/call')
  })
})
