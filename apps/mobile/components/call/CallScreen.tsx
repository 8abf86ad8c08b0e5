import { useKeepAwake } from 'expo-keep-awake'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useStore } from 'zustand'
import { z } from 'zod'

import { type CallRequest, useCallSession } from '@/hooks/useCallSession'

import { CallFailureView } from './CallFailureView'
import { ConnectingView } from './ConnectingView'
import { LiveCallView } from './LiveCallView'

const callRequestSchema = z.union([
  z.object({ retryOf: z.guid() }),
  z.object({ personaId: z.string(), productId: z.string() }),
])

function CallAttempt({ request, onRetry }: { request: CallRequest; onRetry: () => void }) {
  const { session, level } = useCallSession(request)
  const call = useStore(session.store, (state) => state.call)
  const failure = useStore(session.store, (state) => state.failure)
  const isDialing = useStore(
    session.store,
    (state) => state.status === 'connecting' && state.turns.length === 0
  )

  if (failure) return <CallFailureView failure={failure} onRetry={onRetry} />
  if (!call || isDialing) return <ConnectingView call={call} />
  return <LiveCallView session={session} call={call} microphoneLevel={level} />
}

export function CallScreen() {
  const request = callRequestSchema.safeParse(useLocalSearchParams()).data
  const [attemptIndex, setAttemptIndex] = useState(0)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  if (!request) return <Redirect href="/pre-call" />
  return (
    <CallAttempt
      key={attemptIndex}
      request={request}
      onRetry={() => setAttemptIndex(attemptIndex + 1)}
    />
  )
}
