import type { AudioStreamBuffer } from 'expo-audio'

export const SAMPLE_RATE_HZ = 16_000

const INT16_MAX = 32_767
const METER_FLOOR_DB = -55
const METER_CEILING_DB = -15

/**
 * Converts float32 buffers of any sample rate and channel count to 16 kHz mono PCM16. An output
 * sample is the mean of the input interval that it covers, which attenuates aliasing. The interval
 * that spans two buffers is carried over, so the output does not drift.
 */
export class Pcm16Encoder {
  private inputSampleRate = SAMPLE_RATE_HZ
  // An input sample weighs SAMPLE_RATE_HZ and an output sample inputSampleRate: both are integers.
  private accumulatedWeight = 0
  private weightedSum = 0

  encodeBuffer({ data, sampleRate, channels }: AudioStreamBuffer): Int16Array<ArrayBuffer> {
    if (sampleRate !== this.inputSampleRate) {
      this.inputSampleRate = sampleRate
      this.accumulatedWeight = this.weightedSum = 0
    }
    const input = new Float32Array(data)
    const output: number[] = []
    // Channels are interleaved, and the first one is used.
    for (let index = 0; index < input.length; index += channels) {
      this.addSample(Math.max(-1, Math.min(1, input[index] ?? 0)), output)
    }
    return Int16Array.from(output)
  }

  private addSample(sample: number, output: number[]): void {
    let remainingWeight = SAMPLE_RATE_HZ
    while (remainingWeight > 0) {
      const weight = Math.min(remainingWeight, this.inputSampleRate - this.accumulatedWeight)
      remainingWeight -= weight
      this.accumulatedWeight += weight
      this.weightedSum += sample * weight
      if (this.accumulatedWeight === this.inputSampleRate) {
        output.push(Math.round((this.weightedSum / this.inputSampleRate) * INT16_MAX))
        this.accumulatedWeight = this.weightedSum = 0
      }
    }
  }
}

/** Loudness for the level meter: 0 in a quiet room, 1 for loud speech. */
export function measureLevel(frame: Int16Array): number {
  if (frame.length === 0) return 0
  const meanSquare = frame.reduce((sum, sample) => sum + sample * sample, 0) / frame.length
  const levelDb = 20 * Math.log10(Math.sqrt(meanSquare) / INT16_MAX)
  return Math.max(0, Math.min(1, (levelDb - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB)))
}
