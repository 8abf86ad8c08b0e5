import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { colors, textRoles, type TextVariant, tones, type Tone } from '@/lib/theme/tokens'

/** Scaling stops at this size, so that large roles grow less than body text. */
const MAX_SCALED_FONT_SIZE = 44
const MAX_FONT_SCALE = 2

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: Tone
  /** A value from the theme's `colors`. Takes precedence over `tone`. */
  color?: string
  align?: 'left' | 'center' | 'right'
}

export function Text({ variant = 'body', tone, color, align, style, ...props }: TextProps) {
  const role = textRoles[variant]
  const textColor = color ?? (tone ? tones[tone].accent : role.color)
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / role.fontSize)}
      style={[role, { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  )
}

interface HeadlineProps {
  /** The words before the accent. A trailing newline puts the accent on its own line. */
  children: string
  accent?: string
  variant?: 'display' | 'headline' | 'subheadline'
  align?: TextProps['align']
}

export function Headline({ children, accent, variant = 'headline', align }: HeadlineProps) {
  const separator = children.endsWith('\n') || children === '' ? '' : ' '
  return (
    <Text variant={variant} align={align} role="heading">
      {children}
      {accent ? (
        <Text variant={variant} color={colors.positive}>
          {separator + accent}
        </Text>
      ) : null}
    </Text>
  )
}
