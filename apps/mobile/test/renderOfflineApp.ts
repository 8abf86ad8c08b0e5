import type { EndedCall } from '@/lib/calls/types'
import { CallRepository } from '@/lib/database/callRepository'
import { ACCOUNT_ID } from '@/test/fixtures/account'
import { createDefaultRoutes } from '@/test/fixtures/routes'
import { createMemoryDatabase } from '@/test/memoryDatabase'
import { renderApp } from '@/test/renderApp'

/** A cold start without a connection, on a phone that synced `calls` earlier. */
export async function renderOfflineApp(url: string, calls: EndedCall[]) {
  const database = createMemoryDatabase()
  const repository = new CallRepository(database, ACCOUNT_ID, () => true)
  await repository.applyChanges({ calls, deletedCallIds: [], cursor: calls.length })
  const routes = Object.fromEntries(
    Object.keys(createDefaultRoutes()).map((routeKey) => [routeKey, 'networkError' as const])
  )
  return renderApp(url, { isOnline: false, routes, services: { database } })
}
