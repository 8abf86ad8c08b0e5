import { Stack } from 'expo-router'

import { RootProviders } from '@/components/app/RootProviders'
import { STACK_OPTIONS } from '@/components/app/stackOptions'
import { useIsAppReady } from '@/hooks/useIsAppReady'
import { useSessionStore } from '@/stores/sessionStore'

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen'

export default function RootLayout() {
  const isReady = useIsAppReady()
  const isSignedIn = useSessionStore((state) => state.session !== null)
  if (!isReady) return null

  return (
    <RootProviders>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)/welcome" />
        </Stack.Protected>
      </Stack>
    </RootProviders>
  )
}
