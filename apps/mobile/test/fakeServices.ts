import { HalfDuplexAudio } from '@/lib/audio/halfDuplexAudio'
import { createBilling, type Store } from '@/lib/billing/billing'
import type { NetworkMonitor, SecureStorage, Services } from '@/lib/services/types'
import { FakeAudioDriver } from '@/test/fakeAudioDriver'
import { createFakeHttpAdapter } from '@/test/fakeHttpAdapter'
import type { FakeServer } from '@/test/fakeServer'
import { FakeSocketServer } from '@/test/fakeSockets'
import { createMemoryDatabase } from '@/test/memoryDatabase'

interface FakeNetwork extends NetworkMonitor {
  setIsOnline: (isOnline: boolean) => void
}

export function createFakeNetwork(isOnlineAtStart = true): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      listener(isOnlineAtStart)
      return () => listeners.delete(listener)
    },
    setIsOnline: (isOnline) => listeners.forEach((listener) => listener(isOnline)),
  }
}

export function createMemoryStorage(initialItems: Record<string, string> = {}): SecureStorage {
  const items = new Map(Object.entries(initialItems))
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  }
}

export function createFakeStore(overrides: Partial<Store> = {}): Store {
  return {
    getPlans: () =>
      Promise.resolve([
        { id: 'yearly', price: 79.99, currencyCode: 'USD' },
        { id: 'weekly', price: 4.99, currencyCode: 'USD' },
      ]),
    purchase: (planId) => Promise.resolve(`${planId}-proof`),
    getLatestProof: () => Promise.resolve(null),
    ...overrides,
  }
}

export function createFakeServices(server: FakeServer): Services {
  return {
    apiUrl: 'https://api.test',
    httpAdapter: createFakeHttpAdapter(server),
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    identity: { requestIdToken: jest.fn(() => Promise.resolve('id-token')) },
    billing: createBilling(createFakeStore()),
    crashReporter: { reportError: jest.fn() },
    database: createMemoryDatabase(),
    audio: new HalfDuplexAudio(new FakeAudioDriver(), { reportError: jest.fn() }),
    createWebSocket: new FakeSocketServer().createWebSocket,
    sharing: { shareImage: jest.fn(() => Promise.resolve()), clearSharedImage: jest.fn() },
  }
}
