import type { LucideIcon } from 'lucide-react-native'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Check from 'lucide-react-native/icons/check'
import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { Card, CardHeader, Enter, Icon, Pill, Text, XStack, YStack } from '@/components/ui'
import type { DrillSpeech } from '@/hooks/useDrillSpeech'
import type { DrillAttempt, DrillGrade } from '@/lib/api/generated/types.gen'
import { formatQuote } from '@/lib/format'
import { spacing, type Tone } from '@/lib/theme'

import { PlaybackError, PlayLineButton } from './PlayLineButton'

const GRADE_STYLES: Record<DrillGrade, { label: string; tone: Tone }> = {
  strong: { label: 'Strong', tone: 'positive' },
  weak: { label: 'Almost', tone: 'caution' },
  irrelevant: { label: 'Off target', tone: 'negative' },
}

interface FeedbackPointProps {
  icon: LucideIcon
  tone: Tone
  /** Tells a screen reader what the icon shows. */
  label: string
  text: string
}

function FeedbackPoint({ icon, tone, label, text }: FeedbackPointProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <XStack gap={10} alignItems="flex-start">
        <YStack paddingTop={2}>
          <Icon icon={icon} size={18} tone={tone} />
        </YStack>
        <Text>{text}</Text>
      </XStack>
    </View>
  )
}

interface DrillFeedbackProps {
  attempt: DrillAttempt
  speech: DrillSpeech
  canPlay: boolean
}

export function DrillFeedback({ attempt, speech, canPlay }: DrillFeedbackProps) {
  const { grade, strength, improvement, modelLine } = attempt
  const gradeStyle = GRADE_STYLES[grade]
  // The microphone is closed by the time feedback is shown.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Feedback: ${gradeStyle.label}`)
  }, [gradeStyle])

  const playButton = (
    <View style={{ marginRight: -spacing.md }}>
      <PlayLineButton line="model" speech={speech} disabled={!canPlay} />
    </View>
  )

  return (
    <>
      <Enter>
        <Card gap={10}>
          <CardHeader label="Feedback" trailing={<Pill size="small" {...gradeStyle} />} />
          {strength ? (
            <FeedbackPoint icon={Check} tone="positive" label="What worked" text={strength} />
          ) : null}
          <FeedbackPoint icon={ArrowUpRight} tone="caution" label="To change" text={improvement} />
        </Card>
      </Enter>
      <Enter index={1}>
        <Card tone="buyer" isTinted gap="$sm">
          <CardHeader label="Model line" tone="buyer" trailing={playButton} />
          <Text variant="quote">{formatQuote(modelLine)}</Text>
          <PlaybackError line="model" speech={speech} />
        </Card>
      </Enter>
    </>
  )
}
