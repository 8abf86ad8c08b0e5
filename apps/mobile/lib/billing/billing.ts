import { getEntitlement, submitPurchase } from '@/lib/api/generated/sdk.gen'
import type { Entitlement } from '@/lib/api/generated/types.gen'
import { UserFacingError } from '@/lib/errors'

/** Long enough to confirm a payment in the store's own sheet. */
export const STORE_TIMEOUT_MS = 60_000

export type PlanId = 'weekly' | 'yearly'

export interface Plan {
  id: PlanId
  /** In the major unit of `currencyCode`, as the store reports it. */
  price: number
  currencyCode: string
}

/** The adapter to write for the App Store or Google Play. The server verifies each proof. */
export interface Store {
  getPlans: () => Promise<Plan[]>
  /** Resolves to the proof of purchase, or null when the user cancels. */
  purchase: (planId: PlanId) => Promise<string | null>
  /** Resolves to the proof of the store account's latest purchase, or null without one. */
  getLatestProof: () => Promise<string | null>
}

export interface Billing {
  isStoreConnected: boolean
  getPlans: () => Promise<Plan[]>
  /** Resolves to null when the user cancels. */
  buy: (planId: PlanId) => Promise<Entitlement | null>
  /** Resolves to null when the store has no purchase. */
  restore: () => Promise<Entitlement | null>
  getEntitlement: () => Promise<Entitlement>
}

export function hasMembership({ status }: Entitlement): boolean {
  return status === 'active' || status === 'grace'
}

function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const message = 'The store is taking too long. If you were charged, tap Restore.'
    const timer = setTimeout(() => reject(new UserFacingError(message)), STORE_TIMEOUT_MS)
    void request.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}

async function redeemProof(request: Promise<string | null>): Promise<Entitlement | null> {
  const proof = await applyStoreTimeout(request)
  return proof === null ? null : (await submitPurchase({ body: { proof } })).data
}

export function createBilling(store: Store | null): Billing {
  function getStore(): Store {
    if (!store) throw new UserFacingError('Membership isn’t available in this version.')
    return store
  }

  return {
    isStoreConnected: store !== null,
    getPlans: async () => (store ? applyStoreTimeout(store.getPlans()) : []),
    buy: async (planId) => redeemProof(getStore().purchase(planId)),
    restore: async () => redeemProof(getStore().getLatestProof()),
    getEntitlement: async () => (await getEntitlement()).data,
  }
}
