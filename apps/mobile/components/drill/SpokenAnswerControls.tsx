import Check from 'lucide-react-native/icons/check'
import Keyboard from 'lucide-react-native/icons/keyboard'
import Mic from 'lucide-react-native/icons/mic'
import X from 'lucide-react-native/icons/x'
import { useKeepAwake } from 'expo-keep-awake'

import { LevelMeter } from '@/components/call/LevelMeter'
import { Button, IconButton, Text, XStack } from '@/components/ui'
import type { DrillAnswer } from '@/hooks/useDrillAnswer'
import { sizes } from '@/lib/theme'

const PHASE_LABELS = {
  connecting: 'One moment…',
  listening: 'Listening. Pause to finish.',
  grading: 'Checking your answer…',
}

interface ListeningControlsProps {
  answer: DrillAnswer
  phase: keyof typeof PHASE_LABELS
}

export function ListeningControls({ answer, phase }: ListeningControlsProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const isListening = phase === 'listening'
  return (
    <>
      <XStack gap={10} justifyContent="center" minHeight={sizes.touchTarget}>
        {isListening ? <LevelMeter level={answer.level} tone="positive" /> : null}
        <Text variant="secondaryStrong" tone={isListening ? 'positive' : 'neutral'}>
          {PHASE_LABELS[phase]}
        </Text>
      </XStack>
      <XStack gap="$md">
        <IconButton
          icon={X}
          accessibilityLabel="Cancel answer"
          size={sizes.button}
          onPress={answer.resetAnswer}
        />
        <Button
          label="Done"
          icon={Check}
          variant="light"
          isLoading={!isListening}
          style={{ flex: 1 }}
          onPress={answer.finishSpeaking}
        />
      </XStack>
    </>
  )
}

interface StartAnswerControlsProps {
  disabled: boolean
  onSpeak: () => void
  onType: () => void
}

export function StartAnswerControls({ disabled, onSpeak, onType }: StartAnswerControlsProps) {
  return (
    <XStack gap="$md">
      <IconButton
        icon={Keyboard}
        accessibilityLabel="Type instead"
        size={sizes.button}
        onPress={onType}
      />
      <Button
        label="Answer aloud"
        icon={Mic}
        disabled={disabled}
        style={{ flex: 1 }}
        onPress={onSpeak}
      />
    </XStack>
  )
}
