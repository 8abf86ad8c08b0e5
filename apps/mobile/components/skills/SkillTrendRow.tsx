import { View } from 'react-native'
import Svg, { Circle, Polyline } from 'react-native-svg'

import { Text, useContentWidth, XStack, YStack } from '@/components/ui'
import {
  computeTrendChange,
  formatAverage,
  getRatingTone,
  MAX_RATING,
  type SkillProgress,
} from '@/lib/calls/skills'
import { formatCount, formatSkill } from '@/lib/format'
import { tones } from '@/lib/theme'

const SPARKLINE_HEIGHT = 32
const SPARKLINE_WIDTH_RATIO = 0.26
const DOT_RADIUS = 3
/** The smallest range that fills the height, so that a drift of 0.1 does not look like a leap. */
const MIN_RATING_SPAN = 1

function Sparkline({ trend, color }: { trend: readonly number[]; color: string }) {
  const width = useContentWidth().cardWidth * SPARKLINE_WIDTH_RATIO
  const [lowest, highest] = [Math.min(...trend), Math.max(...trend)]
  const span = Math.max(highest - lowest, MIN_RATING_SPAN)
  const points = trend.map((average, index) => ({
    x: DOT_RADIUS + (index / (trend.length - 1)) * (width - 2 * DOT_RADIUS),
    y:
      SPARKLINE_HEIGHT / 2 -
      ((average - (lowest + highest) / 2) / span) * (SPARKLINE_HEIGHT - 2 * DOT_RADIUS),
  }))
  return (
    <Svg width={width} height={SPARKLINE_HEIGHT}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={points.at(-1)?.x} cy={points.at(-1)?.y} r={DOT_RADIUS} fill={color} />
    </Svg>
  )
}

function describeChange(change: number): string {
  if (change === 0) return 'Steady'
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change).toFixed(1)}`
}

export function SkillTrendRow({ skill, ratedCallCount, average, trend }: SkillProgress) {
  const change = computeTrendChange(trend)
  const name = formatSkill(skill)
  const callCountText =
    average === null ? 'No rated calls yet' : formatCount(ratedCallCount, 'rated call')
  const averageText =
    average === null ? 'Unrated' : `${formatAverage(average)} out of ${MAX_RATING}`
  const description = [
    name,
    averageText,
    callCountText,
    ...(change === null ? [] : [describeChange(change)]),
  ]

  return (
    <View
      accessible
      role="group"
      aria-label={description.join(', ')}
      testID={`skill-trend-${skill}`}
    >
      <XStack flexWrap="wrap" columnGap="$md" justifyContent="space-between">
        <YStack maxWidth="100%">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary">{callCountText}</Text>
        </YStack>
        <XStack gap="$sm" marginLeft="auto">
          {change === null ? null : (
            <Sparkline trend={trend} color={tones[getRatingTone(average)].accent} />
          )}
          <YStack alignItems="flex-end" minWidth={60}>
            {average === null ? (
              <Text variant="secondaryStrong" tone="neutral">
                Unrated
              </Text>
            ) : (
              <Text variant="figureMedium">{formatAverage(average)}</Text>
            )}
            {change === null ? null : (
              <Text variant="caption" tone={change > 0 ? 'positive' : 'neutral'}>
                {describeChange(change)}
              </Text>
            )}
          </YStack>
        </XStack>
      </XStack>
    </View>
  )
}
