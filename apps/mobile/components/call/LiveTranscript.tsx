import { memo, useMemo } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { SpeechBubble } from '@/components/ui'
import { spacing } from '@/lib/theme'
import type { CallStore } from '@/stores/callStore'

import { TranscriptFade } from './TranscriptFade'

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
    <View style={styles.fill}>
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
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
      <TranscriptFade />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The list is upside down, so `flex-end` puts the first turns at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
})
