import { createTamagui, createTokens } from '@tamagui/core'

import { colors, radii, sizes, spacing } from '@/lib/theme/tokens'

// A theme value shadows a space or radius token of the same name, in every style property.
const { card, control, ...otherColors } = colors
const darkTheme = { ...otherColors, cardFill: card, controlFill: control }

// Only @tamagui/core is used: Metro does not tree-shake, so the `tamagui` root import would put
// its whole component suite in the bundle.
export const tamaguiConfig = createTamagui({
  tokens: createTokens({
    space: { ...spacing, true: spacing.gap },
    size: { ...sizes, true: sizes.touchTarget },
    radius: { ...radii, true: radii.card },
    zIndex: { true: 0 },
  }),
  themes: { dark: darkTheme },
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
})

type AppConfig = typeof tamaguiConfig

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends AppConfig {}
}
