import { useMutation, useQuery } from '@tanstack/react-query'

import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import {
  listSectorsOptions,
  selectSectorMutation,
  unlockSectorMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen'

export function useSectors() {
  return useQuery(listSectorsOptions())
}

export function useUnlockSector() {
  const invalidateProgress = useInvalidateProgress()
  return useMutation({
    ...unlockSectorMutation(),
    onSuccess: invalidateProgress,
    // The cached balance may be wrong, or the unlock may have succeeded with its response lost.
    onError: () => void invalidateProgress(),
  })
}

export function useSelectSector() {
  return useMutation({ ...selectSectorMutation(), onSuccess: useInvalidateProgress() })
}
