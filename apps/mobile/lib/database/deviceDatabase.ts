import { openDatabaseAsync } from 'expo-sqlite'

import { LocalDatabase } from './localDatabase'

export function createDeviceDatabase(): LocalDatabase {
  return new LocalDatabase(() => openDatabaseAsync('full-ask.db'))
}
