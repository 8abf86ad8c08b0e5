import { AudioModule, getRecordingPermissionsAsync } from 'expo-audio'
import {
  isBluetoothHeadphonesConnected,
  isWiredHeadphonesConnected,
} from 'react-native-device-info'

import { deviceAudioDriver } from './deviceAudioDriver'

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ status: 'denied', granted: false }),
}))
jest.mock('react-native-device-info', () => ({
  isBluetoothHeadphonesConnected: jest.fn(),
  isWiredHeadphonesConnected: jest.fn(),
}))

it.each([
  [false, false, 'speaker'],
  [true, false, 'wired'],
  [false, true, 'bluetooth'],
])('reads wired=%s and bluetooth=%s as %s', async (isWired, isBluetooth, expectedRoute) => {
  isWiredHeadphonesConnected.mockResolvedValue(isWired)
  isBluetoothHeadphonesConnected.mockResolvedValue(isBluetooth)

  expect(await deviceAudioDriver.getRoute()).toBe(expectedRoute)
})

it('captures with a stream, which writes no file', () => {
  const stream = deviceAudioDriver.createStream({
    sampleRate: 16_000,
    channels: 1,
    encoding: 'float32',
  })

  expect(stream).toBeInstanceOf(AudioModule.AudioStream)
})

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  getRecordingPermissionsAsync.mockResolvedValue(response)

  expect(await deviceAudioDriver.getPermission()).toBe(expectedStatus)
})

it('returns the answer to the permission prompt', async () => {
  expect(await deviceAudioDriver.requestPermission()).toBe('denied')
})
