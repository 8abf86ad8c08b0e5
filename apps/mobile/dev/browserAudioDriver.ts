import type {
  AudioDriver,
  AudioRoute,
  ClipPlayer,
  PermissionStatus,
  PlaybackStatus,
} from '@/lib/audio/driver'

import { closeMicrophone, createBrowserStream, openMicrophone } from './browserMicrophone'

const ROUTES: AudioRoute[] = ['speaker', 'wired', 'bluetooth']

/** `localStorage.audioRoute = 'bluetooth'` simulates connecting a headset. */
function getRoute(): Promise<AudioRoute> {
  const storedRoute = localStorage.getItem('audioRoute')
  return Promise.resolve(ROUTES.find((route) => route === storedRoute) ?? 'speaker')
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' })
  return state === 'prompt' ? 'undetermined' : state
}

async function requestPermission(): Promise<PermissionStatus> {
  try {
    closeMicrophone(await openMicrophone())
    return 'granted'
  } catch {
    return 'denied'
  }
}

/** expo-audio's web player leaves the rejection of a blocked or interrupted play() unhandled. */
function createPlayer(url: string): ClipPlayer {
  const element = new Audio(url)
  const listeners = new Set<(status: PlaybackStatus) => void>()
  const emitEnd = (error: string | null) =>
    listeners.forEach((listener) => listener({ didJustFinish: error === null, error }))
  element.onended = () => emitEnd(null)
  element.onerror = () => emitEnd(`Media error ${element.error?.code}`)

  return {
    get currentTime() {
      return element.currentTime
    },
    get isBuffering() {
      return element.readyState < element.HAVE_FUTURE_DATA
    },
    get paused() {
      return element.paused
    },
    play: () => void element.play().catch((error: unknown) => emitEnd(String(error))),
    pause: () => element.pause(),
    remove: () => listeners.clear(),
    release: () => element.removeAttribute('src'),
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  }
}

export const browserAudioDriver: AudioDriver = {
  createStream: createBrowserStream,
  createPlayer,
  setAudioMode: () => Promise.resolve(),
  setIsAudioActive: () => Promise.resolve(),
  getRoute,
  getPermission,
  requestPermission,
  openSettings() {
    window.alert('Allow the microphone in this site’s settings, next to the address bar.')
    return Promise.resolve()
  },
  // A page cannot detect a screen reader, and React Native Web always reports one.
  isScreenReaderEnabled: () => Promise.resolve(false),
}
