import AsyncStorage from '@react-native-async-storage/async-storage'
import { setItemAsync } from 'expo-secure-store'

import { deviceSecureStorage } from './deviceSecureStorage'

jest.mock('expo-secure-store', () => {
  const keychain = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})

beforeEach(() => deviceSecureStorage.setItem('session', 'tokens'))

it('returns a stored item', async () => {
  expect(await deviceSecureStorage.getItem('session')).toBe('tokens')
})

it('returns null for a removed item', async () => {
  await deviceSecureStorage.removeItem('session')

  expect(await deviceSecureStorage.getItem('session')).toBeNull()
})

it('ignores an item that the keychain kept from an earlier install', async () => {
  await AsyncStorage.clear()

  expect(await deviceSecureStorage.getItem('session')).toBeNull()
})

it('stores items that are writable on a locked phone and stay out of backups', () => {
  expect(setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  })
})
