import type {
  AudioMode,
  AudioPlayerOptions,
  AudioStatus,
  AudioStreamBuffer,
  AudioStreamOptions,
} from 'expo-audio'

export type AudioRoute = 'speaker' | 'wired' | 'bluetooth'
/** `undetermined` means that the system prompt can be shown. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined'
export type PlaybackStatus = Pick<AudioStatus, 'didJustFinish' | 'error'>

interface Subscription {
  remove: () => void
}

/** The members of expo-audio's `AudioStream` that the app uses. */
export interface CaptureStream {
  start: () => Promise<void>
  stop: () => void
  release: () => void
  addListener: (
    eventName: 'audioStreamBuffer',
    listener: (buffer: AudioStreamBuffer) => void
  ) => Subscription
}

/** The members of expo-audio's `AudioPlayer` that the app uses. */
export interface ClipPlayer {
  readonly currentTime: number
  readonly isBuffering: boolean
  readonly paused: boolean
  play: () => void
  pause: () => void
  remove: () => void
  release: () => void
  addListener: (
    eventName: 'playbackStatusUpdate',
    listener: (status: PlaybackStatus) => void
  ) => Subscription
}

/** The native calls under a drill or a call. It holds no state, so a fake replaces only the phone. */
export interface AudioDriver {
  createStream: (options: Required<Omit<AudioStreamOptions, 'onBuffer'>>) => CaptureStream
  createPlayer: (url: string, options: AudioPlayerOptions) => ClipPlayer
  setAudioMode: (mode: Partial<AudioMode>) => Promise<void>
  setIsAudioActive: (isActive: boolean) => Promise<void>
  getRoute: () => Promise<AudioRoute>
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  openSettings: () => Promise<void>
  isScreenReaderEnabled: () => Promise<boolean>
}
