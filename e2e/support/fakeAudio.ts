import { execFile } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { promisify } from 'node:util'

import { test, type Page } from '@playwright/test'

declare global {
  interface Window {
    playIntoMicrophone: (base64Wav: string) => Promise<void>
    finishedClipCount: number
  }
}

/**
 * Runs in the page. Replaces the beep of Chromium's fake microphone with silence that a test can
 * speak into. The speech enters the app's own audio graph, because a MediaStream between two
 * graphs drops samples on a loaded machine.
 */
export function installFakeMicrophone(): void {
  let input: GainNode | undefined

  AudioContext.prototype.createMediaStreamSource = function (this: AudioContext) {
    input = new GainNode(this)
    // A node with no active input outputs no samples, not silence.
    const silence = new ConstantSourceNode(this, { offset: 0 })
    silence.connect(input)
    silence.start()
    return input as AudioNode as MediaStreamAudioSourceNode
  }

  window.playIntoMicrophone = async (base64Wav) => {
    if (!input) throw new Error('The app has not opened the microphone.')
    const bytes = Uint8Array.from(atob(base64Wav), (character) => character.charCodeAt(0))
    const buffer = await input.context.decodeAudioData(bytes.buffer)
    const speech = new AudioBufferSourceNode(input.context, { buffer })
    speech.connect(input)
    speech.start()
  }
}

/** Runs in the page. Counts the clips that play to their end. */
export function installPlaybackCounter(): void {
  window.finishedClipCount = 0
  window.Audio = class extends Audio {
    constructor(url?: string) {
      super(url)
      this.addEventListener('ended', () => window.finishedClipCount++)
    }
  }
}

export function getFinishedClipCount(page: Page): Promise<number> {
  return page.evaluate(() => window.finishedClipCount)
}

/** Synthesizes `text` with flite and starts to play it into the open microphone. */
export async function speakIntoMicrophone(page: Page, text: string): Promise<void> {
  const filePath = test.info().outputPath('utterance.wav')
  await promisify(execFile)('flite', ['-voice', 'rms', '-t', text, '-o', filePath])
  const base64Wav = await readFile(filePath, 'base64')
  await page.evaluate((wav) => window.playIntoMicrophone(wav), base64Wav)
}
