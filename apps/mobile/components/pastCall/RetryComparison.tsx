import { Card, CardHeader, Statistic, Text, XStack } from '@/components/ui'
import { formatMoney } from '@/lib/format'
import type { Tone } from '@/lib/theme'

import { type CallScore, formatScore, OUTCOME_STYLES } from './outcomes'

function describeDifference(original: CallScore, retry: CallScore): string {
  if (retry.agreedPrice === null) {
    return original.agreedPrice === null ? 'No deal either time.' : 'The first try got the deal.'
  }
  if (original.agreedPrice === null) return 'This time you got the deal.'
  const difference = retry.agreedPrice - original.agreedPrice
  if (difference === 0) return 'The same price both times.'
  return `${formatMoney(Math.abs(difference))} ${difference > 0 ? 'more' : 'less'} than your first try.`
}

function ScoreTile({ label, score, tone }: { label: string; score: CallScore; tone: Tone }) {
  return (
    <Card tone={tone} isTinted flexGrow={1} padding={10} borderRadius="$control">
      <Statistic
        label={label}
        labelPosition="above"
        variant={score.agreedPrice === null ? 'title' : 'figureMedium'}
        tone={tone}
        value={formatScore(score)}
      />
    </Card>
  )
}

export function RetryComparison({ original, retry }: { original: CallScore; retry: CallScore }) {
  return (
    <Card>
      <CardHeader label="Same buyer, second try" />
      <XStack gap="$sm" flexWrap="wrap" alignItems="stretch">
        <ScoreTile label="First try" score={original} tone="neutral" />
        <ScoreTile label="This retry" score={retry} tone={OUTCOME_STYLES[retry.outcome].tone} />
      </XStack>
      <Text variant="bodyStrong">{describeDifference(original, retry)}</Text>
      <Text variant="secondary">
        A retry is practice: no commission, and no effect on your skills.
      </Text>
    </Card>
  )
}
