import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { ServicesContext } from '@/lib/services/ServicesContext'
import type { Services } from '@/lib/services/types'

// RootLayout hides the splash screen once the fonts and the session are loaded.
void preventAutoHideAsync()

const routeContext = require.context('../../app')

/** The root component of both entry points. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  )
}
