import type { AudioStreamBuffer } from 'expo-audio'

import type { CaptureStream } from '@/lib/audio/driver'

const PROCESSOR_NAME = 'capture'

/** Posts buffers of 100 ms at the context's sample rate, as the phone's stream does. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = []
  hasConnected = false
  process([[channel]]) {
    if (!channel) return !this.hasConnected
    this.hasConnected = true
    this.samples.push(...channel)
    if (this.samples.length >= sampleRate / 10) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)).buffer)
    }
    return true
  }
})`

let sharedContext: Promise<AudioContext> | undefined

async function createContext(): Promise<AudioContext> {
  const context = new AudioContext()
  const source = new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' })
  await context.audioWorklet.addModule(URL.createObjectURL(source))
  return context
}

/** The phone's stream has no voice processing either. */
export function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  })
}

export function closeMicrophone(mediaStream: MediaStream): void {
  mediaStream.getTracks().forEach((track) => track.stop())
}

export function createBrowserStream(): CaptureStream {
  const listeners = new Set<(buffer: AudioStreamBuffer) => void>()
  let stopCapture: (() => void) | undefined

  return {
    async start() {
      const context = await (sharedContext ??= createContext())
      const mediaStream = await openMicrophone()
      void context.resume()
      const source = context.createMediaStreamSource(mediaStream)
      const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 })
      const { sampleRate, currentTime: startTime } = context
      processor.port.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
        const timestamp = context.currentTime - startTime
        listeners.forEach((listener) => listener({ data, sampleRate, channels: 1, timestamp }))
      }
      source.connect(processor)
      stopCapture = () => {
        processor.port.close()
        source.disconnect()
        closeMicrophone(mediaStream)
      }
    },
    stop: () => stopCapture?.(),
    release: () => listeners.clear(),
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  }
}
