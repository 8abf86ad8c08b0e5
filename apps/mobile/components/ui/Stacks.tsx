import { styled, View } from '@tamagui/core'

export const YStack = styled(View, { flexDirection: 'column' })

export const XStack = styled(View, { flexDirection: 'row', alignItems: 'center' })

/** Two ends of a row. The second moves to its own line when large text leaves it no room. */
export const SplitRow = styled(XStack, {
  justifyContent: 'space-between',
  flexWrap: 'wrap',
  columnGap: '$md',
  rowGap: '$xs',
})

export const Divider = styled(View, { height: 1, backgroundColor: '$divider' })
