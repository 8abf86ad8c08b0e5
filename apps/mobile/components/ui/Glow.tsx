import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'

import { type Tone, tones } from '@/lib/theme/tokens'

interface GlowProps {
  tone: Tone
  /** Distance of the center from the top of the parent, in points. */
  centerY?: number
}

const GLOW_RADIUS = 330

export function Glow({ tone, centerY = 150 }: GlowProps) {
  const gradientId = useId()
  const { glow } = tones[tone]
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx="50%"
            cy={centerY}
            r={GLOW_RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={glow} stopOpacity={0.5} />
            <Stop offset={0.55} stopColor={glow} stopOpacity={0.17} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
