import { StyleSheet, View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { type Tone, tones } from '@/lib/theme'

const BAR_WEIGHTS = [0.45, 0.8, 1, 0.65, 0.9, 0.4]
const BAR_HEIGHT = 20
const MIN_BAR_SCALE = 0.2

interface LevelMeterProps {
  /** From 0 to 1. */
  level: SharedValue<number>
  tone: Tone
}

function Bar({ level, tone, weight }: LevelMeterProps & { weight: number }) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: MIN_BAR_SCALE + (1 - MIN_BAR_SCALE) * weight * level.get() }],
  }))
  return <Animated.View style={[styles.bar, { backgroundColor: tones[tone].accent }, scaleStyle]} />
}

export function LevelMeter(props: LevelMeterProps) {
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_WEIGHTS.map((weight) => (
        <Bar key={weight} weight={weight} {...props} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  bar: { width: 3, height: BAR_HEIGHT, borderRadius: 2 },
})
