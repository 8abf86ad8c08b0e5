import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'

import { isTransientError, isUnexpectedError } from '@/lib/api/errors'
import type { CrashReporter } from '@/lib/crashReports/crashReporter'

const MAX_READ_RETRY_COUNT = 2
const STALE_TIME_MS = 30_000

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: unknown): void {
    if (isUnexpectedError(error)) crashReporter.reportError(error)
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache.
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_READ_RETRY_COUNT && isTransientError(error),
      },
      // The default mode would queue an offline write and send it later, unasked.
      mutations: { retry: false, networkMode: 'always' },
    },
  })
}
