import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { LOCAL_CALLS_KEY, LOCAL_QUERY_OPTIONS, useCallRepository } from '@/hooks/useCallRepository'
import { useRequestSync } from '@/hooks/useCallSync'
import { getErrorStatus } from '@/lib/api/errors'
import { getCall } from '@/lib/api/generated/sdk.gen'
import { buildPartialCall, type PartialCallRecord } from '@/lib/calls/partialCall'
import { type EndedCall, isEndedCall } from '@/lib/calls/types'
import { useServices } from '@/lib/services/ServicesContext'

const LIVE_CALL_POLL_INTERVAL_MS = 1_000

type CallLookup = { status: 'ended'; call: EndedCall } | { status: 'live' | 'notFound' }

/** Reads a call from this phone, and fetches and stores it when it is not there yet. */
export function useCall(callId: string) {
  const repository = useCallRepository()
  const queryClient = useQueryClient()

  async function downloadCall(): Promise<CallLookup> {
    try {
      const { data: call } = await getCall({ path: { callId } })
      if (!isEndedCall(call)) return { status: 'live' }
      await repository.saveCall(call)
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] === LOCAL_CALLS_KEY && queryKey[1] !== 'call',
      })
      return { status: 'ended', call }
    } catch (error) {
      if (getErrorStatus(error) === 404) return { status: 'notFound' }
      throw error
    }
  }

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_CALLS_KEY, 'call', callId],
    refetchOnReconnect: true,
    refetchInterval: ({ state }) =>
      state.data?.status === 'live' ? LIVE_CALL_POLL_INTERVAL_MS : false,
    async queryFn(): Promise<CallLookup> {
      const call = await repository.getCall(callId)
      if (call) return { status: 'ended', call }
      const isDeleted = (await repository.listPendingDeletions()).includes(callId)
      return isDeleted ? { status: 'notFound' } : downloadCall()
    },
  })
}

/** Refreshes the screens after a local write, and starts a sync without waiting for it. */
function useRefreshAfterWrite(): () => Promise<void> {
  const queryClient = useQueryClient()
  const requestSync = useRequestSync()
  return () => {
    void requestSync()
    return queryClient.invalidateQueries({ queryKey: [LOCAL_CALLS_KEY] })
  }
}

/** `onDeleted` runs before the screens refresh, so that one showing the call can leave first. */
export function useDeleteCall(onDeleted: () => void) {
  const repository = useCallRepository()
  const { sharing } = useServices()
  const refreshAfterWrite = useRefreshAfterWrite()
  return useMutation({
    async mutationFn(callId: string) {
      // The last shared image may show this call.
      sharing.clearSharedImage()
      await repository.deleteCall(callId)
    },
    onSuccess() {
      onDeleted()
      return refreshAfterWrite()
    },
  })
}

/** Keeps the transcript of a call that lost its connection, until the server's copy replaces it. */
export function useSavePartialCall(): (record: PartialCallRecord) => Promise<void> {
  const repository = useCallRepository()
  return useMutation({
    mutationFn: (record: PartialCallRecord) => repository.savePartialCall(buildPartialCall(record)),
    onSuccess: useRefreshAfterWrite(),
  }).mutateAsync
}
