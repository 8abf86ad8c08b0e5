import type { LucideIcon } from 'lucide-react-native'

import { colors, radii, sizes, type Tone, tones } from '@/lib/theme/tokens'

import { YStack } from './Stacks'

interface IconProps {
  icon: LucideIcon
  size?: number
  tone?: Tone
  color?: string
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = sizes.icon, tone, color }: IconProps) {
  return (
    <YStack aria-hidden>
      <Glyph size={size} color={color ?? (tone ? tones[tone].accent : colors.text)} />
    </YStack>
  )
}

interface IconBadgeProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
  shape?: 'circle' | 'square'
  isSolid?: boolean
}

export function IconBadge({
  icon,
  tone = 'neutral',
  size = sizes.touchTarget,
  shape = 'circle',
  isSolid = false,
}: IconBadgeProps) {
  const { accent, fill, border } = tones[tone]
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={shape === 'circle' ? radii.round : radii.control}
      borderWidth={1}
      borderColor={isSolid ? accent : border}
      backgroundColor={isSolid ? accent : fill}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.46)}
        color={isSolid ? colors.textOnFill : accent}
      />
    </YStack>
  )
}
