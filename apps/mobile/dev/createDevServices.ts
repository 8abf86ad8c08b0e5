import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { HalfDuplexAudio } from '@/lib/audio/halfDuplexAudio'
import { createBilling } from '@/lib/billing/billing'
import { createDeviceServices } from '@/lib/services/createDeviceServices'
import type { Services } from '@/lib/services/types'

import { browserAudioDriver } from './browserAudioDriver'
import { browserSharing } from './browserSharing'
import { createFakeStore } from './fakeStore'
import { createTestIdentity } from './testIdentity'

const DEFAULT_API_PORT = '8000'
const isBrowser = Platform.OS === 'web'

/** The server runs on the machine that served the bundle, so a phone on its network reaches it. */
function getDevApiUrl(): string {
  const bundleHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri
  if (!bundleHost) throw new Error('The dev entry must be served by `npm run dev`')
  const { hostname } = new URL(`http://${bundleHost}`)
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`
}

/** Replacements for the adapters that exist only on a phone. */
const browserServices: Partial<Services> = {
  secureStorage: AsyncStorage,
  sharing: browserSharing,
  audio: new HalfDuplexAudio(browserAudioDriver, { reportError: console.error }),
}

/** `?store=none` in the preview's URL shows billing as a release build has it. */
function isStoreDisabled(): boolean {
  return isBrowser && new URLSearchParams(window.location.search).get('store') === 'none'
}

export function createDevServices(): Services {
  const apiUrl = getDevApiUrl()
  return {
    ...createDeviceServices(apiUrl),
    ...(isBrowser ? browserServices : {}),
    identity: createTestIdentity(apiUrl),
    billing: createBilling(isStoreDisabled() ? null : createFakeStore(apiUrl)),
  }
}
