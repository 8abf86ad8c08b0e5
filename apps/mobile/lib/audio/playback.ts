import type { AudioMode } from 'expo-audio'
import { Platform } from 'react-native'

import type { AudioDriver, ClipPlayer } from './driver'

/** Without `allowsRecording`, iOS uses the playback category, which never picks the earpiece. */
export const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
}

/** iOS emits no reliable status when the system pauses a player, so the player is polled. */
const POLL_INTERVAL_MS = 200
/** Two polls, so that a clip whose `didJustFinish` is still queued is not played again. */
const RESUME_DELAY_MS = 400
const INTERRUPTION_TIMEOUT_MS = 1_600
const LOAD_TIMEOUT_MS = 5_000

export interface PlaybackOptions {
  /** Every clip has ended. A clip that could not be loaded is skipped and sets `hasFailedClip`. */
  onFinish: (result: { hasFailedClip: boolean }) => void
  /** A phone call or another app has taken the audio output. */
  onInterruption: () => void
}

interface Clip {
  player: ClipPlayer
  hasFailed: boolean
}

/** Plays clips whole and in the order of `enqueueClip`. Each starts loading when it is enqueued. */
export class Playback {
  private readonly queue: Clip[] = []
  private pollTimer: ReturnType<typeof setInterval> | undefined
  private phase: 'preparing' | 'ready' | 'stopped' = 'preparing'
  private isQueueClosed = false
  private hasFailedClip = false

  constructor(
    private readonly driver: AudioDriver,
    private readonly options: PlaybackOptions
  ) {}

  async start(): Promise<void> {
    try {
      // Capture leaves iOS in the record-only category, in which playback is silent.
      await this.driver.setAudioMode(PLAYBACK_MODE)
      await this.driver.setIsAudioActive(true)
    } catch {
      if (this.phase !== 'stopped') this.options.onInterruption()
      return
    }
    if (this.phase === 'stopped') return
    this.phase = 'ready'
    this.playNextClip()
  }

  enqueueClip(url: string): void {
    if (this.phase === 'stopped' || this.isQueueClosed) return
    // By default iOS deactivates the session 100 ms after a clip, which would stop the next capture.
    const player = this.driver.createPlayer(url, { keepAudioSessionActive: true })
    const clip = { player, hasFailed: false }
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) clip.hasFailed = true
      if (didJustFinish || error) this.finishClip(clip)
    })
    this.queue.push(clip)
    if (this.queue.length === 1) this.playNextClip()
  }

  /** No more clips follow. */
  closeQueue(): void {
    if (this.isQueueClosed) return
    this.isQueueClosed = true
    if (this.queue.length === 0) this.playNextClip()
  }

  /** No callback runs after this call. */
  stop(): void {
    this.phase = 'stopped'
    clearInterval(this.pollTimer)
    this.queue.splice(0).forEach(({ player }) => disposePlayer(player))
  }

  private playNextClip(): void {
    if (this.phase !== 'ready') return
    const [clip] = this.queue
    if (!clip) {
      if (this.isQueueClosed) this.options.onFinish({ hasFailedClip: this.hasFailedClip })
    } else if (clip.hasFailed) {
      this.finishClip(clip)
    } else {
      this.monitorClip(clip)
      this.startPlayer(clip.player)
    }
  }

  private startPlayer(player: ClipPlayer): void {
    try {
      player.play()
    } catch {
      // iOS refuses to activate the session during a phone call.
      this.options.onInterruption()
    }
  }

  private monitorClip(clip: Clip): void {
    const { player } = clip
    let lastPositionSec = 0
    let stalledMs = 0
    let pausedMs = 0
    this.pollTimer = setInterval(() => {
      const positionSec = player.currentTime
      stalledMs = positionSec === lastPositionSec ? stalledMs + POLL_INTERVAL_MS : 0
      pausedMs = player.paused && !player.isBuffering ? pausedMs + POLL_INTERVAL_MS : 0
      lastPositionSec = positionSec

      if (pausedMs >= INTERRUPTION_TIMEOUT_MS) {
        this.options.onInterruption()
      } else if (stalledMs >= LOAD_TIMEOUT_MS) {
        clip.hasFailed = true
        this.finishClip(clip)
      } else if (pausedMs >= RESUME_DELAY_MS && Platform.OS !== 'android') {
        // iOS pauses when a headset is removed. Android pauses only when it loses audio focus, and
        // play() there would speak over the phone call that took it.
        this.startPlayer(player)
      }
    }, POLL_INTERVAL_MS)
  }

  private finishClip(clip: Clip): void {
    if (this.phase !== 'ready' || clip !== this.queue[0]) return
    clearInterval(this.pollTimer)
    this.queue.shift()
    this.hasFailedClip ||= clip.hasFailed
    disposePlayer(clip.player)
    this.playNextClip()
  }
}

function disposePlayer(player: ClipPlayer): void {
  // remove() only unregisters the player: it neither silences nor frees it.
  player.pause()
  player.remove()
  player.release()
}
