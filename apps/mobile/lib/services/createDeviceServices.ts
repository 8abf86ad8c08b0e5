import { deviceAudioDriver } from '@/lib/audio/deviceAudioDriver'
import { HalfDuplexAudio } from '@/lib/audio/halfDuplexAudio'
import { createOAuthIdentity } from '@/lib/auth/oauthIdentity'
import { createBilling } from '@/lib/billing/billing'
import { createSentryReporter } from '@/lib/crashReports/sentryReporter'
import { createDeviceDatabase } from '@/lib/database/deviceDatabase'
import { deviceNetworkMonitor } from '@/lib/services/deviceNetworkMonitor'
import { deviceSecureStorage } from '@/lib/services/deviceSecureStorage'
import type { Services } from '@/lib/services/types'
import { deviceSharing } from '@/lib/sharing/deviceSharing'

/** Builds the services of a release build. */
export function createDeviceServices(apiUrl: string): Services {
  const crashReporter = createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN)
  return {
    apiUrl,
    httpAdapter: 'xhr',
    secureStorage: deviceSecureStorage,
    network: deviceNetworkMonitor,
    identity: createOAuthIdentity(apiUrl, {
      google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
      apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    }),
    billing: createBilling(null),
    crashReporter,
    database: createDeviceDatabase(),
    sharing: deviceSharing,
    audio: new HalfDuplexAudio(deviceAudioDriver, crashReporter),
    createWebSocket: (url) => new WebSocket(url),
  }
}
