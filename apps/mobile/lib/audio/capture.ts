import { AccessibilityInfo } from 'react-native'

import type { AudioDriver, CaptureStream } from './driver'
import { Pcm16Encoder, SAMPLE_RATE_HZ } from './pcm'

/** A route change or a phone call can stop the stream without an event. */
const BUFFER_TIMEOUT_MS = 500
const MAX_RESTART_COUNT = 3
// Android does not report the end of an announcement, so its duration is estimated from its length.
const ANNOUNCEMENT_BASE_MS = 500
const ANNOUNCEMENT_MS_PER_CHARACTER = 70

export interface CaptureOptions {
  /** Spoken by the screen reader, if one is on, before the microphone opens. */
  announcement: string
  /** The microphone is open. Called once, before the first frame. */
  onStart: () => void
  onFrame: (frame: Int16Array<ArrayBuffer>) => void
  /** Restarts delivered no audio: a phone call has the microphone, or permission was revoked. */
  onInterruption: () => void
}

/** One user turn of microphone capture. */
export class Capture {
  private readonly encoder = new Pcm16Encoder()
  private stream: CaptureStream | null = null
  private pendingStart: Promise<void> = Promise.resolve()
  private timer: ReturnType<typeof setTimeout> | undefined
  private restartCount = 0
  private hasStarted = false
  private isStopped = false

  constructor(
    private readonly driver: AudioDriver,
    private readonly options: CaptureOptions
  ) {}

  async start(): Promise<void> {
    const isScreenReaderEnabled = await this.driver.isScreenReaderEnabled()
    if (this.isStopped) return
    if (!isScreenReaderEnabled) return this.openStream()

    const { announcement } = this.options
    AccessibilityInfo.announceForAccessibility(announcement)
    const durationMs = ANNOUNCEMENT_BASE_MS + announcement.length * ANNOUNCEMENT_MS_PER_CHARACTER
    this.timer = setTimeout(() => this.openStream(), durationMs)
  }

  /** No callback runs after this call. Resolves when the microphone is closed. */
  async stop(): Promise<void> {
    this.isStopped = true
    clearTimeout(this.timer)
    // The native stop() does nothing until start() has finished.
    await this.pendingStart
    this.stream?.stop()
    this.stream?.release()
    this.stream = null
  }

  private openStream(): void {
    // iOS delivers float32 whenever it cannot convert, so only that encoding is unambiguous.
    const stream = this.driver.createStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'float32',
    })
    stream.addListener('audioStreamBuffer', (buffer) => {
      if (this.isStopped) return
      this.restartCount = 0
      this.reportStart()
      this.resetBufferTimeout(stream)
      this.options.onFrame(this.encoder.encodeBuffer(buffer))
    })
    this.stream = stream
    this.startStream(stream)
  }

  private startStream(stream: CaptureStream): void {
    this.pendingStart = stream.start().then(
      () => {
        this.reportStart()
        this.resetBufferTimeout(stream)
      },
      () => this.resetBufferTimeout(stream)
    )
  }

  private reportStart(): void {
    if (this.hasStarted || this.isStopped) return
    this.hasStarted = true
    this.options.onStart()
  }

  private resetBufferTimeout(stream: CaptureStream): void {
    clearTimeout(this.timer)
    if (!this.isStopped)
      this.timer = setTimeout(() => this.restartStream(stream), BUFFER_TIMEOUT_MS)
  }

  private restartStream(stream: CaptureStream): void {
    if (this.restartCount === MAX_RESTART_COUNT) return this.options.onInterruption()
    this.restartCount += 1
    // A stalled stream still counts as streaming, and start() would do nothing.
    stream.stop()
    this.startStream(stream)
  }
}
