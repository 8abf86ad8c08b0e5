import { Card, SplitRow, Statistic } from '@/components/ui'
import type { CallStatistics } from '@/lib/database/callReads'

function formatPercent(percent: number | null | undefined): string {
  return typeof percent === 'number' ? `${percent}%` : '–'
}

export function HistorySummary({ statistics }: { statistics: CallStatistics | undefined }) {
  return (
    <Card>
      <SplitRow>
        <Statistic
          label={statistics?.callCount === 1 ? 'Call' : 'Calls'}
          value={statistics?.callCount.toLocaleString('en-US') ?? '–'}
        />
        <Statistic label="Closed" value={formatPercent(statistics?.closedPercent)} />
        <Statistic
          label="Margin kept"
          value={formatPercent(statistics?.averageMarginKeptPercent)}
        />
      </SplitRow>
    </Card>
  )
}
