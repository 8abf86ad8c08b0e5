import { configureApiClient } from '@/lib/api/client'
import { restoreSession } from '@/lib/auth/session'
import { CallSession } from '@/lib/live/callSession'
import { SESSION_STORAGE_KEY } from '@/stores/sessionStore'
import type { FakeAudioDriver } from '@/test/fakeAudioDriver'
import { FakeServer, type FakeRoutes, respondWith } from '@/test/fakeServer'
import { createFakeServices, createMemoryStorage } from '@/test/fakeServices'
import { SESSION } from '@/test/fixtures/account'
import { buildNoDealCall } from '@/test/fixtures/calls'
import { buildSnapshot, buildSpeech, LIVE_CALL } from '@/test/fixtures/liveCall'
import { advanceTimers } from '@/test/timers'
import { createVoiceServices } from '@/test/voiceServices'

interface CallOptions {
  routes?: FakeRoutes
  phoneState?: Partial<FakeAudioDriver>
}

/** Starts a call whose socket has authenticated and received nothing yet. */
export async function connectCall({ routes, phoneState }: CallOptions = {}) {
  jest.useFakeTimers()
  jest.clearAllTimers()
  const server = new FakeServer({
    'POST /calls': respondWith(LIVE_CALL, 201),
    'POST /calls/*/end': respondWith(buildNoDealCall('userEnded')),
    ...routes,
  })
  const { phone, socketServer, services: voiceServices } = createVoiceServices(phoneState)
  const secureStorage = createMemoryStorage({ [SESSION_STORAGE_KEY]: JSON.stringify(SESSION) })
  const services = { ...createFakeServices(server), ...voiceServices, secureStorage }
  configureApiClient(services)
  await restoreSession(services)

  const session = new CallSession(services, () => undefined)
  void session.startCall('dana-okafor', 'corvane-trail-hybrid')
  await advanceTimers(10)

  const emitEvents = (...events: unknown[]) => socketServer.latestSocket.emitEvents(...events)
  const getState = () => session.store.getState()
  return { session, server, services, phone, socketServer, emitEvents, getState }
}

/** Starts a call in which the buyer is 200 ms into a one-second opening. */
export async function openCall(options?: CallOptions) {
  const call = await connectCall(options)
  call.emitEvents(buildSnapshot(), buildSpeech(0))
  await advanceTimers(200)
  return call
}

/** Starts a call in which the opening has been played and the microphone is open. */
export async function reachUserTurn(options?: CallOptions) {
  const call = await openCall(options)
  await advanceTimers(1_000)
  return call
}
