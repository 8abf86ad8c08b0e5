import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { LoadErrorState, OfflineState, StateMessage } from '@/components/ui'
import { useHasSynced } from '@/hooks/useCallStatistics'
import { useCallSync } from '@/hooks/useCallSync'
import { getErrorMessage } from '@/lib/api/errors'

interface NoCallsStateProps {
  title: string
  message: string
  illustration: ReactNode
  skeleton: ReactNode
}

/** What a tab shows when this phone holds nothing for it. Only a synced phone is truly empty. */
export function NoCallsState({ title, message, illustration, skeleton }: NoCallsStateProps) {
  const sync = useCallSync()
  const { data: hasSynced } = useHasSynced()

  if (hasSynced) {
    const action = { label: 'Go to today’s path', onPress: () => router.navigate('/') }
    return (
      <StateMessage illustration={illustration} title={title} message={message} action={action} />
    )
  }
  if (hasSynced === false && sync.isPaused) {
    return (
      <OfflineState message="Go online once to bring your calls to this phone. After that they open anywhere." />
    )
  }
  if (sync.isError) {
    return (
      <LoadErrorState
        subject="your calls"
        message={getErrorMessage(sync.error)}
        onRetry={() => void sync.refetch()}
      />
    )
  }
  return skeleton
}

export function StorageErrorState({ onRetry }: { onRetry: () => void }) {
  return (
    <StateMessage
      tone="negative"
      title="Your calls didn’t open."
      message="This phone’s storage couldn’t be read. Your calls are safe in your account."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  )
}
