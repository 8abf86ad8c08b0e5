import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { motion, sizes } from '@/lib/theme/tokens'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const PRESSED_OPACITY = 0.8

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The base of every control: a 44-point target that shrinks and dims while pressed. */
export function Touchable({ accessibilityLabel, style, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - motion.pressScale) }],
  }))
  const animatePress = (target: number) => {
    pressProgress.set(withTiming(target, { duration: motion.pressDurationMs }))
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={accessibilityLabel}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
        style,
        pressStyle,
      ]}
      {...props}
    />
  )
}
