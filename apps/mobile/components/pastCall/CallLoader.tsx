import { useLocalSearchParams } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'

import {
  LoadErrorState,
  navigateBack,
  OfflineState,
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

const CARD_SKELETONS = (
  <>
    <Skeleton height={190} />
    <Skeleton height={130} />
    <Skeleton height={130} />
  </>
)

interface MissingCallProps {
  query: ReturnType<typeof useCall>
  skeleton: ReactNode
}

function MissingCall({ query, skeleton }: MissingCallProps) {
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
      <OfflineState
        message="This call isn’t on your phone yet. It opens as soon as you’re back online."
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
    )
  }
  if (query.isError) {
    return (
      <LoadErrorState
        subject="this call"
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    )
  }
  return <SkeletonGroup accessibilityLabel="Loading the call">{skeleton}</SkeletonGroup>
}

interface CallLoaderProps {
  /** The header of the loading, offline, error and not-found states. */
  title: string
  skeleton?: ReactNode
  children: (call: EndedCall) => ReactNode
}

/** Loads the call that the route's `callId` names. */
export function CallLoader({ title, skeleton = CARD_SKELETONS, children }: CallLoaderProps) {
  const { callId } = useLocalSearchParams<{ callId: string }>()
  const query = useCall(callId)
  if (query.data?.status === 'ended') return children(query.data.call)
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <MissingCall query={query} skeleton={skeleton} />
    </Screen>
  )
}
