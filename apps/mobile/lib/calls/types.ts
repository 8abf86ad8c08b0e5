import type { Call, Coaching } from '@/lib/api/generated/types.gen'

export type CallOutcome = NonNullable<Call['outcome']>
export type SkillName = Coaching['skills'][number]['skill']

export interface EndedCall extends Call {
  outcome: CallOutcome
}

/** What a list needs: a call without its two large fields. */
export type CallSummary = Omit<EndedCall, 'transcript' | 'coaching'>

export function isEndedCall(call: Call): call is EndedCall {
  return call.outcome !== null
}
