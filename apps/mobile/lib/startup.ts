import { configureApiClient } from '@/lib/api/client'
import { sendPendingRevocations } from '@/lib/auth/revocations'
import { restoreSession } from '@/lib/auth/session'
import { connectQueryManagers } from '@/lib/query/managers'
import type { Services } from '@/lib/services/types'
import { useOnboardingStore } from '@/stores/onboardingStore'

/** Resolves once the first route can be chosen. */
export async function initializeApp(services: Services): Promise<void> {
  const { network, secureStorage, crashReporter } = services
  configureApiClient(services)
  connectQueryManagers(network)
  network.subscribe((isOnline) => {
    if (isOnline) sendPendingRevocations(secureStorage).catch(crashReporter.reportError)
  })
  await Promise.all([restoreSession(services), useOnboardingStore.persist.rehydrate()])
}
