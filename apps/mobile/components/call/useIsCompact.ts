import { useWindowDimensions } from 'react-native'

const COMPACT_HEIGHT = 700

/** True on a short screen or with large text, where illustrations give way to words. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < COMPACT_HEIGHT
}
