import { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'

import { SCENE_SIZE, type SectorScene } from '@/components/sectors/sectorScenes'
import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { YStack } from '@/components/ui'
import { colors, type Tone, tones } from '@/lib/theme'

function Scene({ scene, tone }: { scene: SectorScene; tone: Tone }) {
  const { accent, text } = tones[tone]
  const viewBox = `0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax slice">
      <G strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={scene.background} fill="none" stroke={accent} strokeOpacity={0.35} />
        {scene.shapes.map((shape) => (
          <Path key={shape} d={shape} fill={colors.card} stroke={text} />
        ))}
        <Path d={scene.highlights} fill={accent} fillOpacity={0.8} />
      </G>
    </Svg>
  )
}

export function SectorBanner({ sectorId }: { sectorId: string }) {
  const gradientId = useId()
  const { icon: SectorIcon, tone, scene } = getSectorStyle(sectorId)
  return (
    <YStack aria-hidden height={SCENE_SIZE.height}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={tones[tone].glow} />
            <Stop offset={1} stopColor={colors.card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <YStack width="100%" height="100%" alignItems="center" justifyContent="center">
        {scene ? (
          <Scene scene={scene} tone={tone} />
        ) : (
          <SectorIcon size={64} strokeWidth={1.1} color={tones[tone].text} />
        )}
      </YStack>
    </YStack>
  )
}
