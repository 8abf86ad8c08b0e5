import { router } from 'expo-router'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { memo, useCallback, useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { formatScore, OUTCOME_STYLES } from '@/components/pastCall/outcomes'
import { Icon, Portrait, Text, Touchable } from '@/components/ui'
import type { CallSummary } from '@/lib/calls/types'
import { formatDuration, formatRelativeDay, formatSignedMoney } from '@/lib/format'
import { colors, radii, spacing } from '@/lib/theme'

const DELETE_ACTION_WIDTH = 80
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete call' }]

function RowContent({ call }: { call: CallSummary }) {
  const { tone, mood } = OUTCOME_STYLES[call.outcome]
  const isDeal = call.outcome === 'deal'
  return (
    <>
      <Portrait portrait={call.persona.portrait} size={44} mood={mood} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong">{call.persona.publicName}</Text>
          <Text variant={isDeal ? 'figure' : 'bodyStrong'} tone={isDeal ? undefined : tone}>
            {formatScore(call)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary">
            {call.sector.name} · {formatDuration(call.durationSec)}
          </Text>
          {call.retryOf ? (
            <Text variant="caption" tone="buyer">
              Retry
            </Text>
          ) : (
            <Text variant="figureSmall" tone={isDeal ? 'positive' : 'neutral'}>
              {formatSignedMoney(call.commissionEarned)}
            </Text>
          )}
        </View>
      </View>
    </>
  )
}

function describeCall(call: CallSummary): string {
  const score = call.outcome === 'deal' ? `Deal at ${formatScore(call)}` : formatScore(call)
  return `${call.persona.publicName}, ${call.sector.name}, ${score}${call.retryOf ? ', retry' : ''}`
}

interface HistoryRowProps {
  call: CallSummary
  isFirstOfDay: boolean
  /** The local day that "Today" in the day's heading means. */
  todayIndex: number
  isLastOfDay: boolean
  onDelete: (call: CallSummary) => void
}

/** A day's rows share one card. Each row draws its part of it, so that the list stays flat. */
export const HistoryRow = memo(function HistoryRow({
  call,
  isFirstOfDay,
  todayIndex,
  isLastOfDay,
  onDelete,
}: HistoryRowProps) {
  const [isSwiped, setIsSwiped] = useState(false)
  // Stable, because a new callback makes Swipeable rebuild its gesture in the middle of a drag.
  const markSwiped = useCallback(() => setIsSwiped(true), [])
  const markClosed = useCallback(() => setIsSwiped(false), [])

  const renderDeleteAction = (_progress: unknown, _translation: unknown, row: SwipeableMethods) => (
    <Touchable
      accessibilityLabel={`Delete call with ${call.persona.publicName}`}
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      style={styles.deleteAction}
      onPress={() => {
        row.close()
        onDelete(call)
      }}
    >
      <Icon icon={Trash2} />
    </Touchable>
  )

  return (
    <View>
      {isFirstOfDay ? (
        <Text variant="label" role="heading" style={styles.dayHeading}>
          {formatRelativeDay(call.startedAt, todayIndex)}
        </Text>
      ) : null}
      <View
        style={[styles.frame, isFirstOfDay && styles.firstFrame, isLastOfDay && styles.lastFrame]}
      >
        <Swipeable
          overshootRight={false}
          renderRightActions={renderDeleteAction}
          onSwipeableOpenStartDrag={markSwiped}
          onSwipeableClose={markClosed}
        >
          <Pressable
            role="button"
            testID="history-row"
            aria-label={describeCall(call)}
            accessibilityHint="Opens the coaching"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onDelete(call)}
            onLongPress={() => !isSwiped && onDelete(call)}
            onPress={() => !isSwiped && router.push(`/calls/${call.id}/coaching`)}
            style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
          >
            <RowContent call={call} />
          </Pressable>
        </Swipeable>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  dayHeading: { paddingTop: spacing.gutter, paddingBottom: 10 },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  pressedRow: { backgroundColor: colors.cardPressed },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    backgroundColor: colors.destructive,
  },
})
