import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import type { PlanId } from '@/lib/billing/billing'
import { useServices } from '@/lib/services/ServicesContext'

const ENTITLEMENT_QUERY_KEY = ['entitlement']

type StoreAction = { type: 'buy'; planId: PlanId } | { type: 'restore' }

export function useEntitlement() {
  const { billing } = useServices()
  return useQuery({ queryKey: ENTITLEMENT_QUERY_KEY, queryFn: billing.getEntitlement })
}

export function usePlans() {
  const { billing } = useServices()
  // Only prices that the store reported in this run are shown.
  return useQuery({ queryKey: ['plans'], queryFn: billing.getPlans, meta: { persist: false } })
}

/** Buys or restores. The result is null when the store had nothing to report. */
export function useStoreAction() {
  const { billing } = useServices()
  const queryClient = useQueryClient()
  const invalidateProgress = useInvalidateProgress()

  return useMutation({
    mutationFn: (action: StoreAction) =>
      action.type === 'buy' ? billing.buy(action.planId) : billing.restore(),
    async onSuccess(entitlement) {
      if (!entitlement) return
      await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY })
      queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement)
      void invalidateProgress()
    },
  })
}
