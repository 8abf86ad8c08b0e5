import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network'
import { AppState } from 'react-native'

import type { NetworkMonitor } from '@/lib/services/types'

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let eventCount = 0
    let wasOnline: boolean | undefined

    // Android reports a transport that expo-network does not know, such as USB, as not connected.
    // It counts as online, so that the request is tried and reports its own result.
    function reportState({ type }: NetworkState): void {
      const isOnline = type !== NetworkStateType.NONE
      if (isOnline !== wasOnline) listener(isOnline)
      wasOnline = isOnline
    }

    async function readState(): Promise<void> {
      const initialEventCount = eventCount
      const state = await getNetworkStateAsync().catch(() => ({}))
      if (eventCount === initialEventCount) reportState(state)
    }

    const networkSubscription = addNetworkStateListener((state) => {
      eventCount += 1
      reportState(state)
    })
    // Android reports no network to an app that it blocks in the background, and expo-network has
    // no event for the end of the block.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void readState()
    })
    void readState()

    return () => {
      networkSubscription.remove()
      appStateSubscription.remove()
    }
  },
}
