import { type ReactNode, useEffect } from 'react'
import { type DimensionValue, View } from 'react-native'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { colors, radii, spacing } from '@/lib/theme/tokens'

const PULSE_DURATION_MS = 900

interface SkeletonProps {
  height: number
  width?: DimensionValue
  radius?: number
}

export function Skeleton({ height, width = '100%', radius = radii.card }: SkeletonProps) {
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.track }} />
}

interface SkeletonGroupProps {
  accessibilityLabel: string
  children: ReactNode
}

/** Pulses the skeletons inside it and announces them as one loading element. */
export function SkeletonGroup({ accessibilityLabel, children }: SkeletonGroupProps) {
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(0.7)
  useEffect(() => {
    if (isMotionReduced) return
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true))
    return () => cancelAnimation(opacity)
  }, [isMotionReduced, opacity])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[{ gap: spacing.gap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  )
}
