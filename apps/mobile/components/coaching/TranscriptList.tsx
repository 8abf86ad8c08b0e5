import type { ReactElement } from 'react'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { listContentStyle, Text } from '@/components/ui'
import { listMoments } from '@/lib/calls/moments'
import type { EndedCall } from '@/lib/calls/types'
import { getFirstName } from '@/lib/format'
import { spacing } from '@/lib/theme'

import { TranscriptTurn } from './TranscriptTurn'

interface TranscriptListProps {
  call: EndedCall
  header: ReactElement
  footer?: ReactElement
}

export function TranscriptList({ call, header, footer }: TranscriptListProps) {
  const insets = useSafeAreaInsets()
  const moments = call.coaching ? listMoments(call.coaching) : []
  const buyerName = getFirstName(call.persona.publicName)
  return (
    <FlatList
      tabIndex={0}
      data={call.transcript}
      keyExtractor={(turn) => String(turn.index)}
      renderItem={({ item: turn }) => (
        <TranscriptTurn
          turn={turn}
          buyerName={buyerName}
          moment={moments.find(({ turnIndex }) => turnIndex === turn.index)}
          isRetryStart={turn.index === call.retryOf?.turnIndex}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text tone="neutral" align="center">
          The call ended before anyone spoke.
        </Text>
      }
      ListFooterComponent={footer}
      contentContainerStyle={[
        listContentStyle,
        { gap: spacing.gap, paddingBottom: insets.bottom + spacing.card },
      ]}
    />
  )
}
