import { getSectorStyle } from '@/components/sectors/sectorStyles'
import {
  Card,
  CardHeader,
  ChipList,
  Divider,
  NumberRow,
  Pill,
  Statistic,
  Text,
  XStack,
  YStack,
} from '@/components/ui'
import type { FactSheet, SectorSummary } from '@/lib/api/generated/types.gen'
import { formatMoney } from '@/lib/format'

const MONTHS_PER_YEAR = 12
/** Car loans are quoted in months and mortgages in years. */
const MAX_TERM_IN_MONTHS = 96

interface FactSheetCardsProps {
  product: FactSheet
  sector: SectorSummary
  givenAddOnIds?: string[]
}

function formatTerm(termMonths: number): string {
  const isQuotedInYears = termMonths > MAX_TERM_IN_MONTHS && termMonths % MONTHS_PER_YEAR === 0
  return isQuotedInYears ? `${termMonths / MONTHS_PER_YEAR} years` : `${termMonths} months`
}

function ProductCard({ product, sector }: FactSheetCardsProps) {
  const sectorPill = <Pill size="small" label={sector.name} icon={getSectorStyle(sector.id).icon} />
  const { title, listPrice, floorPrice, facts, limitations } = product
  return (
    <Card>
      <YStack gap="$xs">
        <CardHeader label="You’re selling" trailing={sectorPill} />
        <Text variant="title">{title}</Text>
      </YStack>
      <XStack flexWrap="wrap" columnGap="$xl" rowGap="$sm">
        <Statistic label="List price" labelPosition="above" value={formatMoney(listPrice)} />
        <Statistic
          label="Your lowest"
          labelPosition="above"
          tone="neutral"
          value={formatMoney(floorPrice)}
        />
      </XStack>
      <Divider />
      <ChipList labels={facts.map(({ label }) => label)} />
      {limitations.length > 0 ? (
        <YStack gap={6}>
          <Text variant="secondary">Be straight about</Text>
          <ChipList tone="caution" labels={limitations.map(({ label }) => label)} />
        </YStack>
      ) : null}
    </Card>
  )
}

function TermsCard({ product: { financing, tradeInValue } }: { product: FactSheet }) {
  return (
    <Card gap="$sm">
      <CardHeader label="Terms" />
      <NumberRow
        label="Financing"
        value={`${financing.annualRatePercent}%, ${formatTerm(financing.termMonths)}`}
      />
      <NumberRow label="Down payment" value={formatMoney(financing.downPayment)} />
      {tradeInValue === null ? null : (
        <NumberRow label="Trade-in value" value={formatMoney(tradeInValue)} />
      )}
    </Card>
  )
}

function AddOnsCard({ product, givenAddOnIds = [] }: FactSheetCardsProps) {
  if (product.addOns.length === 0) return null
  const allowance = <Pill size="small" label={`Up to ${formatMoney(product.addOnAllowance)}`} />
  return (
    <Card gap="$sm">
      <CardHeader label="Extras to trade" trailing={allowance} />
      {product.addOns.map(({ id, label, cost }) =>
        givenAddOnIds.includes(id) ? (
          <NumberRow key={id} label={label} tone="positive" value={`Given, ${formatMoney(cost)}`} />
        ) : (
          <NumberRow key={id} label={label} value={formatMoney(cost)} />
        )
      )}
    </Card>
  )
}

/** Everything that the seller knows about the product, for Pre-call and the live call. */
export function FactSheetCards(props: FactSheetCardsProps) {
  return (
    <>
      <ProductCard {...props} />
      <AddOnsCard {...props} />
      <TermsCard product={props.product} />
    </>
  )
}
