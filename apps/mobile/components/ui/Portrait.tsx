import { createAvatar } from '@dicebear/core'
import * as openPeeps from '@dicebear/open-peeps'
import { memo } from 'react'
import { View } from 'react-native'
import { type JsxAST, parse, SvgAst } from 'react-native-svg'

import { hairColors, type Tone, tones } from '@/lib/theme/tokens'

type OptionValue<Name extends keyof openPeeps.Options> = Extract<
  openPeeps.Options[Name],
  unknown[]
>[number]

// Open Peeps draws `smile` with open eyes and a slight smile, and `calm` as the happier face.
const FACE_BY_MOOD = {
  neutral: 'smile',
  pleased: 'calm',
  concerned: 'concerned',
  skeptical: 'suspicious',
  annoyed: 'serious',
  angry: 'veryAngry',
} satisfies Record<string, OptionValue<'face'>>

export type PortraitMood = keyof typeof FACE_BY_MOOD

/** Open Peeps option names, and colors as six hex digits without `#`. */
export interface PortraitFeatures {
  head: string
  facialHair?: string | null
  accessories?: string | null
  skinColor: string
  clothingColor: string
  backgroundColor: string
}

// Bounded by the number of personas times the number of moods.
const drawingCache = new Map<string, JsxAST | null>()

function getDrawing(features: PortraitFeatures, mood: PortraitMood): JsxAST | null {
  const { head, facialHair, accessories, skinColor, clothingColor } = features
  const cacheKey = [head, facialHair, accessories, skinColor, clothingColor, mood].join()
  const cachedDrawing = drawingCache.get(cacheKey)
  if (cachedDrawing !== undefined) return cachedDrawing

  const svg = createAvatar(openPeeps, {
    face: [FACE_BY_MOOD[mood]],
    head: [head as OptionValue<'head'>],
    facialHair: facialHair ? [facialHair as OptionValue<'facialHair'>] : [],
    facialHairProbability: 100,
    accessories: accessories ? [accessories as OptionValue<'accessories'>] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
    skinColor: [skinColor],
    clothingColor: [clothingColor],
    headContrastColor: [head.startsWith('gray') ? hairColors.gray : hairColors.brown],
    // A mask renders offscreen on phones; the round container clips instead.
    clip: false,
  }).toString()
  const drawing = parse(svg.replace(/<metadata.*<\/metadata>/s, ''))
  drawingCache.set(cacheKey, drawing)
  return drawing
}

interface PortraitProps {
  portrait: PortraitFeatures
  size: number
  mood?: PortraitMood
  /** Replaces the persona's own background color. */
  tone?: Tone
  /** Without it the portrait is decorative and hidden from screen readers. */
  accessibilityLabel?: string
}

export const Portrait = memo(function Portrait({
  portrait,
  size,
  mood = 'neutral',
  tone,
  accessibilityLabel,
}: PortraitProps) {
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', 'aria-label': accessibilityLabel } as const)
    : { 'aria-hidden': true }
  return (
    <View
      {...accessibilityProps}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: tone ? tones[tone].text : `#${portrait.backgroundColor}`,
      }}
    >
      <SvgAst ast={getDrawing(portrait, mood)} override={{ width: size, height: size }} />
    </View>
  )
})
