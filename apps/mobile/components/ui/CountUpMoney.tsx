import { useEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { formatMoney, formatSignedMoney } from '@/lib/format'
import { motion } from '@/lib/theme/tokens'

import { Text, type TextProps } from './Text'

function useCountUp(targetCents: number, initialCents: number): number {
  const isMotionReduced = useReducedMotion()
  const [displayedCents, setDisplayedCents] = useState(initialCents)
  const latestCents = useRef(initialCents)

  useEffect(() => {
    const startCents = latestCents.current
    if (isMotionReduced || startCents === targetCents) return
    let startTimeMs: number | undefined
    let frameId = requestAnimationFrame(function renderFrame(timeMs) {
      startTimeMs ??= timeMs
      const progress = Math.min(1, (timeMs - startTimeMs) / motion.countUpDurationMs)
      // Steps are whole dollars, so that decimals do not flicker in and out.
      const remainingDollars = Math.round(((targetCents - startCents) * (1 - progress) ** 3) / 100)
      latestCents.current = targetCents - remainingDollars * 100
      setDisplayedCents(latestCents.current)
      if (progress < 1) frameId = requestAnimationFrame(renderFrame)
    })
    return () => cancelAnimationFrame(frameId)
  }, [isMotionReduced, targetCents])

  return isMotionReduced ? targetCents : displayedCents
}

interface CountUpMoneyProps extends Omit<TextProps, 'children'> {
  cents: number
  /** Where the first count starts. Later counts start from the displayed amount. */
  initialCents?: number
  isSigned?: boolean
}

export function CountUpMoney({
  cents,
  initialCents = 0,
  isSigned = false,
  variant = 'figure',
  ...props
}: CountUpMoneyProps) {
  const displayedCents = useCountUp(cents, initialCents)
  return (
    <Text variant={variant} {...props}>
      {isSigned ? formatSignedMoney(displayedCents) : formatMoney(displayedCents)}
    </Text>
  )
}
