import { connectCall, openCall, reachUserTurn } from '@/test/callSession'
import { respondWithError } from '@/test/fakeServer'
import { SESSION } from '@/test/fixtures/account'
import {
  buildExchange,
  buildSnapshot,
  buildSpeech,
  buildTurn,
  DEAL,
  LIVE_CALL,
} from '@/test/fixtures/liveCall'
import { advanceTimers } from '@/test/timers'

const WALKOUT = { type: 'outcome', outcome: 'walkout', price: null, priceBounds: null }
const LISTEN = { type: 'listen', turnIndex: 0 }

describe('starting', () => {
  it('asks the server for the given buyer and product', async () => {
    const { server } = await connectCall()

    expect(server.getRequests('POST /calls').map(({ body }) => body)).toEqual([
      { personaId: 'dana-okafor', productId: 'corvane-trail-hybrid' },
    ])
  })

  it('sends the token in the first frame and not in the URL', async () => {
    const { latestSocket } = (await connectCall()).socketServer

    expect(latestSocket.url).toBe(`wss://api.test/ws/calls/${LIVE_CALL.id}`)
    expect(latestSocket.events).toEqual([
      { type: 'authenticate', accessToken: SESSION.accessToken },
    ])
  })

  it('creates no call without the microphone', async () => {
    const { server, getState } = await connectCall({ phoneState: { permission: 'denied' } })

    expect(getState().failure.code).toBe('microphoneDenied')
    expect(server.requests).toEqual([])
  })

  it('fails with the reason for which the server refused', async () => {
    const refusal = respondWithError(403, 'You’ve had today’s call.', 'limit_reached')
    const { getState } = await connectCall({ routes: { 'POST /calls': refusal } })

    expect(getState().failure).toEqual({
      code: 'limit_reached',
      message: 'You’ve had today’s call.',
    })
  })
})

describe('turn taking', () => {
  it('keeps the microphone closed while the buyer speaks', async () => {
    const { phone, socketServer } = await openCall()

    expect([phone.isMicrophoneOpen, socketServer.latestSocket.audioFrames]).toEqual([false, []])
  })

  it('listens and streams audio after the buyer’s last sentence', async () => {
    const { latestSocket } = (await reachUserTurn()).socketServer

    expect(latestSocket.events.at(-1)).toEqual(LISTEN)
    expect(latestSocket.audioFrames.map((frame) => frame.length)).toEqual([1_600])
  })

  it('waits for a late sentence before it listens', async () => {
    const { emitEvents, phone } = await connectCall()
    emitEvents(buildSnapshot(), buildSpeech(0, 0, 2))
    await advanceTimers(1_200)
    emitEvents(buildSpeech(0, 1, 2))
    await advanceTimers(1_000)

    expect(phone.playedUrls).toEqual([
      'https://api.test/speech/0-0.wav',
      'https://api.test/speech/0-1.wav',
    ])
  })

  it('sends none of the buyer’s voice over a whole exchange', async () => {
    const { emitEvents, phone } = await reachUserTurn()
    emitEvents(...buildExchange('Hello.', 'Hi there.'))
    await advanceTimers(2_000)

    expect([phone.playedUrls.length, phone.echoBufferCount]).toEqual([2, 0])
  })

  it('stops playback and opens the microphone on an interruption', async () => {
    const { session, phone, socketServer } = await openCall()
    session.interruptBuyer()
    await advanceTimers(50)

    expect([phone.audibleUrls, phone.isMicrophoneOpen]).toEqual([[], true])
    expect(socketServer.latestSocket.events.at(-1)).toEqual(LISTEN)
  })

  it('drops a sentence that arrives after the interruption', async () => {
    const { session, phone, emitEvents } = await openCall()
    session.interruptBuyer()
    emitEvents(buildSpeech(0, 1, 2))
    await advanceTimers(200)

    expect(phone.audibleUrls).toEqual([])
  })

  it('plays a prompt after silence, which has no user turn', async () => {
    const { phone, emitEvents } = await reachUserTurn()
    const prompt = { ...buildTurn(1, 'Are you still there?'), speaker: 'buyer' }
    emitEvents({ type: 'transcript', turn: prompt }, buildSpeech(1))
    await advanceTimers(200)

    expect([phone.audibleUrls, phone.isMicrophoneOpen]).toEqual([
      ['https://api.test/speech/1-0.wav'],
      false,
    ])
  })

  it('drops frames but keeps the stream while muted', async () => {
    const { session, phone, socketServer } = await openCall()
    session.setIsMuted(true)
    await advanceTimers(2_000)

    expect([socketServer.latestSocket.audioFrames, phone.isMicrophoneOpen]).toEqual([[], true])
  })

  it('goes on with a notice when a sentence cannot be played', async () => {
    const loadTimesMs = { 'https://api.test/speech/0-0.wav': 'error' }
    const { getState } = await openCall({ phoneState: { loadTimesMs } })

    expect(getState()).toMatchObject({
      activeSpeaker: 'user',
      notice: 'We couldn’t play all of that. You can read it here.',
    })
  })

  it('reports an invalid event without its content, and goes on', async () => {
    const { emitEvents, getState, services } = await reachUserTurn()
    emitEvents({ type: 'transcript', turn: { text: 'My own words' } })

    expect(getState().status).toBe('live')
    expect(services.crashReporter.reportError.mock.calls).toEqual([
      [new Error('Socket event of type "transcript" failed validation')],
    ])
  })
})

describe('outcome', () => {
  it.each([DEAL, WALKOUT])('lets the buyer finish speaking before a $outcome', async (event) => {
    const { emitEvents, getState } = await openCall()
    emitEvents(event)
    await advanceTimers(500)
    expect(getState().status).toBe('live')

    await advanceTimers(500)
    expect(getState()).toMatchObject({ status: 'ended', outcome: event.outcome })
  })

  it('does not open the microphone after the buyer’s last words', async () => {
    const { emitEvents, phone } = await openCall()
    emitEvents(DEAL)
    await advanceTimers(2_000)

    expect(phone.streams).toEqual([])
  })

  it('cuts the buyer off at the timeout', async () => {
    const { emitEvents, getState, phone } = await openCall()
    emitEvents({ ...WALKOUT, outcome: 'timeout' })

    expect([getState().outcome, phone.audibleUrls]).toEqual(['timeout', []])
  })

  it.each([2_250_000, 2_520_000])('accepts a deal at the bound %d', async (price) => {
    const { emitEvents, getState } = await reachUserTurn()
    emitEvents({ ...DEAL, price })

    expect(getState().outcome).toBe('deal')
  })

  it.each([
    ['a price above the budget', { ...DEAL, price: 2_520_001 }],
    ['a price below the floor', { ...DEAL, price: 2_249_999 }],
    [
      'a floor below the fact sheet’s',
      { ...DEAL, price: 5, priceBounds: { floorPrice: 1, budgetMax: 9 } },
    ],
    ['a deal without a price', { ...DEAL, price: null }],
    ['a deal without bounds', { ...DEAL, priceBounds: null }],
    ['a price that is text', { ...DEAL, price: '2400000' }],
    ['a walkout with a price', { ...WALKOUT, price: 2_400_000 }],
    ['an unknown outcome', { ...WALKOUT, outcome: 'maybe' }],
  ])('turns %s into an error and tells the server', async (_name, event) => {
    const { emitEvents, getState, server } = await reachUserTurn()
    emitEvents(event)
    await advanceTimers(10)

    expect(getState().outcome).toBe('error')
    expect(server.getRequests('POST /calls/*/end')[0].body).toEqual({ outcome: 'error' })
  })
})

describe('ending', () => {
  it('ends as userEnded and frees the microphone and the socket', async () => {
    const { session, getState, phone, socketServer } = await reachUserTurn()
    void session.end()
    await advanceTimers(10)

    expect(getState().outcome).toBe('userEnded')
    expect([phone.isMicrophoneOpen, socketServer.latestSocket.isClosed]).toEqual([false, true])
  })

  it('ends on the phone when the server is unreachable', async () => {
    const { session, getState } = await reachUserTurn({
      routes: { 'POST /calls/*/end': 'networkError' },
    })
    void session.end()
    await advanceTimers(10)

    expect(getState()).toMatchObject({ outcome: 'error', isEndedLocally: true })
  })

  it('ends a live call when its screen goes away', async () => {
    const { session, server, phone } = await reachUserTurn()
    session.dispose()
    await advanceTimers(10)

    expect(server.getRequests('POST /calls/*/end')[0].body).toEqual({ outcome: 'userEnded' })
    expect(phone.isMicrophoneOpen).toBe(false)
  })
})
