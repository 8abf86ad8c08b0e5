import type { LiveCall } from '@/lib/api/generated/types.gen'

import type { EndedCall } from './types'

export interface PartialCallRecord extends Pick<
  EndedCall,
  'startedAt' | 'durationSec' | 'transcript'
> {
  liveCall: LiveCall
}

/** The call as the phone last knew it: an error with no price, commission or coaching. */
export function buildPartialCall({ liveCall, ...record }: PartialCallRecord): EndedCall {
  const { id, sector, persona, product, retryOf } = liveCall
  return {
    ...record,
    id,
    sector,
    persona,
    productTitle: product.title,
    listPrice: product.listPrice,
    floorPrice: product.floorPrice,
    outcome: 'error',
    agreedPrice: null,
    commissionEarned: 0,
    marginKeptPercent: null,
    addOns: [],
    lastBuyerOffer: null,
    walkoutReason: null,
    retryOf,
    coaching: null,
  }
}
