import { screen } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'

import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildSocketError, CALL_URL, LIVE_CALL } from '@/test/fixtures/liveCall'
import { pressAndSettle, renderVoiceScreen } from '@/test/renderVoiceScreen'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

function renderCall({ url = CALL_URL, ...options } = {}) {
  return renderVoiceScreen(url, {
    routes: { 'POST /calls': respondWith(LIVE_CALL, 201) },
    ...options,
  })
}

it('shows whom it is calling', async () => {
  await renderCall()

  expect(screen.getByText('Calling Dana…')).toBeOnTheScreen()
})

it('keeps the screen awake', async () => {
  await renderCall()

  expect(useKeepAwake).toHaveBeenCalled()
})

it('starts a retry of the given call', async () => {
  const routes = { 'POST /calls/*/retry': respondWith(LIVE_CALL, 201) }
  const { server } = await renderCall({ url: `/call?retryOf=${LIVE_CALL.id}`, routes })

  expect(server.getRequests(`POST /calls/${LIVE_CALL.id}/retry`)).toHaveLength(1)
})

it('explains a refused retry', async () => {
  const refusal = respondWithError(403, 'You get one retry a day.', 'retry_limit_reached')
  await renderCall({
    url: `/call?retryOf=${LIVE_CALL.id}`,
    routes: { 'POST /calls/*/retry': refusal },
  })

  expect(screen.getByText('You get one retry a day.')).toBeOnTheScreen()
})

it('calls again after a full worker', async () => {
  const { emitEvents, socketServer } = await renderCall()
  await emitEvents(buildSocketError('serverBusy', 'All our buyers are busy.', true))
  await pressAndSettle('Try again')

  expect(socketServer.sockets).toHaveLength(2)
})

it('returns to Pre-call when the buyer has changed', async () => {
  const refusal = respondWithError(409, 'Your next buyer has changed.', 'buyer_changed')
  const { getPathname } = await renderCall({ routes: { 'POST /calls': refusal } })
  await pressAndSettle('See what’s next')

  expect(getPathname()).toBe('/pre-call')
})

it('offers Settings without the microphone', async () => {
  const { phone } = await renderCall({ phoneState: { permission: 'denied' } })
  await pressAndSettle('Open Settings')

  expect(phone.settingsOpenCount).toBe(1)
})

it('needs a connection while offline', async () => {
  await renderCall({ isOnline: false, routes: { 'POST /calls': 'networkError' } })

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen()
})

it('opens Pre-call for a link without a buyer', async () => {
  const { getPathname } = await renderCall({ url: '/call' })

  expect(getPathname()).toBe('/pre-call')
})
