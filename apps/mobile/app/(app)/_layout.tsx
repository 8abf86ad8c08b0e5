import { Stack } from 'expo-router'

import { AccountProvider } from '@/components/app/AccountProvider'
import { STACK_OPTIONS } from '@/components/app/stackOptions'
import { useCallSync } from '@/hooks/useCallSync'
import { useOnboardingStore } from '@/stores/onboardingStore'
import { useSessionStore } from '@/stores/sessionStore'

function SignedInStack() {
  useCallSync()
  const hasSeenMicrophoneIntro = useOnboardingStore((state) => state.hasSeenMicrophoneIntro)

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={hasSeenMicrophoneIntro}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasSeenMicrophoneIntro}>
        <Stack.Screen name="microphone" />
      </Stack.Protected>
      <Stack.Screen name="call" options={{ animation: 'fade' }} />
      <Stack.Screen name="calls/[callId]/result" options={{ gestureEnabled: false }} />
    </Stack>
  )
}

export default function SignedInLayout() {
  const accountId = useSessionStore((state) => state.session?.accountId)
  if (!accountId) return null

  return (
    <AccountProvider key={accountId} accountId={accountId}>
      <SignedInStack />
    </AccountProvider>
  )
}
