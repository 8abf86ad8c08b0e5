import type { ClientEvent } from '@/lib/live/eventSocket'

/** The app's end of a socket, with the server's actions as methods. It answers pings. */
class FakeSocket {
  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: (() => void) | null = null
  onerror: (() => void) | null = null

  /** What the app sent, without pings. */
  readonly events: ClientEvent[] = []
  readonly audioFrames: Int16Array[] = []
  isClosed = false
  /** A half-open socket accepts frames and answers none. */
  isHalfOpen = false

  constructor(readonly url: string) {}

  send(data: string | ArrayBuffer): void {
    if (typeof data !== 'string') return void this.audioFrames.push(new Int16Array(data))
    const event = JSON.parse(data) as ClientEvent
    if (event.type !== 'ping') this.events.push(event)
    else if (!this.isHalfOpen) this.emitEvents({ type: 'pong' })
  }

  close(): void {
    this.isClosed = true
  }

  emitEvents(...events: unknown[]): void {
    events.forEach((event) => this.onmessage?.({ data: JSON.stringify(event) }))
  }

  disconnect(): void {
    this.isClosed = true
    this.onclose?.()
  }
}

export class FakeSocketServer {
  readonly sockets: FakeSocket[] = []
  isReachable = true

  get latestSocket(): FakeSocket {
    const socket = this.sockets.at(-1)
    if (!socket) throw new Error('The app has not opened a socket')
    return socket
  }

  createWebSocket = (url: string): WebSocket => {
    const socket = new FakeSocket(url)
    this.sockets.push(socket)
    setTimeout(() => (this.isReachable ? socket.onopen?.() : socket.disconnect()))
    return socket as unknown as WebSocket
  }
}
