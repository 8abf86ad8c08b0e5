import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio'
import { openSettings } from 'expo-linking'
import { AccessibilityInfo } from 'react-native'
import {
  isBluetoothHeadphonesConnected,
  isWiredHeadphonesConnected,
} from 'react-native-device-info'

import type { AudioDriver, AudioRoute, PermissionStatus } from './driver'

/** expo-audio has no route getter and no route event. */
async function getRoute(): Promise<AudioRoute> {
  if (await isBluetoothHeadphonesConnected()) return 'bluetooth'
  return (await isWiredHeadphonesConnected()) ? 'wired' : 'speaker'
}

/** Android reports an expired "Only this time" grant as denied, although it prompts again. */
async function getPermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync()
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

export const deviceAudioDriver: AudioDriver = {
  // The recorder writes a file. A stream delivers buffers in memory only.
  createStream: (options) => new AudioModule.AudioStream(options),
  createPlayer: createAudioPlayer,
  setAudioMode: setAudioModeAsync,
  setIsAudioActive: setIsAudioActiveAsync,
  getRoute,
  getPermission,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
  openSettings,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
}
