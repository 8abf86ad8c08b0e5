import { useEffect } from 'react'
import {
  cancelAnimation,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

const SYLLABLE_LEVELS = [0.9, 0.35, 0.7, 0.2, 1, 0.45, 0.8, 0.15]
const SYLLABLE_DURATION_MS = 170
const REDUCED_MOTION_LEVEL = 0.8

/** A level from 0 to 1 that moves at the pace of speech while `isActive`. */
export function useSpeechPulse(isActive: boolean): SharedValue<number> {
  const isMotionReduced = useReducedMotion()
  const pulse = useSharedValue(0)
  useEffect(() => {
    const animateTo = (level: number) => withTiming(level, { duration: SYLLABLE_DURATION_MS })
    if (!isActive) pulse.set(animateTo(0))
    else if (isMotionReduced) pulse.set(REDUCED_MOTION_LEVEL)
    else pulse.set(withRepeat(withSequence(...SYLLABLE_LEVELS.map(animateTo)), -1))
    return () => cancelAnimation(pulse)
  }, [isActive, isMotionReduced, pulse])
  return pulse
}
