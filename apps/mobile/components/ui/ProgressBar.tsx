import { View } from 'react-native'

import { type Tone, tones } from '@/lib/theme/tokens'

import { XStack, YStack } from './Stacks'

const BAR_HEIGHT = 6

interface ProgressBarProps {
  /** From 0 to 1. Values outside the range are clamped. */
  progress: number
  accessibilityLabel: string
  tone?: Tone
  /** Draws this many separate segments in place of one continuous bar. */
  segmentCount?: number
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'positive',
  segmentCount = 1,
}: ProgressBarProps) {
  const getFillPercent = (segmentIndex: number) =>
    Math.min(1, Math.max(0, progress * segmentCount - segmentIndex)) * 100

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, Math.max(0, progress)) * 100)}
    >
      <XStack gap={segmentCount > 3 ? 3 : 8}>
        {Array.from({ length: segmentCount }, (_, segmentIndex) => (
          <YStack key={segmentIndex} flex={1} borderRadius="$round" backgroundColor="$track">
            <View
              style={{
                width: `${getFillPercent(segmentIndex)}%`,
                height: BAR_HEIGHT,
                borderRadius: BAR_HEIGHT / 2,
                backgroundColor: tones[tone].accent,
              }}
            />
          </YStack>
        ))}
      </XStack>
    </View>
  )
}
