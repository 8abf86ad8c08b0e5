import { ChipList, Headline, Pill, Text, XStack, YStack } from '@/components/ui'
import type { DrillReason, PathDrill } from '@/lib/api/generated/types.gen'
import { formatSkill } from '@/lib/format'

const ACCENT_WORD_COUNT = 2

const REASON_LABELS: Record<DrillReason, string> = {
  weakestSkill: 'Your weakest skill',
  costliestMoment: 'From your last call',
}

/** The accent is the prompt's last sentence if it has several, or else its last words. */
function splitPrompt(prompt: string): { lead: string; accent: string } {
  const sentenceEndIndex = prompt.lastIndexOf('. ')
  if (sentenceEndIndex !== -1) {
    return {
      lead: prompt.slice(0, sentenceEndIndex + 1),
      accent: prompt.slice(sentenceEndIndex + 2),
    }
  }
  const words = prompt.split(' ')
  return {
    lead: words.slice(0, -ACCENT_WORD_COUNT).join(' '),
    accent: words.slice(-ACCENT_WORD_COUNT).join(' '),
  }
}

interface DrillPromptProps {
  drill: PathDrill
  /** The facts give their space to the feedback. */
  isGraded: boolean
}

export function DrillPrompt({ drill, isGraded }: DrillPromptProps) {
  const { lead, accent } = splitPrompt(drill.prompt)
  return (
    <>
      <XStack gap="$sm" flexWrap="wrap">
        <Pill label={formatSkill(drill.skill)} tone="buyer" size="small" />
        {drill.reason ? <Text variant="secondary">{REASON_LABELS[drill.reason]}</Text> : null}
      </XStack>
      <Headline variant="subheadline" accent={accent}>
        {lead}
      </Headline>
      {drill.facts.length > 0 && !isGraded ? (
        <YStack gap={6}>
          <Text variant="label">What you know</Text>
          <ChipList labels={drill.facts} />
        </YStack>
      ) : null}
    </>
  )
}
