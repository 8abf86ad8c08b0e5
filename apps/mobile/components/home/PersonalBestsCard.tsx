import { Card, CardHeader, Pill, SplitRow, Statistic } from '@/components/ui'
import type { CallStatistics } from '@/lib/database/callReads'

/** Renders nothing before the first deal. */
export function PersonalBestsCard({ statistics }: { statistics: CallStatistics }) {
  const { bestMarginKeptPercent, averageMarginKeptPercent, lastDeal } = statistics
  if (bestMarginKeptPercent === null || !lastDeal) return null

  const isLastDealBest = lastDeal.id === statistics.personalBestCallId
  return (
    <Card>
      <CardHeader
        label="Margin kept"
        trailing={isLastDealBest && <Pill label="Your best yet" tone="caution" size="small" />}
      />
      <SplitRow>
        <Statistic label="Personal best" value={`${bestMarginKeptPercent}%`} tone="positive" />
        <Statistic label="Last deal" value={`${lastDeal.marginKeptPercent}%`} />
        <Statistic label="Average" value={`${averageMarginKeptPercent}%`} />
      </SplitRow>
    </Card>
  )
}
