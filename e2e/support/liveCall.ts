import { expect, type Page, type WebSocket } from '@playwright/test'

import type { CallClientEvent, CallServerEvent, Turn } from '@/lib/api/generated/types.gen'

import { speakIntoMicrophone } from './fakeAudio'
import { pressButton } from './screen'

const POLL_OPTIONS = { intervals: [100], timeout: 60_000 }

/** Takes the user's part in a call, and follows its progress by observing the socket. */
export class LiveCall {
  isOver = false
  private isListening = false
  private turns: Turn[] = []

  constructor(private readonly page: Page) {
    page.on('websocket', (socket) => {
      if (socket.url().includes('/ws/calls/')) this.observeSocket(socket)
    })
  }

  /** For the report of a failed test: what the recognizer heard, and the buyer's replies. */
  formatTranscript(): string {
    return this.turns.map(({ speaker, text }) => `${speaker}: ${text}`).join('\n')
  }

  /** From Home, with the drills done. */
  async startCall(): Promise<void> {
    await pressButton(this.page, 'Take the call')
    await pressButton(this.page, 'Start')
  }

  /** Resolves when the user's turn begins or the call is over. */
  async listenToBuyer(): Promise<void> {
    await expect.poll(() => this.isListening || this.isOver, POLL_OPTIONS).toBe(true)
  }

  /** A tap outside the buyer's turn does nothing, so it is repeated until the user's turn. */
  async interruptBuyer(): Promise<void> {
    await expect(async () => {
      if (!this.isListening) await pressButton(this.page, /^Interrupt/)
      expect(this.isListening, 'The app has opened the microphone').toBe(true)
    }).toPass(POLL_OPTIONS)
  }

  /** Interrupts the buyer if necessary, and resolves once the buyer has replied to `text`. */
  async sayLine(text: string): Promise<void> {
    await this.interruptBuyer()
    const turnCountAfterReply = this.turns.length + 2
    await speakIntoMicrophone(this.page, text)
    await expect
      .poll(() => this.isOver || this.turns.length >= turnCountAfterReply, POLL_OPTIONS)
      .toBe(true)
  }

  private observeSocket(socket: WebSocket): void {
    socket.on('framereceived', ({ payload }) => this.handleEvent(JSON.parse(String(payload))))
    socket.on('framesent', ({ payload }) => {
      if (typeof payload === 'string') this.handleEvent(JSON.parse(payload))
    })
  }

  private handleEvent(event: CallClientEvent | CallServerEvent): void {
    switch (event.type) {
      case 'snapshot':
        this.turns = event.turns
        this.isListening = false
        break
      case 'transcript':
        this.turns.push(event.turn)
        this.isListening = false
        break
      case 'listen':
        this.isListening = true
        break
      case 'outcome':
        this.isOver = true
    }
  }
}
