import { useId } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { colors } from '@/lib/theme'

/** The part above the transcript, which blends the fade into the screen's glow. */
const LEAD_IN_HEIGHT = 56
const FADE_HEIGHT = 38
const HEIGHT = LEAD_IN_HEIGHT + FADE_HEIGHT

/** Fades old turns out at the top edge of its parent. */
export function TranscriptFade() {
  const gradientId = useId()
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={LEAD_IN_HEIGHT / HEIGHT} stopColor={colors.page} />
            <Stop offset={0.7} stopColor={colors.page} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -LEAD_IN_HEIGHT, left: 0, right: 0, pointerEvents: 'none' },
})
