import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { useServices } from '@/lib/services/ServicesContext'

const PERMISSION_QUERY_KEY = ['microphonePermission']

/** The permission can be revoked in Settings, so it is read again on mount and on foreground. */
export function useMicrophonePermission() {
  const { audio } = useServices()
  const queryClient = useQueryClient()
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => audio.getPermission(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  })
  const request = useMutation({
    mutationFn: () => audio.requestPermission(),
    onSuccess: (newStatus) => queryClient.setQueryData(PERMISSION_QUERY_KEY, newStatus),
  })

  /** Reads the permission again, prompts if it can, and calls `onGranted` if it is granted. */
  function requestPermission(onGranted?: () => void): void {
    request.mutate(undefined, {
      onSuccess(newStatus) {
        if (newStatus === 'granted') onGranted?.()
      },
    })
  }

  return {
    isGranted: status === 'granted',
    isDenied: status === 'denied',
    isRequesting: request.isPending,
    requestPermission,
  }
}
