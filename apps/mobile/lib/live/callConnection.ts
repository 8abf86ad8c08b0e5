import type {
  CallClientEvent,
  CallServerEvent,
  SocketErrorEvent,
} from '@/lib/api/generated/types.gen'
import { zCallServerEvent } from '@/lib/api/generated/zod.gen'

import { EventSocket, type SocketServices } from './eventSocket'

const RECONNECT_TIMEOUT_MS = 10_000
const RECONNECT_DELAY_MS = 500

export type CallEvent = Exclude<CallServerEvent, { type: 'error' | 'pong' }>

interface ConnectionListener {
  onEvent: (event: CallEvent) => void
  onInvalidOutcome: () => void
  /** The connection was lost. A `snapshot` event or `onFailure` follows. */
  onReconnecting: () => void
  /** The connection is closed for good. `error` is null after the reconnect timeout. */
  onFailure: (error: SocketErrorEvent | null) => void
}

/** The socket of one call, replaced for as long as the call can be resumed. */
export class CallConnection {
  private socket: EventSocket<CallServerEvent> | null = null
  private failureTimer: ReturnType<typeof setTimeout> | undefined
  private retryTimer: ReturnType<typeof setTimeout> | undefined
  private phase: 'connecting' | 'connected' | 'paused' | 'closed' = 'closed'
  hasConnected = false

  constructor(
    private readonly services: SocketServices,
    private readonly callId: string,
    private readonly listener: ConnectionListener
  ) {}

  /** Also resumes a paused call: its old socket may have died while the app was suspended. */
  connect(): void {
    this.close()
    this.phase = 'connecting'
    this.failureTimer = setTimeout(() => this.fail(null), RECONNECT_TIMEOUT_MS)
    this.openSocket()
  }

  /** The socket stays open to deliver the event, and losing it is no longer a failure. */
  pause(): void {
    this.sendEvent({ type: 'pause' })
    if (!this.socket?.isOpen) this.socket?.close()
    this.clearTimers()
    this.phase = 'paused'
  }

  close(): void {
    this.clearTimers()
    this.socket?.close()
    this.phase = 'closed'
  }

  sendEvent(event: CallClientEvent): void {
    this.socket?.sendEvent(event)
  }

  sendAudio(frame: Int16Array<ArrayBuffer>): void {
    this.socket?.sendAudio(frame)
  }

  private openSocket(): void {
    this.socket = new EventSocket(this.services, {
      path: `/ws/calls/${this.callId}`,
      schema: zCallServerEvent,
      onEvent: (event) => this.handleEvent(event),
      onInvalidEvent: (type) => {
        if (type === 'outcome') this.listener.onInvalidOutcome()
      },
      onDisconnect: () => this.reconnect(),
    })
  }

  private handleEvent(event: CallServerEvent): void {
    if (event.type === 'pong') return
    if (event.type === 'error') return this.handleError(event)
    if (event.type === 'snapshot' && this.phase === 'connecting') {
      this.clearTimers()
      this.phase = 'connected'
      this.hasConnected = true
    }
    this.listener.onEvent(event)
  }

  private handleError(error: SocketErrorEvent): void {
    // A call that has not begun loses nothing by reporting a full worker at once.
    const isNewCallRefused = error.code === 'serverBusy' && !this.hasConnected
    if (!error.canReconnect || isNewCallRefused) return this.fail(error)
    this.socket?.close()
    this.reconnect()
  }

  private reconnect(): void {
    if (this.phase === 'connected') {
      this.connect()
      this.listener.onReconnecting()
    } else if (this.phase === 'connecting') {
      this.retryTimer = setTimeout(() => this.openSocket(), RECONNECT_DELAY_MS)
    }
  }

  private fail(error: SocketErrorEvent | null): void {
    this.close()
    this.listener.onFailure(error)
  }

  private clearTimers(): void {
    clearTimeout(this.failureTimer)
    clearTimeout(this.retryTimer)
  }
}
