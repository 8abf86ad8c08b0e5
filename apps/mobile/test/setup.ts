import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure } from '@testing-library/react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock')
)

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } =
    jest.requireActual<typeof import('node:crypto')>('node:crypto')
  return {
    ...jest.requireActual<object>('expo-crypto'),
    getRandomBytes: randomBytes,
    getRandomValues: (array: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(array),
    digestStringAsync: (_algorithm: string, text: string) =>
      Promise.resolve(createHash('sha256').update(text).digest('hex')),
  }
})

// expo-router's testing library replaces Reanimated with this mock, which lacks useReducedMotion.
// With reduced motion, counters and entrances render their final values at once.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => true,
}))

// renderApp() uses fake timers, so this is simulated time. It covers the retries of a failed read.
configure({ asyncUtilTimeout: 10_000 })

beforeEach(() => AsyncStorage.clear())
