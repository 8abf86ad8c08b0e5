import { useQuery } from '@tanstack/react-query'

import { LOCAL_CALLS_KEY, LOCAL_QUERY_OPTIONS, useCallRepository } from '@/hooks/useCallRepository'

export function useCallStatistics() {
  const repository = useCallRepository()
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_CALLS_KEY, 'statistics'],
    queryFn: () => repository.getStatistics(),
  })
}

export function useSkillProgress() {
  const repository = useCallRepository()
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_CALLS_KEY, 'skills'],
    queryFn: () => repository.getSkillProgress(),
  })
}

/** Whether this phone has ever synced: until then, an empty table does not mean "no calls". */
export function useHasSynced() {
  const repository = useCallRepository()
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [LOCAL_CALLS_KEY, 'hasSynced'],
    queryFn: async () => (await repository.getSyncCursor()) !== null,
  })
}
