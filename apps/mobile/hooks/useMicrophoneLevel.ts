import { useState } from 'react'
import { useSharedValue, withTiming } from 'react-native-reanimated'

/** The duration of one audio frame, so that the meter moves without steps. */
const SMOOTHING_DURATION_MS = 100

/** A level from 0 to 1. Setting it animates on the UI thread and renders no component. */
export function useMicrophoneLevel() {
  const level = useSharedValue(0)
  const [setLevel] = useState(
    () => (value: number) => level.set(withTiming(value, { duration: SMOOTHING_DURATION_MS }))
  )
  return { level, setLevel }
}
