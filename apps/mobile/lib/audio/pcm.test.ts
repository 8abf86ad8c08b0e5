import { measureLevel, Pcm16Encoder } from './pcm'

function buildBuffer(samples, sampleRate = 16_000, channels = 1) {
  return { data: Float32Array.from(samples).buffer, sampleRate, channels, timestamp: 0 }
}

const encodeSamples = (...args) => [...new Pcm16Encoder().encodeBuffer(buildBuffer(...args))]

describe('Pcm16Encoder', () => {
  it('scales 16 kHz samples to 16 bits', () => {
    expect(encodeSamples([0, 0.5, -1])).toEqual([0, 16_384, -32_767])
  })

  it('clips samples beyond full scale', () => {
    expect(encodeSamples([1.5, -1.5])).toEqual([32_767, -32_767])
  })

  it('averages each three samples at 48 kHz', () => {
    expect(encodeSamples([1, 1, 1, 0, 0.75, 0], 48_000)).toEqual([32_767, 8_192])
  })

  it('doubles each sample at 8 kHz', () => {
    expect(encodeSamples([1, 0], 8_000)).toEqual([32_767, 32_767, 0, 0])
  })

  it('keeps the first channel of a stereo buffer', () => {
    expect(encodeSamples([1, 0, -1, 0], 16_000, 2)).toEqual([32_767, -32_767])
  })

  it('does not drift over uneven buffers at 44.1 kHz', () => {
    const encoder = new Pcm16Encoder()
    const frames = Array.from({ length: 441 }, () =>
      encoder.encodeBuffer(buildBuffer(new Array(100).fill(0), 44_100))
    )

    expect(frames.reduce((sampleCount, frame) => sampleCount + frame.length, 0)).toBe(16_000)
  })

  it('follows a change of sample rate', () => {
    const encoder = new Pcm16Encoder()
    encoder.encodeBuffer(buildBuffer([1, 1], 48_000))

    expect([...encoder.encodeBuffer(buildBuffer([0.5]))]).toEqual([16_384])
  })
})

describe('measureLevel', () => {
  it.each([
    [[], 0],
    [[0, 0], 0],
    [[583, -583], 0.5],
    [[20_000, -20_000], 1],
  ])('measures %j as %d', (samples, expectedLevel) => {
    expect(measureLevel(Int16Array.from(samples))).toBeCloseTo(expectedLevel)
  })
})
