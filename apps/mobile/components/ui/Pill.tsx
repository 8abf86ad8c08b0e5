import type { LucideIcon } from 'lucide-react-native'

import { sizes, type Tone, tones } from '@/lib/theme/tokens'

import { Icon } from './Icon'
import { XStack } from './Stacks'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface PillProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
  iconColor?: string
  trailingIcon?: LucideIcon
  size?: 'regular' | 'small'
  /** Sets the label in the monospaced figure font. */
  isFigure?: boolean
  onPress?: () => void
  accessibilityLabel?: string
}

export function Pill({
  label,
  tone = 'neutral',
  icon,
  iconColor,
  trailingIcon,
  size = 'regular',
  isFigure = false,
  onPress,
  accessibilityLabel = label,
}: PillProps) {
  const { text, fill, border } = tones[tone]
  const isSmall = size === 'small'
  const iconSize = isSmall ? 13 : sizes.iconSmall
  const labelVariant = isSmall ? 'caption' : 'secondaryStrong'
  const pill = (
    <XStack
      flexShrink={1}
      maxWidth="100%"
      gap={isSmall ? 4 : 6}
      minHeight={isSmall ? 24 : 32}
      paddingHorizontal={isSmall ? 9 : 12}
      paddingVertical={2}
      borderRadius="$card"
      borderWidth={1}
      borderColor={border}
      backgroundColor={fill}
    >
      {icon ? <Icon icon={icon} size={iconSize} color={iconColor ?? text} /> : null}
      <Text variant={isFigure ? 'figureSmall' : labelVariant} color={text}>
        {label}
      </Text>
      {trailingIcon ? <Icon icon={trailingIcon} size={iconSize} tone="neutral" /> : null}
    </XStack>
  )
  if (!onPress) return pill
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={{ flexShrink: 1 }}>
      {pill}
    </Touchable>
  )
}

/** A wrapping row of short facts. */
export function ChipList({ labels, tone = 'neutral' }: { labels: readonly string[]; tone?: Tone }) {
  return (
    <XStack flexWrap="wrap" gap={6}>
      {labels.map((label) => (
        <Pill key={label} label={label} tone={tone} size="small" />
      ))}
    </XStack>
  )
}
