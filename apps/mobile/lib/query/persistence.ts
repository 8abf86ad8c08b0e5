import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { Query } from '@tanstack/react-query'
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client'

import { APP_VERSION } from '@/lib/appVersion'
import { useSessionStore } from '@/stores/sessionStore'

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000

function getCacheKey(accountId: string): string {
  return `query-cache:${accountId}`
}

/** A query whose refetch failed still has data worth showing after an offline start. */
function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false
}

/** Leaves errors out: an axios error serializes its request, bearer token included. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } })
}

export function createPersistOptions(
  accountId: string
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: MAX_CACHE_AGE_MS,
    // A new version may expect other response shapes.
    buster: APP_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: getCacheKey(accountId),
      serialize: serializeCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can arrive after sign-out has removed the cache.
        async setItem(key, value) {
          if (useSessionStore.getState().session?.accountId !== accountId) return
          await AsyncStorage.setItem(key, value)
        },
      },
    }),
  }
}

export function removePersistedQueries(accountId: string): Promise<void> {
  return AsyncStorage.removeItem(getCacheKey(accountId))
}
