import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { colors } from '@/lib/theme/tokens'

const PARTICLE_COUNT = 28
const DURATION_MS = 1400
const FALL_DISTANCE = 36
const PARTICLE_COLORS = [colors.positive, colors.buyer, colors.caution, colors.text]
/** Consecutive multiples of the golden angle spread evenly without forming spokes. */
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5))

interface ParticleProps {
  index: number
  radius: number
  progress: SharedValue<number>
}

function Particle({ index, radius, progress }: ParticleProps) {
  const angle = index * GOLDEN_ANGLE_RAD
  // Distances that grew with `index` would line the particles up in spiral arms.
  const distance = radius * (0.4 + 0.6 * Math.abs(Math.sin(index ** 2)))
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      {
        translateY:
          Math.sin(angle) * distance * progress.get() + FALL_DISTANCE * progress.get() ** 4,
      },
      { rotate: `${angle + progress.get() * 5}rad` },
    ],
  }))
  const backgroundColor = PARTICLE_COLORS[index % PARTICLE_COLORS.length]
  return <Animated.View style={[styles.particle, { backgroundColor }, flightStyle]} />
}

/** Confetti that plays once, on mount, from the center of its parent. */
export function RewardBurst({ radius = 150 }: { radius?: number }) {
  const isMotionReduced = useReducedMotion()
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }))
  }, [progress])

  if (isMotionReduced) return null
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} radius={radius} progress={progress} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
})
