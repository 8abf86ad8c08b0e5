import type { Coaching } from '@/lib/api/generated/types.gen'

export type MomentKind = 'best' | 'costliest'

export interface Moment {
  kind: MomentKind
  quote: string
  note: string
  priceImpact: number
  turnIndex: number
}

/** Null when the call had no clear moment of that kind. */
export function getMoment(coaching: Coaching, kind: MomentKind): Moment | null {
  const prefix = kind === 'best' ? 'best' : 'worst'
  const quote = coaching[`${prefix}Quote`]
  const priceImpact = coaching[`${prefix}PriceImpact`]
  const turnIndex = coaching[`${prefix}TurnIndex`]
  if (quote === null || priceImpact === null || turnIndex === null) return null
  return { kind, quote, note: coaching[`${prefix}Note`], priceImpact, turnIndex }
}

export function listMoments(coaching: Coaching): Moment[] {
  return [getMoment(coaching, 'best'), getMoment(coaching, 'costliest')].filter(
    (moment) => moment !== null
  )
}
