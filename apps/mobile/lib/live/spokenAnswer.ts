import { AppState } from 'react-native'

import type { DrillAttempt, DrillServerEvent } from '@/lib/api/generated/types.gen'
import { zDrillServerEvent } from '@/lib/api/generated/zod.gen'
import { measureLevel } from '@/lib/audio/pcm'
import type { Services } from '@/lib/services/types'

import { EventSocket, type SocketServices } from './eventSocket'

export interface AnswerFailure {
  isSilence: boolean
  message: string
}

const DISCONNECTED = { isSilence: false, message: 'The connection dropped. Give it another try.' }
const INTERRUPTED = {
  isSilence: false,
  message: 'The microphone was interrupted. Give it another try.',
}

interface SpokenAnswerListener {
  onListening: () => void
  onLevel: (level: number) => void
  onPartialTranscript: (text: string) => void
  onFeedback: (attempt: DrillAttempt) => void
  onFailure: (failure: AnswerFailure) => void
}

export interface SpokenAnswer {
  /** Ends the answer without waiting for silence. Feedback or a failure follows. */
  finish: () => void
  /** No callback runs after this call. */
  cancel: () => void
}

/** Streams one spoken drill answer to the server. */
export function startSpokenAnswer(
  services: SocketServices & Pick<Services, 'audio'>,
  drillId: string,
  listener: SpokenAnswerListener
): SpokenAnswer {
  const { audio } = services
  let isClosed = false
  const socket = new EventSocket(services, {
    path: `/ws/drills/${drillId}`,
    schema: zDrillServerEvent,
    onEvent: handleEvent,
    onDisconnect: () => failAnswer(DISCONNECTED),
  })
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') failAnswer(INTERRUPTED)
  })

  function closeAnswer(): void {
    if (isClosed) return
    isClosed = true
    appStateSubscription.remove()
    socket.close()
    audio.release()
    listener.onLevel(0)
  }

  function failAnswer(failure: AnswerFailure): void {
    closeAnswer()
    listener.onFailure(failure)
  }

  function handleEvent(event: DrillServerEvent): void {
    switch (event.type) {
      case 'ready':
        return audio.startCapture({
          announcement: 'Listening.',
          onStart: listener.onListening,
          onFrame(frame) {
            socket.sendAudio(frame)
            listener.onLevel(measureLevel(frame))
          },
          onInterruption: () => failAnswer(INTERRUPTED),
        })
      case 'partialTranscript':
        return listener.onPartialTranscript(event.text)
      case 'feedback':
        closeAnswer()
        return listener.onFeedback(event)
      case 'error':
        return failAnswer({ isSilence: event.code === 'noSpeech', message: event.message })
    }
  }

  return {
    finish() {
      audio.stop()
      listener.onLevel(0)
      socket.sendEvent({ type: 'finishAnswer' })
    },
    cancel: closeAnswer,
  }
}
