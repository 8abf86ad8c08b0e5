import type { AudioPlayerOptions } from 'expo-audio'
import { Platform } from 'react-native'

import type { ClipPlayer, PlaybackStatus } from '@/lib/audio/driver'

import type { FakeAudioDriver } from './fakeAudioDriver'

const CLIP_DURATION_MS = 1_000
const TICK_MS = 50
const SESSION_DEACTIVATION_DELAY_MS = 100
const isIos = Platform.OS === 'ios'

/** A clip of CLIP_DURATION_MS on the timeline of Jest's fake timers. */
export class FakePlayer implements ClipPlayer {
  private readonly listeners = new Set<(status: PlaybackStatus) => void>()
  private readonly tickTimer = setInterval(() => this.advancePosition(), TICK_MS)
  private ageMs = 0
  private positionMs = 0
  private audibleMs = 0
  private isPlayRequested = false
  isBuffering = true
  isReleased = false

  constructor(
    private readonly phone: FakeAudioDriver,
    readonly url: string,
    private readonly options: AudioPlayerOptions
  ) {}

  get currentTime(): number {
    this.assertNotReleased()
    return this.positionMs / 1000
  }

  /** Android also reports a buffering player as paused. */
  get paused(): boolean {
    return !this.isPlayRequested || (!isIos && this.isBuffering)
  }

  /** The ringer switch is on silent, so only the playback category is heard. */
  get isAudible(): boolean {
    return this.isPlayRequested && !this.isBuffering && this.phone.category === 'playback'
  }

  play(): void {
    this.assertNotReleased()
    if (isIos && this.phone.isInPhoneCall) throw new Error('Session activation failed')
    if (isIos || this.phone.isAudioActive) this.isPlayRequested = true
  }

  pause(): void {
    this.assertNotReleased()
    this.isPlayRequested = false
    if (isIos && !this.options.keepAudioSessionActive) {
      setTimeout(() => this.phone.stallStreams(), SESSION_DEACTIVATION_DELAY_MS)
    }
  }

  /** A pause by the system, which emits no status. */
  suspend(): void {
    this.isPlayRequested = false
  }

  remove(): void {
    this.assertNotReleased()
  }

  release(): void {
    this.isReleased = true
    clearInterval(this.tickTimer)
  }

  addListener(_eventName: string, listener: (status: PlaybackStatus) => void) {
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  private advancePosition(): void {
    const loadTimeMs = this.phone.loadTimesMs[this.url] ?? 0
    if (loadTimeMs === 'error') return this.emitLastStatus({ didJustFinish: false, error: '404' })
    this.ageMs += TICK_MS
    this.isBuffering = this.ageMs < loadTimeMs
    if (this.isBuffering || !this.isPlayRequested) return

    this.positionMs += TICK_MS
    if (this.isAudible) this.audibleMs += TICK_MS
    if (this.positionMs < CLIP_DURATION_MS) return
    if (this.audibleMs === CLIP_DURATION_MS) this.phone.playedUrls.push(this.url)
    this.pause()
    this.emitLastStatus({ didJustFinish: true, error: null })
  }

  private emitLastStatus(status: PlaybackStatus): void {
    clearInterval(this.tickTimer)
    this.listeners.forEach((listener) => listener(status))
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released')
  }
}
