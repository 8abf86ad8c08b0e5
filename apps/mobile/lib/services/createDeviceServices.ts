import * as SecureStore from 'expo-secure-store'

import { createOAuthIdentity } from '@/lib/auth/oauthIdentity'
import { createBilling } from '@/lib/billing/billing'
import { createSentryReporter } from '@/lib/crashReports/sentryReporter'
import { createDeviceDatabase } from '@/lib/database/deviceDatabase'
import { deviceNetworkMonitor } from '@/lib/services/deviceNetworkMonitor'
import type { Services } from '@/lib/services/types'
import { deviceSharing } from '@/lib/sharing/deviceSharing'

/** Builds the services of a release build. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    network: deviceNetworkMonitor,
    identity: createOAuthIdentity(apiUrl, {
      google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
      apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    }),
    billing: createBilling(null),
    crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    database: createDeviceDatabase(),
    sharing: deviceSharing,
  }
}
