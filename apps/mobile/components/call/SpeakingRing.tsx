import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { colors, radii, type Tone, tones } from '@/lib/theme'

import { useSpeechPulse } from './useSpeechPulse'

/** The space around the content that the rings take, as a share of its size. */
const MARGIN_RATIO = 0.17

interface SpeakingRingProps {
  /** The diameter of `children`. */
  size: number
  isActive: boolean
  tone?: Tone
  children: ReactNode
}

export function SpeakingRing({ size, isActive, tone = 'buyer', children }: SpeakingRingProps) {
  const pulse = useSpeechPulse(isActive)
  const innerStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.84 + 0.03 * pulse.get() }] }))
  const outerStyle = useAnimatedStyle(() => ({
    opacity: pulse.get(),
    transform: [{ scale: 0.88 + 0.12 * pulse.get() }],
  }))
  const { accent, border } = tones[tone]

  return (
    <View style={{ padding: size * MARGIN_RATIO }}>
      <Animated.View style={[styles.ring, { borderColor: border }, outerStyle]} />
      <Animated.View
        style={[styles.ring, { borderColor: isActive ? accent : colors.border }, innerStyle]}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderRadius: radii.round, borderWidth: 2 },
})
