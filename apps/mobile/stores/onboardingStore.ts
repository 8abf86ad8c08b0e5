import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** Kept per phone, not per account, like the microphone permission itself. */
export const useOnboardingStore = create(
  persist(() => ({ hasSeenMicrophoneIntro: false }), {
    name: 'onboarding',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
)

export function completeMicrophoneIntro(): void {
  useOnboardingStore.setState({ hasSeenMicrophoneIntro: true })
}
