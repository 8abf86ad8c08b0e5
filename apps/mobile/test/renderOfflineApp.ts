import type { EndedCall } from '@/lib/calls/types'
import { createDefaultRoutes } from '@/test/fixtures/routes'
import { createDatabaseWithCalls } from '@/test/memoryDatabase'
import { renderApp } from '@/test/renderApp'

/** A cold start without a connection, on a phone that synced `calls` earlier. */
export async function renderOfflineApp(url: string, calls: EndedCall[]) {
  const database = await createDatabaseWithCalls(calls)
  const routes = Object.fromEntries(
    Object.keys(createDefaultRoutes()).map((routeKey) => [routeKey, 'networkError' as const])
  )
  return renderApp(url, { isOnline: false, routes, services: { database } })
}
