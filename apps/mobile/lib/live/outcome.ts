import { zOutcomeEvent } from '@/lib/api/generated/zod.gen'

/** A deal has a price within [floorPrice, budgetMax]. No other outcome has a price. */
export function createOutcomeSchema(floorPrice: number) {
  return zOutcomeEvent.refine(({ outcome, price, priceBounds }) => {
    if (outcome !== 'deal') return price === null
    if (price === null || priceBounds === null) return false
    return price >= Math.max(floorPrice, priceBounds.floorPrice) && price <= priceBounds.budgetMax
  })
}
