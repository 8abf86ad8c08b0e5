import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { SkeletonGroup, StateMessage } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'
import { getErrorMessage } from '@/lib/api/errors'

interface FallbackQuery {
  error: unknown
  isFetching: boolean
  refetch: () => Promise<unknown>
}

interface QueryFallbackProps {
  queries: FallbackQuery[]
  /** What is being loaded, as the object of a sentence: `today’s path`. */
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
    const message = `We’ll load ${subject} as soon as you’re back online.`
    return (
      <StateMessage icon={WifiOff} tone="caution" title="Needs a connection." message={message} />
    )
  }
  if (failedQueries[0]) {
    return (
      <StateMessage
        icon={CloudAlert}
        tone="negative"
        title={`We couldn’t load ${subject}.`}
        message={getErrorMessage(failedQueries[0].error)}
        action={{ label: 'Try again', onPress: retry }}
      />
    )
  }
  return <SkeletonGroup accessibilityLabel={`Loading ${subject}`}>{children}</SkeletonGroup>
}
