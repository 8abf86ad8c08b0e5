import Svg, { Path } from 'react-native-svg'

import { Text, XStack } from '@/components/ui'
import { colors } from '@/lib/theme'

/** The same waveform as assets/logo.svg. */
const WAVEFORM_PATH = 'M3 11v2M7.5 8v8M12 10v4M16.5 6v12M21 2v20'

export function BrandMark() {
  return (
    <XStack gap={10}>
      <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
        <Path d={WAVEFORM_PATH} stroke={colors.positive} strokeWidth={2.6} strokeLinecap="round" />
      </Svg>
      <Text variant="title">Full Ask</Text>
    </XStack>
  )
}
