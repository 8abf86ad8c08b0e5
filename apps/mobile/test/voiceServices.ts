import { HalfDuplexAudio } from '@/lib/audio/halfDuplexAudio'
import { FakeAudioDriver } from '@/test/fakeAudioDriver'
import { FakeSocketServer } from '@/test/fakeSockets'

/** The real audio layer on a fake phone, and a fake socket server. An audio error fails the test. */
export function createVoiceServices(phoneState: Partial<FakeAudioDriver> = {}) {
  const phone = Object.assign(new FakeAudioDriver(), phoneState)
  const socketServer = new FakeSocketServer()
  const audio = new HalfDuplexAudio(phone, {
    reportError(error) {
      setTimeout(() => {
        throw error
      })
    },
  })
  return { phone, socketServer, services: { audio, createWebSocket: socketServer.createWebSocket } }
}
