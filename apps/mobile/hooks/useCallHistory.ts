import { useInfiniteQuery } from '@tanstack/react-query'

import { LOCAL_CALLS_KEY, LOCAL_QUERY_OPTIONS, useCallRepository } from '@/hooks/useCallRepository'
import { HISTORY_PAGE_SIZE, type PageBoundary } from '@/lib/database/callReads'

export function useCallHistory() {
  const repository = useCallRepository()
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_CALLS_KEY, 'history'],
    queryFn: ({ pageParam }) => repository.listCalls(pageParam),
    initialPageParam: null as PageBoundary | null,
    getNextPageParam: (page) => (page.length === HISTORY_PAGE_SIZE ? page.at(-1) : undefined),
  })
}
