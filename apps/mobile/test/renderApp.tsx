import { act } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import path from 'node:path'
import { Profiler, type ReactNode } from 'react'

import { ServicesContext } from '@/lib/services/ServicesContext'
import type { Services } from '@/lib/services/types'
import { useOnboardingStore } from '@/stores/onboardingStore'
import { SESSION_STORAGE_KEY } from '@/stores/sessionStore'
import { FakeServer, type FakeRoutes } from '@/test/fakeServer'
import { createFakeNetwork, createFakeServices, createMemoryStorage } from '@/test/fakeServices'
import { SESSION } from '@/test/fixtures/account'
import { createDefaultRoutes, NOW } from '@/test/fixtures/routes'
import { advanceTimers } from '@/test/timers'

export interface RenderAppOptions {
  /** Added to, or replacing, the default routes. */
  routes?: FakeRoutes
  services?: Partial<Services>
  isSignedIn?: boolean
  isOnline?: boolean
  hasSeenMicrophoneIntro?: boolean
  /** Called for each React commit anywhere in the app. */
  onRender?: () => void
}

/** Renders the real routes and layouts at `url`, with fake services and fake timers at `NOW`. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const { isSignedIn = true, isOnline = true, hasSeenMicrophoneIntro = true } = options
  const server = new FakeServer({ ...createDefaultRoutes(), ...options.routes })
  const network = createFakeNetwork(isOnline)
  const storedItems = isSignedIn ? { [SESSION_STORAGE_KEY]: JSON.stringify(SESSION) } : undefined
  const services: Services = {
    ...createFakeServices(server),
    network,
    secureStorage: createMemoryStorage(storedItems),
    ...options.services,
  }
  useOnboardingStore.setState({ hasSeenMicrophoneIntro })
  jest.useFakeTimers({ now: new Date(NOW) })

  const view = renderRouter(path.join(__dirname, '../app'), {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <Profiler id="app" onRender={() => options.onRender?.()}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    ),
  })
  await advanceTime(0)

  return {
    server,
    services,
    unmount: view.unmount,
    getPathname: () => view.getPathname(),
    setIsOnline: (value: boolean) => act(() => network.setIsOnline(value)),
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => advanceTimers(durationMs))
}
