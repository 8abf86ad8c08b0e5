import { AudioModule } from 'expo-audio'
import {
  isBluetoothHeadphonesConnected,
  isWiredHeadphonesConnected,
} from 'react-native-device-info'

import { deviceAudioDriver } from './deviceAudioDriver'

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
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

it('reads the permission status without prompting', async () => {
  expect(await deviceAudioDriver.getPermission()).toBe('undetermined')
})

it('returns the answer to the permission prompt', async () => {
  expect(await deviceAudioDriver.requestPermission()).toBe('denied')
})
