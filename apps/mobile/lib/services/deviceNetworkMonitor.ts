import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

import type { NetworkMonitor } from '@/lib/services/types'

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let hasReceivedEvent = false
    // An unknown state counts as online, so that the request is tried and reports its own result.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false)

    const subscription = addNetworkStateListener((state) => {
      hasReceivedEvent = true
      reportState(state)
    })
    getNetworkStateAsync().then(
      (state) => {
        if (!hasReceivedEvent) reportState(state)
      },
      () => reportState({})
    )
    return () => subscription.remove()
  },
}
