import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import type { SecureStorage } from '@/lib/services/types'

// With the default, a token refresh that finishes on a locked phone cannot be stored, and a backup
// copies the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** iOS keeps keychain items after an uninstall. An item counts only with its AsyncStorage marker. */
function getMarkerKey(key: string): string {
  return `secure-storage:${key}`
}

export const deviceSecureStorage: SecureStorage = {
  async getItem(key) {
    const isFromThisInstall = (await AsyncStorage.getItem(getMarkerKey(key))) !== null
    return isFromThisInstall ? SecureStore.getItemAsync(key, OPTIONS) : null
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS)
    await AsyncStorage.setItem(getMarkerKey(key), 'true')
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
}
