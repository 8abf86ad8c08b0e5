import ArrowRight from 'lucide-react-native/icons/arrow-right'

import { Card, CardHeader, Icon, SplitRow, Statistic, Text } from '@/components/ui'
import { formatMoney } from '@/lib/format'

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

export function RetryComparison({ original, retry }: { original: CallScore; retry: CallScore }) {
  return (
    <Card>
      <CardHeader label="Same buyer, second try" />
      <SplitRow columnGap="$sm">
        <Statistic
          label="First try"
          labelPosition="above"
          variant="figure"
          tone="neutral"
          value={formatScore(original)}
        />
        <Icon icon={ArrowRight} size={16} tone="neutral" />
        <Statistic
          label="This retry"
          labelPosition="above"
          variant="figure"
          tone={OUTCOME_STYLES[retry.outcome].tone}
          value={formatScore(retry)}
        />
      </SplitRow>
      <Text variant="bodyStrong">{describeDifference(original, retry)}</Text>
      <Text variant="secondary">
        A retry is practice: no commission, and no effect on your skills.
      </Text>
    </Card>
  )
}
