import { useStore } from 'zustand'

import { Card, SplitRow, Statistic } from '@/components/ui'
import type { LiveCall } from '@/lib/api/generated/types.gen'
import { formatMoney, getFirstName } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import type { CallStore } from '@/stores/callStore'

function Offer({ label, price, tone }: { label: string; price: number | null; tone: Tone }) {
  return (
    <Statistic
      label={label}
      labelPosition="above"
      variant="figure"
      value={price === null ? '—' : formatMoney(price)}
      tone={price === null ? 'neutral' : tone}
    />
  )
}

export function OffersCard({ store, call }: { store: CallStore; call: LiveCall }) {
  const { sellerOffer, buyerOffer } = useStore(store, (state) => state.negotiation)
  const buyerName = getFirstName(call.persona.publicName)
  return (
    <Card paddingVertical={10} paddingHorizontal="$gap">
      <SplitRow columnGap="$xs">
        <Offer label="List" price={call.product.listPrice} tone="neutral" />
        <Offer label="Your offer" price={sellerOffer} tone="positive" />
        <Offer label={`${buyerName}’s offer`} price={buyerOffer} tone="buyer" />
      </SplitRow>
    </Card>
  )
}
