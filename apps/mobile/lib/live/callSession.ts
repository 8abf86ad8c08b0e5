import { AppState, type NativeEventSubscription } from 'react-native'

import { getErrorCode, getErrorMessage, isUnexpectedError } from '@/lib/api/errors'
import { endCall, retryCall, startCall } from '@/lib/api/generated/sdk.gen'
import type {
  LiveCall,
  LiveTurn,
  Outcome,
  OutcomeEvent,
  SnapshotEvent,
  SocketErrorEvent,
} from '@/lib/api/generated/types.gen'
import type { Services } from '@/lib/services/types'
import { type CallFailure, type CallStatus, createCallStore, stopClock } from '@/stores/callStore'

import { CallConnection, type CallEvent } from './callConnection'
import type { SocketServices } from './eventSocket'
import { createOutcomeSchema } from './outcome'
import { TurnTaking } from './turnTaking'

export const MICROPHONE_DENIED_CODE = 'microphoneDenied'

const MICROPHONE_DENIED = { code: MICROPHONE_DENIED_CODE, message: 'Calls need the microphone.' }
const UNREACHABLE = { code: 'unreachable', message: 'Check your connection and try again.' }
const LOST_WORDS_NOTICE = 'Your last words didn’t get through. Say them again.'
/** After these errors the call may be live on another connection, so the app must not end it. */
const OWNERSHIP_ERROR_CODES: SocketErrorEvent['code'][] = ['superseded', 'refused']

/** The parts that exist once the server has created the call. */
interface ActiveCall {
  call: LiveCall
  connection: CallConnection
  turnTaking: TurnTaking
  appStateSubscription: NativeEventSubscription
}

/** One call from start to outcome. Screens read `store` and call the public methods. */
export class CallSession {
  readonly store = createCallStore()
  private active: ActiveCall | null = null

  constructor(
    private readonly services: SocketServices & Pick<Services, 'audio'>,
    private readonly onLevel: (level: number) => void
  ) {}

  startCall(personaId: string, productId: string): Promise<void> {
    return this.createCall(() => startCall({ body: { personaId, productId } }))
  }

  /** Starts a call that continues `callId` from just before its costliest line. */
  retryCall(callId: string): Promise<void> {
    return this.createCall(() => retryCall({ path: { callId } }))
  }

  interruptBuyer(): void {
    this.active?.turnTaking.finishBuyerTurn()
  }

  setIsMuted(isMuted: boolean): void {
    this.store.setState({ isMuted })
    this.onLevel(0)
    this.active?.connection.sendEvent({ type: 'mute', isMuted })
  }

  pause(): void {
    const { outcome, clock } = this.store.getState()
    if (outcome) return this.finish(outcome)
    if (!this.active || !this.hasStatus('connecting', 'live', 'reconnecting')) return
    this.active.turnTaking.stop()
    this.active.connection.pause()
    this.services.audio.release()
    this.store.setState({ status: 'paused', clock: stopClock(clock) })
  }

  resume(): void {
    if (!this.hasStatus('paused')) return
    this.store.setState({ status: 'connecting' })
    this.active?.connection.connect()
  }

  /** Uses HTTP, which also works while the socket is paused or reconnecting. */
  async end(): Promise<void> {
    const { outcome, clock } = this.store.getState()
    if (outcome) return this.finish(outcome)
    if (!this.active || this.hasStatus('ending')) return
    this.active.turnTaking.stop()
    this.store.setState({ status: 'ending', clock: stopClock(clock) })
    try {
      const path = { callId: this.active.call.id }
      const { data } = await endCall({ path, body: { outcome: 'userEnded' } })
      this.finish(data.outcome ?? 'userEnded')
    } catch {
      this.finishWithError()
    }
  }

  /** Frees the microphone and the socket, and ends a call that is still going. */
  dispose(): void {
    if (this.active?.connection.hasConnected) void this.end()
    this.fail({ code: 'disposed', message: 'This call is over.' })
  }

  private async createCall(sendRequest: () => Promise<{ data: LiveCall }>): Promise<void> {
    try {
      const permission = await this.services.audio.requestPermission()
      if (permission !== 'granted') return this.fail(MICROPHONE_DENIED)
      const { data: call } = await sendRequest()
      if (this.hasStatus('connecting')) this.connect(call)
    } catch (error) {
      if (isUnexpectedError(error)) this.services.crashReporter.reportError(error)
      this.fail({ code: getErrorCode(error) ?? UNREACHABLE.code, message: getErrorMessage(error) })
    }
  }

  private connect(call: LiveCall): void {
    const connection = new CallConnection(this.services, call.id, {
      onEvent: (event) => this.handleEvent(event),
      onInvalidOutcome: () => this.finishWithError(),
      onReconnecting: () => this.handleConnectionLoss(),
      onFailure: (error) => this.handleConnectionFailure(error),
    })
    const turnTaking = new TurnTaking(this.services, {
      store: this.store,
      connection,
      onLevel: this.onLevel,
      onInterruption: () => this.pause(),
    })
    // `inactive` is not a pause: on iOS it includes Control Center, where the route is changed.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') this.pause()
    })
    this.active = { call, connection, turnTaking, appStateSubscription }
    this.store.setState({ call })
    connection.connect()
    if (AppState.currentState === 'background') this.pause()
  }

  private handleEvent(event: CallEvent): void {
    if (event.type === 'outcome') return this.handleOutcome(event)
    if (this.hasStatus('paused', 'ending')) return
    switch (event.type) {
      case 'snapshot':
        return this.handleSnapshot(event)
      case 'partialTranscript':
        return this.store.setState({ partialTranscript: event.text })
      case 'transcript':
        return this.handleTurn(event.turn)
      case 'negotiation':
        return this.store.setState({ negotiation: event.negotiation, notice: event.notice })
      case 'speech':
        return this.active?.turnTaking.enqueueSpeech(event)
    }
  }

  private handleSnapshot({ turns, elapsedSec, maxDurationSec, negotiation }: SnapshotEvent): void {
    const previous = this.store.getState()
    const areWordsLost = previous.partialTranscript !== '' && turns.length === previous.turns.length
    this.store.setState({
      status: 'live',
      turns,
      partialTranscript: '',
      negotiation,
      notice: areWordsLost ? LOST_WORDS_NOTICE : previous.notice,
      clock: { elapsedSec, runningSinceMs: Date.now() },
      maxDurationSec,
    })
    if (previous.isMuted) this.active?.connection.sendEvent({ type: 'mute', isMuted: true })
    const lastTurn = turns.at(-1)
    if (lastTurn) this.active?.turnTaking.startBuyerTurn(lastTurn.index)
  }

  private handleTurn(turn: LiveTurn): void {
    const { turns } = this.store.getState()
    if (turns.some(({ index }) => index === turn.index)) return
    this.store.setState({ turns: [...turns, turn], partialTranscript: '' })
    if (turn.speaker === 'buyer') this.active?.turnTaking.startBuyerTurn(turn.index)
    else this.active?.turnTaking.stop()
  }

  private handleOutcome(event: OutcomeEvent): void {
    if (!this.active) return
    const { call, connection, turnTaking } = this.active
    if (!createOutcomeSchema(call.product.floorPrice).safeParse(event).success) {
      this.services.crashReporter.reportError(new Error('Outcome price is outside its bounds'))
      return this.finishWithError()
    }
    const { outcome } = event
    if (outcome !== 'deal' && outcome !== 'walkout') return this.finish(outcome)
    connection.close()
    this.store.setState(({ clock }) => ({ outcome, clock: stopClock(clock) }))
    turnTaking.playLastTurn(() => this.finish(outcome))
  }

  private handleConnectionLoss(): void {
    if (!this.hasStatus('live')) return
    this.active?.turnTaking.stop()
    this.store.setState({ status: 'reconnecting' })
  }

  private handleConnectionFailure(error: SocketErrorEvent | null): void {
    if (!this.active?.connection.hasConnected) return this.fail(error ?? UNREACHABLE)
    if (error && OWNERSHIP_ERROR_CODES.includes(error.code)) return this.fail(error)
    // A resume that timed out leaves the call paused on the server, so it can be tried again.
    if (!error && this.hasStatus('connecting')) return this.pause()
    this.finishWithError()
  }

  private finishWithError(): void {
    if (!this.active) return
    const path = { callId: this.active.call.id }
    // If this request fails too, the server ends the call when its heartbeats stop.
    endCall({ path, body: { outcome: 'error' } }).catch(() => undefined)
    this.finish('error', true)
  }

  private finish(outcome: Outcome, isEndedLocally = false): void {
    if (!this.active) return
    this.releaseResources()
    const clock = stopClock(this.store.getState().clock)
    this.store.setState({ status: 'ended', outcome, isEndedLocally, clock })
  }

  private fail({ code, message }: CallFailure): void {
    if (this.hasStatus('ended', 'failed')) return
    this.releaseResources()
    this.store.setState({ status: 'failed', failure: { code, message } })
  }

  private releaseResources(): void {
    if (!this.active) return
    const { connection, turnTaking, appStateSubscription } = this.active
    this.active = null
    appStateSubscription.remove()
    connection.close()
    turnTaking.stop()
    this.services.audio.release()
  }

  private hasStatus(...statuses: CallStatus[]): boolean {
    return statuses.includes(this.store.getState().status)
  }
}
