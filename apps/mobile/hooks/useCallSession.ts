import { router } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'

import { useSavePartialCall } from '@/hooks/useCall'
import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import { useMicrophoneLevel } from '@/hooks/useMicrophoneLevel'
import { playOutcomeHaptic } from '@/lib/audio/haptics'
import { CallSession } from '@/lib/live/callSession'
import { useServices } from '@/lib/services/ServicesContext'

export type CallRequest = { personaId: string; productId: string } | { retryOf: string }

function useOpenResultWhenEnded({ store }: CallSession): void {
  const { crashReporter } = useServices()
  const savePartialCall = useSavePartialCall()
  const hasEnded = useStore(store, (state) => state.status === 'ended')

  const openResult = useEffectEvent(async () => {
    const { call, outcome, isEndedLocally, turns, clock } = store.getState()
    if (!call || !outcome) return
    playOutcomeHaptic(outcome)
    if (isEndedLocally) {
      await savePartialCall({
        liveCall: call,
        startedAt: call.startedAt,
        durationSec: Math.round(clock.elapsedSec),
        transcript: turns,
      }).catch(crashReporter.reportError)
    }
    // Replacing the route leaves no way back into the ended call.
    router.replace(`/calls/${call.id}/result`)
  })

  useEffect(() => {
    if (hasEnded) void openResult()
  }, [hasEnded])
}

/** Starts a call on mount, opens its Result when it ends, and ends it on unmount. */
export function useCallSession(request: CallRequest) {
  const services = useServices()
  const { level, setLevel } = useMicrophoneLevel()
  const [session] = useState(() => new CallSession(services, setLevel))
  useOpenResultWhenEnded(session)

  const startSession = useEffectEvent(() =>
    'retryOf' in request
      ? session.retryCall(request.retryOf)
      : session.startCall(request.personaId, request.productId)
  )
  useEffect(() => {
    void startSession()
    return () => session.dispose()
  }, [session])

  // A refusal means that the cached path is out of date.
  const invalidateProgress = useInvalidateProgress()
  const hasFailed = useStore(session.store, (state) => state.status === 'failed')
  useEffect(() => {
    if (hasFailed) void invalidateProgress()
  }, [hasFailed, invalidateProgress])

  return { session, level }
}
