// Behaves as expo-audio's Swift and Kotlin sources do, on the platform of the Jest preset.
import type { AudioMode, AudioPlayerOptions, AudioStreamBuffer } from 'expo-audio'
import { Platform } from 'react-native'

import type { AudioDriver, AudioRoute, CaptureStream, PermissionStatus } from '@/lib/audio/driver'

import { FakePlayer } from './fakeAudioPlayer'

const BUFFER_DURATION_MS = 100
const STREAM_START_DURATION_MS = 20
const isIos = Platform.OS === 'ios'

class FakeStream implements CaptureStream {
  private readonly listeners = new Set<(buffer: AudioStreamBuffer) => void>()
  private bufferTimer: ReturnType<typeof setInterval> | undefined
  isStreaming = false

  constructor(private readonly phone: FakeAudioDriver) {}

  async start(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, STREAM_START_DURATION_MS))
    if (this.phone.permission !== 'granted') throw new Error('Recording permission is not granted')
    if (this.isStreaming) return
    if (this.phone.isInPhoneCall) throw new Error('The microphone is held by the system')
    if (isIos) this.phone.category = 'record'
    this.isStreaming = true
    this.bufferTimer = setInterval(() => this.emitBuffer(), BUFFER_DURATION_MS)
  }

  stop(): void {
    this.isStreaming = false
    this.stall()
  }

  release(): void {
    this.listeners.clear()
  }

  /** Buffers stop without an event, and `isStreaming` stays true. */
  stall(): void {
    clearInterval(this.bufferTimer)
  }

  addListener(_eventName: string, listener: (buffer: AudioStreamBuffer) => void) {
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  emitBuffer(): void {
    const { inputSampleRate: sampleRate, inputAmplitude, players } = this.phone
    // There is no echo cancellation.
    if (players.some((player) => player.isAudible)) this.phone.echoBufferCount += 1
    const samples = new Float32Array((sampleRate * BUFFER_DURATION_MS) / 1000).fill(inputAmplitude)
    const buffer = { data: samples.buffer, sampleRate, channels: 1, timestamp: 0 }
    this.listeners.forEach((listener) => listener(buffer))
  }
}

export class FakeAudioDriver implements AudioDriver {
  permission: PermissionStatus = 'granted'
  /** The user's answer to the system prompt. */
  promptAnswer: PermissionStatus = 'granted'
  route: AudioRoute = 'speaker'
  hasScreenReader = false
  inputSampleRate = 16_000
  inputAmplitude = 0.25
  /** Load time by URL. `Infinity` never loads, and `'error'` fails. */
  loadTimesMs: Record<string, number | 'error'> = {}

  category: 'ambient' | 'playback' | 'playAndRecord' | 'record' = 'ambient'
  isAudioActive = true
  isInPhoneCall = false
  echoBufferCount = 0
  settingsOpenCount = 0
  /** The URLs that were audible from start to end, in order. */
  readonly playedUrls: string[] = []
  readonly streams: FakeStream[] = []
  readonly players: FakePlayer[] = []

  get isMicrophoneOpen(): boolean {
    return this.streams.some((stream) => stream.isStreaming)
  }

  get audibleUrls(): string[] {
    return this.players.filter((player) => player.isAudible).map((player) => player.url)
  }

  createStream(): CaptureStream {
    const stream = new FakeStream(this)
    this.streams.push(stream)
    return stream
  }

  createPlayer(url: string, options: AudioPlayerOptions): FakePlayer {
    const player = new FakePlayer(this, url, options)
    this.players.push(player)
    return player
  }

  setAudioMode({ playsInSilentMode, allowsRecording }: Partial<AudioMode>): Promise<void> {
    const audibleCategory = allowsRecording ? 'playAndRecord' : 'playback'
    this.category = playsInSilentMode ? audibleCategory : 'ambient'
    return Promise.resolve()
  }

  setIsAudioActive(isActive: boolean): Promise<void> {
    if (isIos && isActive && this.isInPhoneCall) return Promise.reject(new Error('Session is busy'))
    this.isAudioActive = isActive
    return Promise.resolve()
  }

  getRoute = () => Promise.resolve(this.category === 'record' ? 'speaker' : this.route)
  getPermission = () => Promise.resolve(this.permission)
  requestPermission = () => Promise.resolve((this.permission = this.promptAnswer))
  isScreenReaderEnabled = () => Promise.resolve(this.hasScreenReader)

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1
    return Promise.resolve()
  }

  changeRoute(route: AudioRoute): void {
    this.route = route
    this.stallStreams()
    if (isIos && route === 'speaker') this.players.forEach((player) => player.suspend())
  }

  startPhoneCall(): void {
    this.isInPhoneCall = true
    this.stallStreams()
    this.players.forEach((player) => player.suspend())
  }

  stallStreams(): void {
    this.streams.forEach((stream) => stream.stall())
  }
}
