import { createStore, type StoreApi } from 'zustand'

import type {
  LiveCall,
  LiveTurn,
  Negotiation,
  Outcome,
  Speaker,
} from '@/lib/api/generated/types.gen'

export type CallStatus =
  | 'connecting'
  | 'live'
  | 'reconnecting'
  | 'paused'
  /** The user asked to end the call, and the server has not answered yet. */
  | 'ending'
  | 'ended'
  /** The call did not start, or goes on without this phone. It has no result to show. */
  | 'failed'

export interface CallFailure {
  /** An API or socket error code, or one of the app's own. */
  code: string
  message: string
}

interface CallClock {
  elapsedSec: number
  /** The time at which `elapsedSec` was read, or null while the clock is stopped. */
  runningSinceMs: number | null
}

export interface CallState {
  status: CallStatus
  call: LiveCall | null
  turns: LiveTurn[]
  partialTranscript: string
  negotiation: Negotiation
  notice: string | null
  /** Null while neither the buyer's voice nor the microphone is on. */
  activeSpeaker: Speaker | null
  isMuted: boolean
  clock: CallClock
  maxDurationSec: number | null
  outcome: Outcome | null
  /** The phone ended the call without the server, so its transcript is the only one available. */
  isEndedLocally: boolean
  failure: CallFailure | null
}

export type CallStore = StoreApi<CallState>

/** One store per call, so that no call shows the state of the one before it. */
export function createCallStore(): CallStore {
  return createStore<CallState>(() => ({
    status: 'connecting',
    call: null,
    turns: [],
    partialTranscript: '',
    negotiation: { mood: 'neutral', sellerOffer: null, buyerOffer: null, addOnIds: [] },
    notice: null,
    activeSpeaker: null,
    isMuted: false,
    clock: { elapsedSec: 0, runningSinceMs: null },
    maxDurationSec: null,
    outcome: null,
    isEndedLocally: false,
    failure: null,
  }))
}

export function getElapsedSec(
  { elapsedSec, runningSinceMs }: CallClock,
  nowMs = Date.now()
): number {
  return runningSinceMs === null
    ? elapsedSec
    : elapsedSec + Math.max(0, nowMs - runningSinceMs) / 1000
}

export function stopClock(clock: CallClock): CallClock {
  return { elapsedSec: getElapsedSec(clock), runningSinceMs: null }
}
