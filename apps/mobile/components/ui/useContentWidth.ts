import { useWindowDimensions } from 'react-native'

import { spacing } from '@/lib/theme/tokens'

/** Widths inside a screen's gutters and inside a card, known before the first layout pass. */
export function useContentWidth(): { screenWidth: number; cardWidth: number } {
  const screenWidth = useWindowDimensions().width - 2 * spacing.gutter
  return { screenWidth, cardWidth: screenWidth - 2 * (spacing.card + 1) }
}
