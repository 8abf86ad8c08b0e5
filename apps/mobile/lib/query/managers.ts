import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import type { NetworkMonitor } from '@/lib/services/types'

/** Makes react-query refetch when the connection returns and when the app comes to the front. */
export function connectQueryManagers(network: NetworkMonitor): void {
  onlineManager.setEventListener(network.subscribe)
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active')
    })
    return () => subscription.remove()
  })
}
