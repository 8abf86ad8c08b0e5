import type { AxiosAdapter } from 'axios'

import type { HalfDuplexAudio } from '@/lib/audio/halfDuplexAudio'
import type { IdentityService } from '@/lib/auth/identity'
import type { Billing } from '@/lib/billing/billing'
import type { CrashReporter } from '@/lib/crashReports/crashReporter'
import type { LocalDatabase } from '@/lib/database/localDatabase'
import type { Sharing } from '@/lib/sharing/sharing'

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface NetworkMonitor {
  /** Reports the current state and every later change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string
  httpAdapter: AxiosAdapter | 'xhr'
  secureStorage: SecureStorage
  network: NetworkMonitor
  identity: IdentityService
  billing: Billing
  crashReporter: CrashReporter
  database: LocalDatabase
  sharing: Sharing
  audio: HalfDuplexAudio
  createWebSocket: (url: string) => WebSocket
}
