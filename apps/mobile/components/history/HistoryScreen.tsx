import { useScrollToTop } from 'expo-router'
import { useMemo, useRef, useState } from 'react'
import { FlatList } from 'react-native'

import { BuyerTrio } from '@/components/app/BuyerTrio'
import { DeleteCallSheet } from '@/components/pastCall/DeleteCallSheet'
import { NoCallsState, StorageErrorState } from '@/components/pastCall/NoCallsState'
import { SyncStatus } from '@/components/pastCall/SyncStatus'
import {
  Headline,
  listContentStyle,
  PullToRefresh,
  Screen,
  Skeleton,
  SkeletonGroup,
  YStack,
} from '@/components/ui'
import { useCallHistory } from '@/hooks/useCallHistory'
import { useCallStatistics } from '@/hooks/useCallStatistics'
import { useRequestSync } from '@/hooks/useCallSync'
import { useLocalDayIndex } from '@/hooks/useLocalDayIndex'
import type { CallSummary } from '@/lib/calls/types'
import { getLocalDayIndex } from '@/lib/format'
import { radii } from '@/lib/theme'

import { HistoryRow } from './HistoryRow'
import { HistorySummary } from './HistorySummary'

const SKELETON = (
  <SkeletonGroup accessibilityLabel="Loading your calls">
    <Skeleton height={82} />
    <Skeleton height={12} width={72} radius={radii.small} />
    <Skeleton height={138} />
    <Skeleton height={12} width={110} radius={radii.small} />
    <Skeleton height={138} />
  </SkeletonGroup>
)

function isSameDay(call: CallSummary, other: CallSummary | undefined): boolean {
  return (
    other !== undefined && getLocalDayIndex(call.startedAt) === getLocalDayIndex(other.startedAt)
  )
}

function EmptyHistory({ history }: { history: ReturnType<typeof useCallHistory> }) {
  if (history.isError) return <StorageErrorState onRetry={() => void history.refetch()} />
  if (history.isPending) return SKELETON
  return (
    <NoCallsState
      illustration={<BuyerTrio size={104} moods={['skeptical', 'neutral', 'neutral']} />}
      title="No calls yet."
      message="Your first buyer is waiting. Every call lands here with its coaching."
      skeleton={SKELETON}
    />
  )
}

export function HistoryScreen() {
  // Requested before the rows, so that the summary is never shown empty above them.
  const { data: statistics } = useCallStatistics()
  const history = useCallHistory()
  const todayIndex = useLocalDayIndex()
  const requestSync = useRequestSync()
  const calls = useMemo(() => history.data?.pages.flat() ?? [], [history.data])
  const [callToDelete, setCallToDelete] = useState<CallSummary | null>(null)
  const closeSheet = () => setCallToDelete(null)
  const listRef = useRef<FlatList<CallSummary>>(null)
  useScrollToTop(listRef)

  const header = (
    <YStack gap="$gap" paddingBottom={calls.length > 0 ? 0 : '$gap'}>
      <Headline accent="calls.">Your</Headline>
      {calls.length > 0 ? (
        <>
          <SyncStatus />
          <HistorySummary statistics={statistics} />
        </>
      ) : null}
    </YStack>
  )

  return (
    <Screen isTab layout="list">
      <FlatList
        ref={listRef}
        testID="history-list"
        tabIndex={0}
        data={calls}
        keyExtractor={(call) => call.id}
        renderItem={({ item: call, index }) => (
          <HistoryRow
            call={call}
            isFirstOfDay={!isSameDay(call, calls[index - 1])}
            isLastOfDay={!isSameDay(call, calls[index + 1])}
            todayIndex={todayIndex}
            onDelete={setCallToDelete}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyHistory history={history} />}
        contentContainerStyle={listContentStyle}
        refreshControl={<PullToRefresh onRefresh={requestSync} />}
        onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
        windowSize={7}
      />
      {callToDelete ? (
        <DeleteCallSheet call={callToDelete} onCancel={closeSheet} onDeleted={closeSheet} />
      ) : null}
    </Screen>
  )
}
