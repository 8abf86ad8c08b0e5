import { useStore } from 'zustand'

import { Card, SplitRow, Statistic } from '@/components/ui'
import { formatMoney } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import type { CallStore } from '@/stores/callStore'

/** From $1,000,000, three prices fit one row only in the smaller figure font. */
const SEVEN_FIGURE_PRICE = 100_000_000

export function OffersCard({ store, listPrice }: { store: CallStore; listPrice: number }) {
  const { sellerOffer, buyerOffer } = useStore(store, (state) => state.negotiation)
  const offers: { label: string; price: number | null; tone: Tone }[] = [
    { label: 'List', price: listPrice, tone: 'neutral' },
    { label: 'Your offer', price: sellerOffer, tone: 'positive' },
    { label: 'Their offer', price: buyerOffer, tone: 'buyer' },
  ]
  return (
    <Card paddingVertical={10} paddingHorizontal="$gap">
      <SplitRow columnGap="$xs">
        {offers.map(({ label, price, tone }) => (
          <Statistic
            key={label}
            label={label}
            labelPosition="above"
            variant={listPrice < SEVEN_FIGURE_PRICE ? 'figure' : 'figureSmall'}
            value={price === null ? '—' : formatMoney(price)}
            tone={price === null ? 'neutral' : tone}
          />
        ))}
      </SplitRow>
    </Card>
  )
}
