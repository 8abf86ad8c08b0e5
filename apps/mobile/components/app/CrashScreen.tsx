import type { ErrorBoundaryProps } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import Unplug from 'lucide-react-native/icons/unplug'
import { useEffect } from 'react'

import { RootProviders } from '@/components/app/RootProviders'
import { Screen, StateMessage } from '@/components/ui'
import { useServices } from '@/lib/services/ServicesContext'

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices()
  useEffect(() => {
    hideSplashScreen()
    crashReporter.reportError(error)
  }, [crashReporter, error])

  return (
    <RootProviders>
      <Screen glow="negative" glowCenterY={300}>
        <StateMessage
          icon={Unplug}
          tone="negative"
          title="That one’s on us."
          message="Full Ask hit a problem. Your calls and commission are safe."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </RootProviders>
  )
}
