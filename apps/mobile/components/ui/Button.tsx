import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { colors, radii, sizes, spacing, tones } from '@/lib/theme/tokens'

import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const BUTTON_COLORS = {
  primary: { fill: colors.positive, border: colors.positive, text: colors.textOnFill },
  secondary: { fill: colors.control, border: colors.border, text: colors.text },
  light: { fill: colors.text, border: colors.text, text: colors.page },
  danger: { fill: colors.destructive, border: colors.destructive, text: colors.text },
  dangerOutline: {
    fill: tones.negative.fill,
    border: tones.negative.border,
    text: colors.negative,
  },
  ghost: { fill: colors.transparent, border: colors.transparent, text: colors.textBody },
}
const DISABLED_COLORS = {
  fill: colors.control,
  border: colors.transparent,
  text: colors.textSecondary,
}

export type ButtonVariant = keyof typeof BUTTON_COLORS

function getButtonColors(variant: ButtonVariant, disabled: boolean) {
  if (!disabled) return BUTTON_COLORS[variant]
  return variant === 'ghost' ? { ...DISABLED_COLORS, fill: colors.transparent } : DISABLED_COLORS
}

interface BaseButtonProps extends Pick<TouchableProps, 'style' | 'testID' | 'accessibilityHint'> {
  onPress: () => void
  variant?: ButtonVariant
  isLoading?: boolean
  disabled?: boolean
}

export interface ButtonProps extends BaseButtonProps {
  /** The visible text, and the accessible name unless `accessibilityLabel` replaces it. */
  label: string
  accessibilityLabel?: string
  icon?: LucideIcon
  size?: 'regular' | 'compact'
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const { fill, border, text } = getButtonColors(variant, disabled)
  const minHeight = size === 'regular' ? sizes.button : sizes.touchTarget
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { minHeight, backgroundColor: fill, borderColor: border }, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={text} /> : null}
      {icon && !isLoading ? <Icon icon={icon} size={18} color={text} /> : null}
      <Text variant={size === 'regular' ? 'button' : 'bodyStrong'} color={text} align="center">
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends BaseButtonProps {
  icon: LucideIcon
  accessibilityLabel: string
  size?: number
  shape?: 'circle' | 'square'
  iconColor?: string
}

export function IconButton({
  icon,
  variant = 'secondary',
  size = sizes.touchTarget,
  shape = 'square',
  iconColor,
  isLoading = false,
  disabled = false,
  style,
  ...props
}: IconButtonProps) {
  const { fill, border, text } = getButtonColors(variant, disabled)
  const borderRadius = shape === 'circle' ? radii.round : radii.control
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.iconButton,
        { width: size, height: size, borderRadius, backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon icon={icon} size={Math.max(sizes.icon, size * 0.4)} color={iconColor ?? text} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  iconButton: { alignItems: 'center', borderWidth: 1 },
})
