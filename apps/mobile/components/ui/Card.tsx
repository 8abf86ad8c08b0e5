import type { GetProps } from '@tamagui/core'
import type { ReactNode } from 'react'

import { colors, type Tone, tones } from '@/lib/theme/tokens'

import { SplitRow, YStack } from './Stacks'
import { Text } from './Text'

interface CardProps extends GetProps<typeof YStack> {
  /** Colors the border, and the background too when `isTinted`. */
  tone?: Tone
  isTinted?: boolean
}

export function Card({ tone = 'neutral', isTinted = false, ...props }: CardProps) {
  return (
    <YStack
      padding="$card"
      gap="$md"
      borderRadius="$card"
      borderWidth={1}
      borderColor={tones[tone].border}
      backgroundColor={isTinted ? tones[tone].fill : colors.card}
      {...props}
    />
  )
}

interface CardHeaderProps {
  label: string
  tone?: Tone
  trailing?: ReactNode
}

export function CardHeader({ label, tone, trailing }: CardHeaderProps) {
  return (
    <SplitRow>
      <Text variant="label" tone={tone} role="heading">
        {label}
      </Text>
      {trailing}
    </SplitRow>
  )
}
