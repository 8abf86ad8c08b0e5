import { Platform } from 'react-native'

import type { CrashReporter } from '@/lib/crashReports/crashReporter'

import { Capture, type CaptureOptions } from './capture'
import type { AudioDriver, AudioRoute, PermissionStatus } from './driver'
import { Playback, PLAYBACK_MODE, type PlaybackOptions } from './playback'

export type ClipQueue = Pick<Playback, 'enqueueClip' | 'closeQueue'>

/**
 * The app's one audio session. expo-audio has no echo cancellation, so it either captures or plays:
 * starting one stops the other, and waits until that has stopped.
 */
export class HalfDuplexAudio {
  private activity: Capture | Playback | null = null
  private lastOperation: Promise<void> = Promise.resolve()
  private isRecordOnly = false
  private wasPromptDeclined = false
  private route: AudioRoute = 'speaker'

  constructor(
    private readonly driver: AudioDriver,
    private readonly crashReporter: CrashReporter
  ) {}

  startCapture(options: CaptureOptions): void {
    const onInterruption = this.wrapWithStop(options.onInterruption)
    const capture = new Capture(this.driver, { ...options, onInterruption })
    this.stop()
    this.activity = capture
    this.enqueueOperation(() => {
      this.isRecordOnly = Platform.OS === 'ios'
      return capture.start()
    })
  }

  startPlayback(options: PlaybackOptions): ClipQueue {
    const onInterruption = this.wrapWithStop(options.onInterruption)
    const playback = new Playback(this.driver, { ...options, onInterruption })
    this.stop()
    this.activity = playback
    this.enqueueOperation(async () => {
      await playback.start()
      this.isRecordOnly = false
    })
    return playback
  }

  stop(): void {
    const pendingStop = this.activity?.stop()
    this.activity = null
    this.enqueueOperation(async () => pendingStop)
  }

  /** Stops, and gives the audio session back so that other apps' audio can resume. */
  release(): void {
    this.stop()
    this.enqueueOperation(async () => {
      // On Android this also sets the speakerphone, which must not touch an incoming phone call.
      if (this.isRecordOnly) await this.driver.setAudioMode(PLAYBACK_MODE)
      this.isRecordOnly = false
      await this.driver.setIsAudioActive(false)
    })
  }

  async getRoute(): Promise<AudioRoute> {
    // The record-only category has no output, and would read as the speaker on every user turn.
    if (!this.isRecordOnly) this.route = await this.driver.getRoute()
    return this.route
  }

  /** Android allows a second prompt after a denial. The app shows none until its next launch. */
  async getPermission(): Promise<PermissionStatus> {
    const status = await this.driver.getPermission()
    return status === 'undetermined' && this.wasPromptDeclined ? 'denied' : status
  }

  /** Reads the permission again, and shows the system prompt if it is `undetermined`. */
  async requestPermission(): Promise<PermissionStatus> {
    const status = await this.getPermission()
    if (status !== 'undetermined') return status
    const newStatus = await this.driver.requestPermission()
    this.wasPromptDeclined = newStatus === 'denied'
    return newStatus
  }

  openSettings(): void {
    this.driver.openSettings().catch(this.crashReporter.reportError)
  }

  private wrapWithStop(callback: () => void): () => void {
    return () => {
      this.stop()
      callback()
    }
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation.then(operation).catch(this.crashReporter.reportError)
  }
}
