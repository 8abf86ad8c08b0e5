import { memo, useMemo } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { SpeechBubble } from '@/components/ui'
import { radii, spacing } from '@/lib/theme'
import type { CallStore } from '@/stores/callStore'

const INITIAL_TURN_COUNT = 10

const TurnBubble = memo(SpeechBubble)

function PendingBubble({ store }: { store: CallStore }) {
  const text = useStore(store, (state) => state.partialTranscript)
  return text ? <SpeechBubble speaker="user" text={text} isPending /> : null
}

/** Inverted, so that the newest turn stays in view as the transcript grows. */
export function LiveTranscript({ store, buyerName }: { store: CallStore; buyerName: string }) {
  const turns = useStore(store, (state) => state.turns)
  const newestFirstTurns = useMemo(() => [...turns].reverse(), [turns])

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={newestFirstTurns}
      keyExtractor={(turn) => String(turn.index)}
      renderItem={({ item: { speaker, text } }) => (
        <TurnBubble
          speaker={speaker}
          text={text}
          speakerName={speaker === 'buyer' ? buyerName : undefined}
        />
      )}
      ListHeaderComponent={<PendingBubble store={store} />}
      initialNumToRender={INITIAL_TURN_COUNT}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  // Old turns scroll out of view under the card above the list.
  list: { flex: 1, marginTop: -radii.card / 2 },
  // The list is upside down, so `flex-end` puts the first turns at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
})
