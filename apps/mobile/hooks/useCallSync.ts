import { useQuery, useQueryClient } from '@tanstack/react-query'

import { LOCAL_CALLS_KEY, useCallRepository } from '@/hooks/useCallRepository'
import { syncCalls } from '@/lib/database/callSync'

const CALL_SYNC_KEY = 'callSync'
const UNFINISHED_SYNC_INTERVAL_MS = 20_000

/** Syncs on mount, on reconnection and on return to the foreground. All callers share one run. */
export function useCallSync() {
  const repository = useCallRepository()
  const queryClient = useQueryClient()

  return useQuery({
    queryKey: [CALL_SYNC_KEY],
    meta: { persist: false },
    refetchOnReconnect: 'always',
    async queryFn({ signal }) {
      const onChange = () => void queryClient.invalidateQueries({ queryKey: [LOCAL_CALLS_KEY] })
      await syncCalls(repository, { signal, onChange })
      return { hasPartialCall: await repository.hasPartialCall() }
    },
    // The server closes a dropped call only after its own timeout, so one sync may be too early.
    refetchInterval: ({ state }) =>
      state.status === 'error' || state.data?.hasPartialCall ? UNFINISHED_SYNC_INTERVAL_MS : false,
  })
}

/** Returns a function that starts a sync now. Offline, the sync waits and the promise does not. */
export function useRequestSync(): () => Promise<void> {
  const queryClient = useQueryClient()
  return async () => {
    // Invalidation alone would join the first sync of a launch, which has already sent its deletions.
    await queryClient.cancelQueries({ queryKey: [CALL_SYNC_KEY] })
    await queryClient.invalidateQueries({ queryKey: [CALL_SYNC_KEY] })
  }
}
