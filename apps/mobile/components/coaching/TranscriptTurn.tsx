import { memo } from 'react'

import { SpeechBubble, Text, XStack, YStack } from '@/components/ui'
import type { Moment } from '@/lib/calls/moments'
import type { EndedCall } from '@/lib/calls/types'
import { formatDuration } from '@/lib/format'

import { MOMENT_STYLES, PriceImpactPill } from './MomentCard'

interface TranscriptTurnProps {
  turn: EndedCall['transcript'][number]
  buyerName: string
  moment?: Moment
  isRetryStart?: boolean
}

export const TranscriptTurn = memo(function TranscriptTurn({
  turn,
  buyerName,
  moment,
  isRetryStart = false,
}: TranscriptTurnProps) {
  const isUser = turn.speaker === 'user'
  const speakerName = isUser ? 'You' : buyerName
  const momentStyle = moment && MOMENT_STYLES[moment.kind]
  const time = formatDuration(turn.tOffsetSec)
  return (
    <YStack gap="$xs" testID={`${turn.speaker}-turn`}>
      {isRetryStart ? (
        <Text variant="label" tone="buyer" align="center" style={{ paddingVertical: 8 }}>
          Your retry starts here
        </Text>
      ) : null}
      <XStack gap="$sm" paddingHorizontal="$xs" justifyContent={isUser ? 'flex-end' : 'flex-start'}>
        <Text variant="caption" tone={momentStyle?.tone ?? 'neutral'}>
          {momentStyle?.label ?? speakerName} · {time}
        </Text>
        {moment ? <PriceImpactPill moment={moment} /> : null}
      </XStack>
      <SpeechBubble
        speaker={turn.speaker}
        speakerName={speakerName}
        text={turn.text}
        highlightTone={momentStyle?.tone}
      />
    </YStack>
  )
})
