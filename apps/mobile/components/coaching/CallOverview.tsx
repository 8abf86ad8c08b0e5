import { OUTCOME_STYLES, formatScore } from '@/components/pastCall/outcomes'
import { Pill, Portrait, Text, XStack, YStack } from '@/components/ui'
import type { EndedCall } from '@/lib/calls/types'
import { formatRelativeDay, formatTime } from '@/lib/format'

export function ScorePill({ call }: { call: EndedCall }) {
  const { tone } = OUTCOME_STYLES[call.outcome]
  return <Pill label={formatScore(call)} tone={tone} isFigure={call.agreedPrice !== null} />
}

export function CallOverview({ call }: { call: EndedCall }) {
  return (
    <XStack gap="$md">
      <Portrait
        portrait={call.persona.portrait}
        size={56}
        mood={OUTCOME_STYLES[call.outcome].mood}
      />
      <YStack flex={1}>
        <Text variant="bodyStrong">{call.persona.publicName}</Text>
        <Text variant="secondary">{call.productTitle}</Text>
        <Text variant="secondary">
          {formatRelativeDay(call.startedAt)} · {formatTime(call.startedAt)}
        </Text>
      </YStack>
    </XStack>
  )
}
