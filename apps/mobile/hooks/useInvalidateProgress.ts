import { useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'

import { DAILY_PATH_QUERY_KEY } from '@/hooks/useDailyPath'
import {
  getCurrentUserQueryKey,
  listSectorsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen'

/** Returns a function that refetches the path, the balance and the sectors. */
export function useInvalidateProgress(): () => Promise<void> {
  const queryClient = useQueryClient()
  return useCallback(async () => {
    const queryKeys = [DAILY_PATH_QUERY_KEY, getCurrentUserQueryKey(), listSectorsQueryKey()]
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })))
  }, [queryClient])
}
