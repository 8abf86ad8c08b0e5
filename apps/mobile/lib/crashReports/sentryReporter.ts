import * as Sentry from '@sentry/react-native'
import { Platform } from 'react-native'

import { APP_VERSION } from '@/lib/appVersion'
import type { CrashReporter } from '@/lib/crashReports/crashReporter'
import { scrubBreadcrumb, scrubEvent } from '@/lib/crashReports/scrubbing'

export const SENTRY_OPTIONS = {
  release: `full-ask@${APP_VERSION}`,
  initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
  beforeSend: scrubEvent,
  beforeBreadcrumb: scrubBreadcrumb,
  sendDefaultPii: false,
  sendClientReports: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  // The native SDKs send their own events without calling beforeSend, and their breadcrumbs hold
  // the signed URLs that the audio player fetches.
  enableNative: false,
} satisfies Sentry.ReactNativeOptions

/** Without a `dsn` Sentry is not initialized, and it discards what it is given. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ ...SENTRY_OPTIONS, dsn })
  return { reportError: (error) => void Sentry.captureException(error) }
}
