import { AccessibilityInfo } from 'react-native'

import { advanceTimers } from '@/test/timers'
import { createVoiceServices } from '@/test/voiceServices'

let phone, audio

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllTimers()
  const voice = createVoiceServices()
  phone = voice.phone
  audio = voice.services.audio
})

function startCapture() {
  const listener = { onStart: jest.fn(), onFrame: jest.fn(), onInterruption: jest.fn() }
  audio.startCapture({ announcement: 'Your turn.', ...listener })
  return listener
}

function playClips(...urls) {
  const listener = { onFinish: jest.fn(), onInterruption: jest.fn() }
  const queue = audio.startPlayback(listener)
  urls.forEach((url) => queue.enqueueClip(url))
  queue.closeQueue()
  return listener
}

describe('capture', () => {
  it.each([16_000, 44_100, 48_000])(
    'delivers 16 kHz frames from a %d Hz stream',
    async (sampleRate) => {
      phone.inputSampleRate = sampleRate
      const { onFrame } = startCapture()
      await advanceTimers(150)

      expect(onFrame.mock.calls).toEqual([[new Int16Array(1_600).fill(8_192)]])
    }
  )

  it('restarts within 1 s when connecting earbuds stops the stream', async () => {
    const { onFrame } = startCapture()
    await advanceTimers(150)
    phone.changeRoute('bluetooth')
    onFrame.mockClear()
    await advanceTimers(1_000)

    expect(onFrame).toHaveBeenCalledTimes(5)
  })

  it('reports one start and no interruption over many route changes', async () => {
    const { onStart, onInterruption } = startCapture()
    for (const route of ['wired', 'speaker', 'bluetooth', 'speaker', 'wired']) {
      phone.changeRoute(route)
      await advanceTimers(1_000)
    }

    expect([onStart.mock.calls.length, onInterruption.mock.calls.length]).toEqual([1, 0])
  })

  it('reports an interruption when a phone call takes the microphone', async () => {
    const { onInterruption } = startCapture()
    await advanceTimers(150)
    phone.startPhoneCall()
    await advanceTimers(5_000)

    expect(onInterruption).toHaveBeenCalledTimes(1)
  })

  it('closes the microphone when stopped during a start', async () => {
    const { onStart } = startCapture()
    await advanceTimers(5)
    audio.stop()
    await advanceTimers(1_000)

    expect(phone.isMicrophoneOpen).toBe(false)
    expect(onStart).not.toHaveBeenCalled()
  })

  it('keeps the microphone closed while the screen reader announces the turn', async () => {
    phone.hasScreenReader = true
    startCapture()
    await advanceTimers(1_100)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your turn.')
    expect(phone.isMicrophoneOpen).toBe(false)
  })

  it('opens the microphone after the announcement', async () => {
    phone.hasScreenReader = true
    startCapture()
    await advanceTimers(1_300)

    expect(phone.isMicrophoneOpen).toBe(true)
  })

  it('keeps delivering frames right after playback', async () => {
    playClips('a')
    await advanceTimers(1_000)
    const { onFrame } = startCapture()
    await advanceTimers(450)

    expect(onFrame).toHaveBeenCalledTimes(4)
  })
})

describe('playback', () => {
  it('plays each clip whole and in order despite jitter', async () => {
    phone.loadTimesMs = { a: 400, b: 0, c: 2_600 }
    playClips('a', 'b', 'c')
    await advanceTimers(4_000)

    expect(phone.playedUrls).toEqual(['a', 'b', 'c'])
  })

  it('does not finish while more clips may follow', async () => {
    const onFinish = jest.fn()
    audio.startPlayback({ onFinish, onInterruption: jest.fn() }).enqueueClip('a')
    await advanceTimers(3_000)

    expect(onFinish).not.toHaveBeenCalled()
  })

  it('plays on the loudspeaker after capture, with the ringer off', async () => {
    startCapture()
    await advanceTimers(200)
    playClips('a')
    await advanceTimers(200)

    expect([phone.category, phone.audibleUrls]).toEqual(['playback', ['a']])
  })

  it('never plays into an open microphone, even one that was still starting', async () => {
    startCapture()
    await advanceTimers(5)
    playClips('a')
    await advanceTimers(1_200)

    expect([phone.playedUrls, phone.echoBufferCount]).toEqual([['a'], 0])
  })

  it('is audible again within 1 s of removing earbuds', async () => {
    playClips('a')
    await advanceTimers(100)
    phone.changeRoute('speaker')
    await advanceTimers(600)

    expect(phone.audibleUrls).toEqual(['a'])
  })

  it('reports an interruption and stays silent during a phone call', async () => {
    const { onInterruption } = playClips('a')
    await advanceTimers(300)
    phone.startPhoneCall()
    await advanceTimers(5_000)

    expect(onInterruption).toHaveBeenCalledTimes(1)
    expect(phone.playedUrls).toEqual([])
  })

  it.each(['error', Infinity])('skips a clip whose load time is %s', async (loadTime) => {
    phone.loadTimesMs = { b: loadTime }
    const { onFinish } = playClips('a', 'b', 'c')
    await advanceTimers(8_000)

    expect(phone.playedUrls).toEqual(['a', 'c'])
    expect(onFinish.mock.calls).toEqual([[{ hasFailedClip: true }]])
  })

  it('silences and frees every player when stopped', async () => {
    playClips('a', 'b')
    await advanceTimers(300)
    audio.stop()

    expect(phone.audibleUrls).toEqual([])
    expect(phone.players.map((player) => player.isReleased)).toEqual([true, true])
  })

  it('plays again after the session was released', async () => {
    audio.release()
    playClips('a')
    await advanceTimers(1_100)

    expect(phone.playedUrls).toEqual(['a'])
  })
})

describe('session', () => {
  it('is deactivated on release, so that other apps can resume', async () => {
    startCapture()
    await advanceTimers(200)
    audio.release()
    await advanceTimers(0)

    expect([phone.isAudioActive, phone.isMicrophoneOpen]).toEqual([false, false])
  })

  it('keeps reporting the headset during capture', async () => {
    phone.route = 'bluetooth'
    await audio.getRoute()
    startCapture()
    await advanceTimers(200)

    expect(await audio.getRoute()).toBe('bluetooth')
  })

  it('prompts for a permission that was never answered', async () => {
    phone.permission = 'undetermined'

    expect(await audio.requestPermission()).toBe('granted')
  })

  it('reports a declined prompt as denied although Android would prompt again', async () => {
    Object.assign(phone, { permission: 'undetermined', promptAnswer: 'denied' })
    await audio.requestPermission()
    phone.permission = 'undetermined'

    expect(await audio.getPermission()).toBe('denied')
  })

  it('does not prompt again after a denial', async () => {
    phone.permission = 'denied'

    expect(await audio.requestPermission()).toBe('denied')
  })
})
