import { SpeakingRing } from '@/components/call/SpeakingRing'
import { Portrait, SpeechBubble, Text, XStack, YStack } from '@/components/ui'
import type { DrillSpeech } from '@/hooks/useDrillSpeech'
import type { DrillGrade, Mood, PathDrill, Skill } from '@/lib/api/generated/types.gen'
import { formatQuote } from '@/lib/format'

import { PlaybackError, PlayLineButton } from './PlayLineButton'

const PORTRAIT_SIZE = 42
const FEATURED_PORTRAIT_SIZE = 124

/** Before the answer: a listening drill opens with a worry, a negotiation drill with an objection. */
const MOOD_BY_SKILL: Partial<Record<Skill, Mood>> = {
  listening: 'concerned',
  negotiation: 'skeptical',
}
const MOOD_BY_GRADE: Record<DrillGrade, Mood> = {
  strong: 'pleased',
  weak: 'skeptical',
  irrelevant: 'concerned',
}

interface BuyerLineProps {
  drill: PathDrill
  speech: DrillSpeech
  canPlay: boolean
  /** The buyer fills the free height until the keyboard or the feedback needs it. */
  isFeatured: boolean
  grade?: DrillGrade
}

export function BuyerLine({
  drill: { buyer, buyerLine, skill },
  speech,
  canPlay,
  isFeatured,
  grade,
}: BuyerLineProps) {
  const size = isFeatured ? FEATURED_PORTRAIT_SIZE : PORTRAIT_SIZE
  const mood = grade ? MOOD_BY_GRADE[grade] : MOOD_BY_SKILL[skill]
  const portrait = (
    <SpeakingRing size={size} isActive={speech.playingLine === 'buyer'}>
      <Portrait portrait={buyer.portrait} size={size} mood={mood} />
    </SpeakingRing>
  )
  const playButton = <PlayLineButton line="buyer" speech={speech} disabled={!canPlay} />
  const playbackError = <PlaybackError line="buyer" speech={speech} />

  if (isFeatured) {
    return (
      <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$sm">
        {portrait}
        <Text variant="quote" align="center" style={{ maxWidth: 320 }}>
          {formatQuote(buyerLine)}
        </Text>
        <XStack paddingVertical="$sm" paddingLeft="$md">
          <Text variant="secondary">{buyer.publicName}</Text>
          {playButton}
        </XStack>
        {playbackError}
      </YStack>
    )
  }
  return (
    <>
      <XStack gap="$xs" alignItems="flex-end" marginLeft={-4}>
        {portrait}
        <YStack flex={1} paddingBottom="$xs">
          <SpeechBubble
            speaker="buyer"
            speakerName={buyer.publicName}
            text={buyerLine}
            maxWidth="100%"
            trailing={playButton}
          />
        </YStack>
      </XStack>
      {playbackError}
    </>
  )
}
