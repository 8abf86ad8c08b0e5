import { ChipList, Headline, Pill, Text, XStack, YStack } from '@/components/ui'
import type { DrillReason, PathDrill } from '@/lib/api/generated/types.gen'
import { formatSkill } from '@/lib/format'

const ACCENT_WORD_COUNT = 2

const REASON_LABELS: Record<DrillReason, string> = {
  weakestSkill: 'Your weakest skill',
  costliestMoment: 'From your last call',
}

export function DrillPrompt({ drill }: { drill: PathDrill }) {
  const words = drill.prompt.split(' ')
  return (
    <>
      <XStack gap="$sm" flexWrap="wrap">
        <Pill label={formatSkill(drill.skill)} tone="buyer" size="small" />
        {drill.reason ? <Text variant="secondary">{REASON_LABELS[drill.reason]}</Text> : null}
      </XStack>
      <Headline variant="subheadline" accent={words.slice(-ACCENT_WORD_COUNT).join(' ')}>
        {words.slice(0, -ACCENT_WORD_COUNT).join(' ')}
      </Headline>
      {drill.facts.length > 0 ? (
        <YStack gap={6}>
          <Text variant="label">What you know</Text>
          <ChipList labels={drill.facts} />
        </YStack>
      ) : null}
    </>
  )
}
