import { SpeakingRing } from '@/components/call/SpeakingRing'
import {
  ChipList,
  Headline,
  Pill,
  Portrait,
  SpeechBubble,
  Text,
  XStack,
  YStack,
} from '@/components/ui'
import type { DrillSpeech } from '@/hooks/useDrillSpeech'
import type { DrillGrade, DrillReason, Mood, PathDrill } from '@/lib/api/generated/types.gen'
import { formatSkill } from '@/lib/format'

import { PlaybackError, PlayLineButton } from './PlayLineButton'

const PORTRAIT_SIZE = 42
const ACCENT_WORD_COUNT = 2

const REASON_LABELS: Record<DrillReason, string> = {
  weakestSkill: 'Your weakest skill',
  costliestMoment: 'From your last call',
}
const MOOD_BY_GRADE: Record<DrillGrade, Mood> = {
  strong: 'pleased',
  weak: 'skeptical',
  irrelevant: 'concerned',
}

interface DrillPromptProps {
  drill: PathDrill
  speech: DrillSpeech
  canPlay: boolean
  grade?: DrillGrade
}

export function DrillPrompt({ drill, speech, canPlay, grade }: DrillPromptProps) {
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
      <XStack gap="$xs" alignItems="flex-end" marginLeft={-4}>
        <SpeakingRing size={PORTRAIT_SIZE} isActive={speech.playingLine === 'buyer'}>
          <Portrait
            portrait={drill.buyer.portrait}
            size={PORTRAIT_SIZE}
            mood={grade && MOOD_BY_GRADE[grade]}
          />
        </SpeakingRing>
        <YStack flex={1} paddingBottom="$xs">
          <SpeechBubble
            speaker="buyer"
            speakerName={drill.buyer.publicName}
            text={drill.buyerLine}
            maxWidth="100%"
            trailing={<PlayLineButton line="buyer" speech={speech} disabled={!canPlay} />}
          />
        </YStack>
      </XStack>
      <PlaybackError line="buyer" speech={speech} />
    </>
  )
}
