import { connectCall, reachUserTurn } from '@/test/callSession'
import { respondWith } from '@/test/fakeServer'
import { buildSnapshot, buildSocketError, buildSpeech, OPENING } from '@/test/fixtures/liveCall'
import { advanceTimers } from '@/test/timers'

/** Drops the connection on the user's turn and brings the network back after `outageMs`. */
async function simulateOutage(call, outageMs) {
  call.socketServer.isReachable = false
  call.socketServer.latestSocket.disconnect()
  await advanceTimers(outageMs)
  call.socketServer.isReachable = true
  await advanceTimers(600)
}

it('closes the microphone while it reconnects', async () => {
  const call = await reachUserTurn()
  await simulateOutage(call, 1_000)

  expect([call.getState().status, call.phone.isMicrophoneOpen]).toEqual(['reconnecting', false])
})

it('resumes after 9 s without playing the last turn again', async () => {
  const call = await reachUserTurn()
  await simulateOutage(call, 9_000)
  call.emitEvents(buildSnapshot(), buildSpeech(0))
  await advanceTimers(3_000)

  expect(call.getState()).toMatchObject({ status: 'live', activeSpeaker: 'user' })
  expect(call.phone.playedUrls).toHaveLength(1)
})

it('shows and plays a turn that was stored during the outage, once', async () => {
  const call = await reachUserTurn()
  await simulateOutage(call, 1_000)
  call.emitEvents(buildSnapshot([OPENING, 'Hello.', 'Hi there.']), buildSpeech(2))
  await advanceTimers(1_100)

  expect(call.getState().turns.map(({ text }) => text)).toEqual([OPENING, 'Hello.', 'Hi there.'])
  expect(call.phone.playedUrls.slice(1)).toEqual(['https://api.test/speech/2-0.wav'])
})

it('asks for words that the outage cut off', async () => {
  const call = await reachUserTurn()
  call.emitEvents({ type: 'partialTranscript', text: 'I could do' })
  await simulateOutage(call, 1_000)
  call.emitEvents(buildSnapshot())

  expect(call.getState().notice).toBe('Your last words didn’t get through. Say them again.')
})

it('mutes the new socket of a muted call', async () => {
  const call = await reachUserTurn()
  call.session.setIsMuted(true)
  await simulateOutage(call, 1_000)
  call.emitEvents(buildSnapshot())

  expect(call.socketServer.latestSocket.events.at(-1)).toEqual({ type: 'mute', isMuted: true })
})

it('ends as an error after 10 s and keeps the transcript', async () => {
  const call = await reachUserTurn()
  await simulateOutage(call, 10_000)

  expect(call.getState()).toMatchObject({
    outcome: 'error',
    isEndedLocally: true,
    turns: [{ text: OPENING }],
  })
})

it('stays on one socket while pings are answered', async () => {
  const { socketServer } = await reachUserTurn()
  await advanceTimers(30_000)

  expect(socketServer.sockets).toHaveLength(1)
})

it('replaces a half-open socket after 5 s of silence', async () => {
  const { socketServer, getState } = await reachUserTurn()
  socketServer.latestSocket.isHalfOpen = true
  await advanceTimers(5_000)

  expect(getState().status).toBe('reconnecting')
  expect(socketServer.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false])
})

it('refreshes a rejected token and authenticates again', async () => {
  const tokens = { accessToken: 'new-access', refreshToken: 'new-refresh' }
  const { emitEvents, socketServer } = await connectCall({
    routes: { 'POST /auth/refresh': respondWith(tokens) },
  })
  emitEvents(buildSocketError('unauthenticated', 'Please sign in again.', true))
  await advanceTimers(10)

  expect(socketServer.latestSocket.events).toEqual([
    { type: 'authenticate', accessToken: 'new-access' },
  ])
})

it('reports a full worker at once before the call has begun', async () => {
  const { emitEvents, getState } = await connectCall()
  emitEvents(buildSocketError('serverBusy', 'All our buyers are busy.', true))

  expect(getState().failure).toEqual({ code: 'serverBusy', message: 'All our buyers are busy.' })
})

it('tries another worker when one is full in the middle of a call', async () => {
  const { emitEvents, getState } = await reachUserTurn()
  emitEvents(buildSocketError('serverBusy', 'All our buyers are busy.', true))

  expect(getState().status).toBe('reconnecting')
})

it('leaves a call that continued on another phone running', async () => {
  const { emitEvents, getState, server, session } = await reachUserTurn()
  emitEvents(buildSocketError('superseded', 'This call continued somewhere else.'))
  session.dispose()
  await advanceTimers(10)

  expect(getState().failure.code).toBe('superseded')
  expect(server.getRequests('POST /calls/*/end')).toEqual([])
})

it('fails without an outcome when the first socket never connects', async () => {
  const call = await connectCall()
  await simulateOutage(call, 10_000)

  expect(call.getState()).toMatchObject({ status: 'failed', outcome: null })
})
