import { Card, CardHeader, Pill, SplitRow, Statistic } from '@/components/ui'
import type { CallStatistics } from '@/lib/database/callReads'

/** Renders nothing before the first deal. */
export function PersonalBestsCard({ statistics }: { statistics: CallStatistics }) {
  const { bestMarginKeptPercent, averageMarginKeptPercent, lastDeal } = statistics
  if (bestMarginKeptPercent === null || !lastDeal) return null

  // A best that equals the average has beaten no other deal.
  const isLastDealBest =
    lastDeal.marginKeptPercent === bestMarginKeptPercent &&
    bestMarginKeptPercent !== averageMarginKeptPercent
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
