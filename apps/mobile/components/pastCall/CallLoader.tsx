import { useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import {
  navigateBack,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  StateMessage,
} from '@/components/ui'
import { useCall } from '@/hooks/useCall'
import { useIsOnline } from '@/hooks/useIsOnline'
import { getErrorMessage } from '@/lib/api/errors'
import type { EndedCall } from '@/lib/calls/types'

function MissingCall({ query }: { query: ReturnType<typeof useCall> }) {
  const isOnline = useIsOnline()
  if (query.data?.status === 'notFound') {
    return (
      <StateMessage
        icon={SearchX}
        title="This call is gone."
        message="It was deleted, here or on another phone."
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
    )
  }
  if (!isOnline && query.failureCount > 0) {
    return (
      <StateMessage
        icon={WifiOff}
        title="Needs a connection."
        message="This call isn’t on your phone yet. It opens as soon as you’re back online."
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
    )
  }
  if (query.isError) {
    return (
      <StateMessage
        tone="negative"
        title="This call didn’t load."
        message={getErrorMessage(query.error)}
        action={{
          label: 'Try again',
          isLoading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    )
  }
  return (
    <SkeletonGroup accessibilityLabel="Loading the call">
      <Skeleton height={190} />
      <Skeleton height={130} />
      <Skeleton height={130} />
    </SkeletonGroup>
  )
}

interface CallLoaderProps {
  /** The header of the loading, offline, error and not-found states. */
  title: string
  children: (call: EndedCall) => ReactNode
}

/** Loads the call that the route's `callId` names. */
export function CallLoader({ title, children }: CallLoaderProps) {
  const { callId } = useLocalSearchParams<{ callId: string }>()
  const query = useCall(callId)
  if (query.data?.status === 'ended') return children(query.data.call)
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <MissingCall query={query} />
    </Screen>
  )
}
