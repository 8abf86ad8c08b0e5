import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import {
  getCurrentUserOptions,
  updateCurrentUserMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen'

export function useCurrentUser() {
  return useQuery(getCurrentUserOptions())
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient()
  return useMutation({
    ...updateCurrentUserMutation(),
    onSuccess: (user) => queryClient.setQueryData(getCurrentUserOptions().queryKey, user),
  })
}
