import type { ReactNode } from 'react'

import { Card, CardHeader, Pill, Text } from '@/components/ui'
import type { Moment, MomentKind } from '@/lib/calls/moments'
import type { EndedCall } from '@/lib/calls/types'
import { formatDuration, formatQuote, formatSignedMoney } from '@/lib/format'
import type { Tone } from '@/lib/theme'

export const MOMENT_STYLES: Record<MomentKind, { label: string; tone: Tone }> = {
  best: { label: 'Best moment', tone: 'positive' },
  costliest: { label: 'Costliest moment', tone: 'negative' },
}

export function PriceImpactPill({ moment }: { moment: Moment }) {
  const { tone } = MOMENT_STYLES[moment.kind]
  return <Pill label={formatSignedMoney(moment.priceImpact)} tone={tone} size="small" isFigure />
}

interface MomentCardProps {
  kind: MomentKind
  moment: Moment | null
  transcript: EndedCall['transcript']
  /** Shown only when there is a moment. */
  children?: ReactNode
}

export function MomentCard({ kind, moment, transcript, children }: MomentCardProps) {
  const { label, tone } = MOMENT_STYLES[kind]
  if (!moment) {
    return (
      <Card gap="$sm">
        <CardHeader label={label} />
        <Text>No clear moment.</Text>
      </Card>
    )
  }

  const turn = transcript.find(({ index }) => index === moment.turnIndex)
  return (
    <Card tone={tone} gap={10} testID={`${kind}-moment`}>
      <CardHeader
        label={turn ? `${label} · ${formatDuration(turn.tOffsetSec)}` : label}
        tone={tone}
        trailing={<PriceImpactPill moment={moment} />}
      />
      <Text variant="quote" testID={`${kind}-quote`}>
        {formatQuote(moment.quote)}
      </Text>
      <Text>{moment.note}</Text>
      {children}
    </Card>
  )
}

export function BetterLine({ text }: { text: string }) {
  return (
    <Card tone="buyer" isTinted gap={6} padding="$md" borderRadius="$control">
      <CardHeader label="Try instead" tone="buyer" />
      <Text variant="quote">{formatQuote(text)}</Text>
    </Card>
  )
}
