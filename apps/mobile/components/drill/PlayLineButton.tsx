import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'

import { IconButton, Text } from '@/components/ui'
import type { DrillLine, DrillSpeech } from '@/hooks/useDrillSpeech'
import { colors, spacing } from '@/lib/theme'

const LINE_NAMES: Record<DrillLine, string> = { buyer: 'the buyer’s line', model: 'the model line' }

interface LineProps {
  line: DrillLine
  speech: DrillSpeech
}

export function PlayLineButton({ line, speech, disabled }: LineProps & { disabled: boolean }) {
  const isPlaying = speech.playingLine === line
  return (
    <IconButton
      icon={isPlaying ? CircleStop : Volume2}
      accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${LINE_NAMES[line]}`}
      variant="ghost"
      iconColor={disabled && !isPlaying ? colors.textSecondary : colors.buyer}
      disabled={disabled && !isPlaying}
      style={{ marginVertical: -spacing.md }}
      onPress={() => (isPlaying ? speech.stopLine() : void speech.playLine(line))}
    />
  )
}

export function PlaybackError({ line, speech }: LineProps) {
  if (speech.failedLine !== line) return null
  return (
    <Text variant="secondary">We couldn’t play {LINE_NAMES[line]}. Tap the speaker to retry.</Text>
  )
}
