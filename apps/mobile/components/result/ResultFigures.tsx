import { CountUpMoney, NumberRow, RowCard, Skeleton } from '@/components/ui'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import type { EndedCall } from '@/lib/calls/types'
import { formatDuration, formatMoney, formatRate, getFirstName } from '@/lib/format'
import { radii } from '@/lib/theme'

export function DealFigures({ call }: { call: EndedCall }) {
  const user = useCurrentUser()
  // A cached balance predates this deal, so only one fetched since then is shown.
  const balance = user.isFetchedAfterMount && user.isSuccess ? user.data.commissionBalance : null
  const isBalanceVisible = !call.retryOf && (balance !== null || user.isFetching)
  if (call.retryOf && call.addOns.length === 0) return null

  return (
    <RowCard>
      {call.retryOf ? null : (
        <NumberRow
          label={`Commission, ${formatRate(call.sector.commissionRate)}`}
          value={<CountUpMoney cents={call.commissionEarned} isSigned tone="positive" />}
        />
      )}
      {isBalanceVisible ? (
        <NumberRow
          label="New balance"
          value={
            balance === null ? (
              <Skeleton width={72} height={18} radius={radii.small} />
            ) : (
              <CountUpMoney
                cents={balance}
                initialCents={Math.max(0, balance - call.commissionEarned)}
              />
            )
          }
        />
      ) : null}
      {call.addOns.map(({ id, label, cost }) => (
        <NumberRow key={id} label={`Included: ${label}`} value={formatMoney(cost)} tone="neutral" />
      ))}
    </RowCard>
  )
}

export function NoDealFigures({ call }: { call: EndedCall }) {
  const name = getFirstName(call.persona.publicName)
  return (
    <RowCard>
      <NumberRow label="List price" value={formatMoney(call.listPrice)} />
      {call.lastBuyerOffer === null ? (
        <NumberRow label="Call length" value={formatDuration(call.durationSec)} />
      ) : (
        <NumberRow
          label={`${name}’s last offer`}
          value={formatMoney(call.lastBuyerOffer)}
          tone="buyer"
        />
      )}
      {call.coaching ? (
        <NumberRow
          label="Could have paid"
          value={formatMoney(call.coaching.budgetMax)}
          tone="buyer"
        />
      ) : null}
      <NumberRow label="Commission" value={formatMoney(call.commissionEarned)} tone="neutral" />
    </RowCard>
  )
}
