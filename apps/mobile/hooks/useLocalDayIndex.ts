import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { getLocalDayIndex } from '@/lib/format'

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener)
const getCurrentDayIndex = () => getLocalDayIndex(new Date())

/** Today's index. The caller renders again when the app comes to the front on a new day. */
export function useLocalDayIndex(): number {
  return useSyncExternalStore(subscribeToFocus, getCurrentDayIndex)
}
