import type { ReactNode } from 'react'

import { LoadErrorState, OfflineState, SkeletonGroup } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'
import { getErrorMessage } from '@/lib/api/errors'

interface FallbackQuery {
  error: unknown
  isFetching: boolean
  refetch: () => Promise<unknown>
}

interface QueryFallbackProps {
  queries: FallbackQuery[]
  /** What is being loaded, in lowercase: `today’s path`. */
  subject: string
  /** The skeletons to show while loading. */
  children: ReactNode
}

/** The offline, error or loading state of a screen whose `queries` have no data yet. */
export function QueryFallback({ queries, subject, children }: QueryFallbackProps) {
  const isOnline = useIsOnline()
  const failedQueries = queries.filter((query) => query.error && !query.isFetching)
  const retry = () => failedQueries.forEach((query) => void query.refetch())

  if (!isOnline) {
    return <OfflineState message={`We’ll load ${subject} as soon as you’re back online.`} />
  }
  if (failedQueries[0]) {
    const message = getErrorMessage(failedQueries[0].error)
    return <LoadErrorState subject={subject} message={message} onRetry={retry} />
  }
  return <SkeletonGroup accessibilityLabel={`Loading ${subject}`}>{children}</SkeletonGroup>
}
