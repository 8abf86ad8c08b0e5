import { useMemo } from 'react'

import { useAccountId } from '@/hooks/useAccountId'
import { CallRepository } from '@/lib/database/callRepository'
import { useServices } from '@/lib/services/ServicesContext'
import { useSessionStore } from '@/stores/sessionStore'

/** The prefix of every query that reads SQLite. Invalidate it after a write. */
export const LOCAL_CALLS_KEY = 'localCalls'

/** SQLite needs no connection and is its own persistence, and only this app writes to it. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 60_000,
  meta: { persist: false },
} as const

export function useCallRepository(): CallRepository {
  const { database } = useServices()
  const accountId = useAccountId()
  return useMemo(() => {
    const isSignedIn = () => useSessionStore.getState().session?.accountId === accountId
    return new CallRepository(database, accountId, isSignedIn)
  }, [database, accountId])
}
