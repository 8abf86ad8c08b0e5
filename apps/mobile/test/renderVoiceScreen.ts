import { act, fireEvent, screen } from '@testing-library/react-native'
import type { AppStateStatus } from 'react-native'

import { setAppState } from '@/test/appState'
import type { FakeAudioDriver } from '@/test/fakeAudioDriver'
import { advanceTime, renderApp, type RenderAppOptions } from '@/test/renderApp'
import { createVoiceServices } from '@/test/voiceServices'

/** Long enough for requests, sockets and the microphone to start. */
const SETTLE_TIME_MS = 100

interface VoiceScreenOptions extends RenderAppOptions {
  phoneState?: Partial<FakeAudioDriver>
}

/** `renderApp` with access to the phone's audio and the server's end of the sockets. */
export async function renderVoiceScreen(url: string, options: VoiceScreenOptions = {}) {
  const { phone, socketServer, services } = createVoiceServices(options.phoneState)
  const app = await renderApp(url, { ...options, services: { ...services, ...options.services } })
  await advanceTime(SETTLE_TIME_MS)

  const emitEvents = (...events: unknown[]) =>
    performAndSettle(() => socketServer.latestSocket.emitEvents(...events))
  return { ...app, phone, socketServer, emitEvents }
}

export async function performAndSettle(action: () => void): Promise<void> {
  act(action)
  await advanceTime(0)
  await advanceTime(SETTLE_TIME_MS)
}

export async function pressAndSettle(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name })
  await performAndSettle(() => fireEvent.press(button))
}

export function changeAppState(appState: AppStateStatus): Promise<void> {
  return performAndSettle(() => setAppState(appState))
}
