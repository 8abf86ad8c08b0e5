import type { FontName } from './fonts'

export const colors = {
  page: '#030712',
  card: '#0f172a',
  cardPressed: '#1e293b',
  tabBar: '#080e1e',
  border: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.06)',
  control: 'rgba(255, 255, 255, 0.05)',
  track: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(3, 7, 18, 0.78)',
  transparent: 'transparent',

  text: '#f8fafc',
  textBody: '#cbd5e1',
  textSecondary: '#94a3b8',
  textOnFill: '#022c22',

  positive: '#34d399',
  buyer: '#c4b5fd',
  caution: '#fbbf24',
  negative: '#f87171',
  destructive: '#dc2626',

  positiveGlow: '#065f46',
  buyerGlow: '#4c1d95',
  cautionGlow: '#78350f',
  negativeGlow: '#7f1d1d',
  neutralGlow: '#334155',

  buyerBubble: '#151b2c',
  userBubble: '#04231f',
} as const

/** `accent` is for icons and figures; `text` is for text on the tone's own `fill`. */
export const tones = {
  neutral: {
    accent: colors.textSecondary,
    text: colors.text,
    fill: colors.control,
    border: colors.border,
    glow: colors.neutralGlow,
  },
  positive: {
    accent: colors.positive,
    text: '#a7f3d0',
    fill: 'rgba(52, 211, 153, 0.12)',
    border: 'rgba(52, 211, 153, 0.3)',
    glow: colors.positiveGlow,
  },
  buyer: {
    accent: colors.buyer,
    text: '#ddd6fe',
    fill: 'rgba(139, 92, 246, 0.14)',
    border: 'rgba(167, 139, 250, 0.32)',
    glow: colors.buyerGlow,
  },
  caution: {
    accent: colors.caution,
    text: '#fde68a',
    fill: 'rgba(251, 191, 36, 0.12)',
    border: 'rgba(251, 191, 36, 0.3)',
    glow: colors.cautionGlow,
  },
  negative: {
    accent: colors.negative,
    text: '#fecaca',
    fill: 'rgba(248, 113, 113, 0.12)',
    border: 'rgba(248, 113, 113, 0.3)',
    glow: colors.negativeGlow,
  },
} as const

export type Tone = keyof typeof tones

/** For the portraits whose hair is not drawn in black, in the format of Open Peeps options. */
export const hairColors = { gray: 'e8e1e1', brown: '724133' } as const

export const spacing = { xs: 4, sm: 8, md: 12, gap: 14, card: 16, gutter: 20, xl: 28 } as const

export const radii = { small: 6, control: 14, card: 16, sheet: 24, round: 999 } as const

export const sizes = { touchTarget: 44, button: 54, icon: 20, iconSmall: 16 } as const

export const motion = {
  enterDurationMs: 250,
  enterStaggerMs: 60,
  enterOffset: 12,
  pressDurationMs: 90,
  pressScale: 0.98,
  countUpDurationMs: 600,
} as const

interface TextRole {
  fontFamily: FontName
  fontSize: number
  lineHeight: number
  color: string
  letterSpacing?: number
  textTransform?: 'uppercase'
}

function defineTextRole(
  fontFamily: FontName,
  fontSize: number,
  lineHeight: number,
  overrides?: Partial<TextRole>
): TextRole {
  return { fontFamily, fontSize, lineHeight, color: colors.text, ...overrides }
}

/** Each role names one font file, so that no platform synthesizes a weight. */
export const textRoles = {
  display: defineTextRole('Outfit_300Light', 40, 44, { letterSpacing: -1 }),
  headline: defineTextRole('Outfit_300Light', 32, 36, { letterSpacing: -0.8 }),
  subheadline: defineTextRole('Outfit_300Light', 27, 32, { letterSpacing: -0.6 }),
  title: defineTextRole('Outfit_500Medium', 18, 24),
  quote: defineTextRole('Outfit_400Regular', 18, 24),
  body: defineTextRole('Manrope_400Regular', 15, 22, { color: colors.textBody }),
  bodyStrong: defineTextRole('Manrope_600SemiBold', 15, 22),
  secondary: defineTextRole('Manrope_400Regular', 13, 19, { color: colors.textSecondary }),
  secondaryStrong: defineTextRole('Manrope_600SemiBold', 13, 19),
  caption: defineTextRole('Manrope_600SemiBold', 12, 16, { color: colors.textBody }),
  label: defineTextRole('Manrope_600SemiBold', 11, 16, {
    color: colors.textSecondary,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  }),
  button: defineTextRole('Manrope_700Bold', 16, 22),
  figureSmall: defineTextRole('JetBrainsMono_500Medium', 12, 16),
  figure: defineTextRole('JetBrainsMono_500Medium', 15, 22),
  figureMedium: defineTextRole('JetBrainsMono_500Medium', 22, 28, { letterSpacing: -0.4 }),
  figureLarge: defineTextRole('JetBrainsMono_500Medium', 32, 40, { letterSpacing: -0.8 }),
} as const

export type TextVariant = keyof typeof textRoles
