import { z } from 'zod'

import type { CallClientEvent, DrillClientEvent } from '@/lib/api/generated/types.gen'
import { zSocketErrorEvent } from '@/lib/api/generated/zod.gen'
import { getAccessToken, refreshAccessToken } from '@/lib/auth/session'
import type { Services } from '@/lib/services/types'

const PING_INTERVAL_MS = 2_000
/** The server answers every ping, so a socket that is silent for this long is half-open. */
const IDLE_TIMEOUT_MS = 5_000

const envelopeSchema = z.looseObject({ type: z.string() })

export type ClientEvent = CallClientEvent | DrillClientEvent
export type SocketServices = Pick<Services, 'apiUrl' | 'createWebSocket' | 'crashReporter'>

interface EventSocketOptions<ServerEvent> {
  path: string
  schema: z.ZodType<ServerEvent>
  onEvent: (event: ServerEvent) => void
  /** An event failed validation. `type` is undefined when the frame is not an event at all. */
  onInvalidEvent?: (type: string | undefined) => void
  /** The socket closed, failed or went silent. Not called after `close()`. */
  onDisconnect: () => void
}

function parseEnvelope(data: unknown): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}

/** One authenticated connection that validates what it receives and detects its own loss. */
export class EventSocket<ServerEvent> {
  private socket: WebSocket | null = null
  private pingTimer: ReturnType<typeof setInterval> | undefined
  private idleTimer: ReturnType<typeof setTimeout> | undefined
  private hasRefreshedToken = false
  private isClosed = false
  isOpen = false

  constructor(
    private readonly services: SocketServices,
    private readonly options: EventSocketOptions<ServerEvent>
  ) {
    this.openSocket(getAccessToken() ?? '')
  }

  sendEvent(event: ClientEvent): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(event))
  }

  sendAudio(frame: Int16Array<ArrayBuffer>): void {
    if (this.isOpen) this.socket?.send(frame.buffer)
  }

  close(): void {
    this.isClosed = true
    this.closeSocket()
  }

  private openSocket(accessToken: string): void {
    const { apiUrl, createWebSocket } = this.services
    const socket = createWebSocket(apiUrl.replace(/^http/, 'ws') + this.options.path)
    socket.onopen = () => {
      this.isOpen = true
      this.sendEvent({ type: 'authenticate', accessToken })
      this.pingTimer = setInterval(() => this.sendEvent({ type: 'ping' }), PING_INTERVAL_MS)
      this.resetIdleTimeout()
    }
    socket.onmessage = ({ data }) => this.handleMessage(data, accessToken)
    socket.onclose = socket.onerror = () => this.reportDisconnect()
    this.socket = socket
    this.resetIdleTimeout()
  }

  private handleMessage(data: unknown, accessToken: string): void {
    this.resetIdleTimeout()
    const envelope = parseEnvelope(data)
    const isTokenRejected = zSocketErrorEvent.safeParse(envelope).data?.code === 'unauthenticated'
    if (isTokenRejected && !this.hasRefreshedToken) return this.reopenWithNewToken(accessToken)

    const result = this.options.schema.safeParse(envelope)
    if (result.success) return this.options.onEvent(result.data)
    // The frame may hold a transcript, so the report names only its type.
    const error = new Error(`Socket event of type "${envelope?.type}" failed validation`)
    this.services.crashReporter.reportError(error)
    this.options.onInvalidEvent?.(envelope?.type)
  }

  private reopenWithNewToken(rejectedAccessToken: string): void {
    this.hasRefreshedToken = true
    this.closeSocket()
    refreshAccessToken(rejectedAccessToken).then(
      (accessToken) => {
        if (!this.isClosed) this.openSocket(accessToken)
      },
      () => this.reportDisconnect()
    )
  }

  private resetIdleTimeout(): void {
    clearTimeout(this.idleTimer)
    this.idleTimer = setTimeout(() => this.reportDisconnect(), IDLE_TIMEOUT_MS)
  }

  private reportDisconnect(): void {
    if (this.isClosed) return
    this.close()
    this.options.onDisconnect()
  }

  private closeSocket(): void {
    clearInterval(this.pingTimer)
    clearTimeout(this.idleTimer)
    const { socket } = this
    this.socket = null
    this.isOpen = false
    if (!socket) return
    socket.onopen = socket.onmessage = socket.onclose = socket.onerror = null
    socket.close()
  }
}
