import type { SpeechEvent } from '@/lib/api/generated/types.gen'
import type { ClipQueue } from '@/lib/audio/halfDuplexAudio'
import { measureLevel } from '@/lib/audio/pcm'
import type { Services } from '@/lib/services/types'
import type { CallStore } from '@/stores/callStore'

import type { CallConnection } from './callConnection'

const PLAYBACK_FAILURE_NOTICE = 'We couldn’t play all of that. You can read it here.'

interface TurnTakingOptions {
  store: CallStore
  connection: CallConnection
  /** Receives the microphone level, which stays out of the store so that it renders nothing. */
  onLevel: (level: number) => void
  onInterruption: () => void
}

/** Alternates between playing the buyer's turn and sending the user's. */
export class TurnTaking {
  private buyerTurn: { index: number; queue: ClipQueue } | null = null
  private playedTurnIndex: number | null = null
  private onLastTurnPlayed: (() => void) | null = null

  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'audio'>,
    private readonly options: TurnTakingOptions
  ) {}

  /** A turn that was played before a reconnection is not played again. */
  startBuyerTurn(turnIndex: number): void {
    if (turnIndex === this.playedTurnIndex) return this.startUserTurn(turnIndex)
    const { store, onLevel, onInterruption } = this.options
    const queue = this.services.audio.startPlayback({
      onFinish: ({ hasFailedClip }) => {
        if (hasFailedClip && !store.getState().notice) {
          store.setState({ notice: PLAYBACK_FAILURE_NOTICE })
        }
        this.finishBuyerTurn()
      },
      onInterruption,
    })
    this.buyerTurn = { index: turnIndex, queue }
    onLevel(0)
    store.setState({ activeSpeaker: 'buyer' })
  }

  enqueueSpeech({ turnIndex, sentenceIndex, sentenceCount, url }: SpeechEvent): void {
    if (turnIndex !== this.buyerTurn?.index) return
    const { queue } = this.buyerTurn
    queue.enqueueClip(this.services.apiUrl + url)
    if (sentenceIndex === sentenceCount - 1) queue.closeQueue()
  }

  /** Called at the end of the buyer's speech, or earlier to interrupt it. */
  finishBuyerTurn(): void {
    if (!this.buyerTurn) return
    const turnIndex = this.buyerTurn.index
    this.playedTurnIndex = turnIndex
    this.stop()
    if (this.onLastTurnPlayed) this.onLastTurnPlayed()
    else this.startUserTurn(turnIndex)
  }

  /** Lets the buyer finish speaking, and then calls `onPlayed` in place of opening the microphone. */
  playLastTurn(onPlayed: () => void): void {
    if (!this.buyerTurn) return onPlayed()
    this.onLastTurnPlayed = onPlayed
    this.buyerTurn.queue.closeQueue()
  }

  stop(): void {
    this.buyerTurn = null
    this.services.audio.stop()
    this.options.onLevel(0)
    this.options.store.setState({ activeSpeaker: null })
  }

  private startUserTurn(playedTurnIndex: number): void {
    const { store, connection, onLevel, onInterruption } = this.options
    const { notice } = store.getState()
    this.services.audio.startCapture({
      announcement: notice ? `${notice} Your turn.` : 'Your turn.',
      onStart() {
        connection.sendEvent({ type: 'listen', turnIndex: playedTurnIndex })
        store.setState({ activeSpeaker: 'user' })
      },
      onFrame(frame) {
        // Muting keeps the stream open, so that unmuting loses no words.
        if (store.getState().isMuted) return
        connection.sendAudio(frame)
        onLevel(measureLevel(frame))
      },
      onInterruption,
    })
  }
}
