import { setAppState } from '@/test/appState'
import { openCall, reachUserTurn } from '@/test/callSession'
import { buildSnapshot, buildSpeech, DEAL } from '@/test/fixtures/liveCall'
import { advanceTimers } from '@/test/timers'

it('pauses the call and closes the microphone in the background', async () => {
  const { phone, socketServer } = await reachUserTurn()
  setAppState('background')
  await advanceTimers(10)

  expect(socketServer.latestSocket.events.at(-1)).toEqual({ type: 'pause' })
  expect(phone.isMicrophoneOpen).toBe(false)
})

it('does not pause for Control Center', async () => {
  const { getState } = await reachUserTurn()
  setAppState('inactive')

  expect(getState().status).toBe('live')
})

it.each([
  ['buyer', openCall],
  ['user', reachUserTurn],
])('pauses for a phone call during the %s’s turn', async (_speaker, reachTurn) => {
  const { phone, getState } = await reachTurn()
  phone.startPhoneCall()
  await advanceTimers(2_500)

  expect(getState().status).toBe('paused')
})

it('outlives its socket while paused', async () => {
  const { session, socketServer, getState } = await reachUserTurn()
  session.pause()
  socketServer.latestSocket.disconnect()
  await advanceTimers(240_000)

  expect([getState().status, socketServer.sockets.length]).toEqual(['paused', 1])
})

it('plays a turn that the pause cut short again on resume', async () => {
  const { session, emitEvents, phone } = await openCall()
  session.pause()
  session.resume()
  await advanceTimers(10)
  emitEvents(buildSnapshot(), buildSpeech(0))
  await advanceTimers(1_100)

  expect(phone.playedUrls).toEqual(['https://api.test/speech/0-0.wav'])
})

it('takes the outcome of a call that expired during the pause', async () => {
  const { session, emitEvents, getState } = await openCall()
  session.pause()
  session.resume()
  await advanceTimers(10)
  emitEvents({ type: 'outcome', outcome: 'userEnded', price: null, priceBounds: null })

  expect(getState()).toMatchObject({ status: 'ended', outcome: 'userEnded' })
})

it('stays paused when a resume finds no connection', async () => {
  const { session, socketServer, getState } = await reachUserTurn()
  session.pause()
  socketServer.isReachable = false
  session.resume()
  await advanceTimers(10_000)

  expect(getState()).toMatchObject({ status: 'paused', outcome: null })
})

it('keeps a deal when the app goes to the background during the buyer’s last words', async () => {
  const { emitEvents, getState } = await openCall()
  emitEvents(DEAL)
  setAppState('background')

  expect(getState()).toMatchObject({ status: 'ended', outcome: 'deal' })
})

it('keeps a deal that arrives in the background', async () => {
  const { emitEvents, getState } = await reachUserTurn()
  setAppState('background')
  emitEvents(DEAL)

  expect(getState()).toMatchObject({ status: 'ended', outcome: 'deal' })
})
