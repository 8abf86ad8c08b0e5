import { configureApiClient } from '@/lib/api/client'
import { restoreSession } from '@/lib/auth/session'
import { connectQueryManagers } from '@/lib/query/managers'
import type { Services } from '@/lib/services/types'
import { useOnboardingStore } from '@/stores/onboardingStore'

/** Resolves once the first route can be chosen. */
export async function initializeApp(services: Services): Promise<void> {
  configureApiClient(services)
  connectQueryManagers(services.network)
  await Promise.all([restoreSession(services), useOnboardingStore.persist.rehydrate()])
}
