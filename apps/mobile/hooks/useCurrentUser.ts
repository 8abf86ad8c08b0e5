import { useQuery } from '@tanstack/react-query'

import { getCurrentUserOptions } from '@/lib/api/generated/@tanstack/react-query.gen'

export function useCurrentUser() {
  return useQuery(getCurrentUserOptions())
}
