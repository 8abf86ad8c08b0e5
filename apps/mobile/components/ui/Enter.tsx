import { type ReactNode, useEffect } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

import { motion } from '@/lib/theme/tokens'

interface EnterProps {
  /** Position among siblings that enter one after another. */
  index?: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Fades and raises its children once, on mount. */
export function Enter({ index = 0, style, children }: EnterProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0)
  useEffect(() => {
    const animation = withTiming(1, { duration: motion.enterDurationMs })
    progress.set(withDelay(index * motion.enterStaggerMs, animation))
  }, [index, progress])
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.enterOffset }],
  }))

  return <Animated.View style={[style, enterStyle]}>{children}</Animated.View>
}
