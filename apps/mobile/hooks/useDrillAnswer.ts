import { useEffect, useRef, useState } from 'react'

import { useMicrophoneLevel } from '@/hooks/useMicrophoneLevel'
import { getErrorMessage, isUnexpectedError } from '@/lib/api/errors'
import { submitDrillAttempt } from '@/lib/api/generated/sdk.gen'
import type { DrillAttempt } from '@/lib/api/generated/types.gen'
import { type AnswerFailure, type SpokenAnswer, startSpokenAnswer } from '@/lib/live/spokenAnswer'
import { useServices } from '@/lib/services/ServicesContext'

export type AnswerState =
  | { phase: 'idle'; failure?: AnswerFailure }
  | { phase: 'connecting' | 'listening' | 'grading'; transcript: string }
  | { phase: 'graded'; attempt: DrillAttempt }

export type DrillAnswer = ReturnType<typeof useDrillAnswer>

/** The user's spoken or typed answer to one drill. */
export function useDrillAnswer(drillId: string, onGraded: (attempt: DrillAttempt) => void) {
  const services = useServices()
  const { level, setLevel } = useMicrophoneLevel()
  const [state, setState] = useState<AnswerState>({ phase: 'idle' })
  const spokenAnswer = useRef<SpokenAnswer | null>(null)
  useEffect(() => () => spokenAnswer.current?.cancel(), [])

  function showFeedback(attempt: DrillAttempt): void {
    setState({ phase: 'graded', attempt })
    onGraded(attempt)
  }

  function updateProgress(update: { phase?: 'listening' | 'grading'; transcript?: string }): void {
    setState((current) => ('transcript' in current ? { ...current, ...update } : current))
  }

  function resetAnswer(): void {
    spokenAnswer.current?.cancel()
    setState({ phase: 'idle' })
  }

  function startSpeaking(): void {
    spokenAnswer.current?.cancel()
    setState({ phase: 'connecting', transcript: '' })
    spokenAnswer.current = startSpokenAnswer(services, drillId, {
      onListening: () => updateProgress({ phase: 'listening' }),
      onLevel: setLevel,
      onPartialTranscript: (transcript) => updateProgress({ transcript }),
      onFeedback: showFeedback,
      onFailure: (failure) => setState({ phase: 'idle', failure }),
    })
  }

  function finishSpeaking(): void {
    spokenAnswer.current?.finish()
    updateProgress({ phase: 'grading' })
  }

  async function submitText(text: string): Promise<void> {
    setState({ phase: 'grading', transcript: '' })
    try {
      showFeedback((await submitDrillAttempt({ body: { drillId, text } })).data)
    } catch (error) {
      if (isUnexpectedError(error)) services.crashReporter.reportError(error)
      setState({ phase: 'idle', failure: { isSilence: false, message: getErrorMessage(error) } })
    }
  }

  return { state, level, startSpeaking, finishSpeaking, submitText, resetAnswer }
}
