import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { YStack } from '@/components/ui'
import { colors, tones } from '@/lib/theme'

const BANNER_HEIGHT = 104

export function SectorBanner({ sectorId }: { sectorId: string }) {
  const gradientId = useId()
  const { icon: SectorIcon, tone } = getSectorStyle(sectorId)
  return (
    <YStack aria-hidden height={BANNER_HEIGHT} alignItems="center" justifyContent="center">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={tones[tone].glow} />
            <Stop offset={1} stopColor={colors.card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <YStack>
        <SectorIcon size={64} strokeWidth={1.1} color={tones[tone].text} />
      </YStack>
    </YStack>
  )
}
