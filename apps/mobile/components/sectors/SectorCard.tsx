import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'

import { SectorBanner } from '@/components/sectors/SectorBanner'
import { Button, Card, ChipList, Pill, ProgressBar, SplitRow, Text, YStack } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { Sector } from '@/lib/api/generated/types.gen'
import { formatCompactMoney, formatMoney, formatRate } from '@/lib/format'
import { colors } from '@/lib/theme'

interface SectorCardProps {
  sector: Sector
  balance: number
  isSelecting: boolean
  onUnlock: () => void
  onSelect: () => void
}

function StatusPill({ sector }: { sector: Sector }) {
  if (sector.isCurrent) return <Pill label="Current" tone="positive" size="small" />
  if (sector.isUnlocked) return <Pill label="Unlocked" icon={LockOpen} size="small" />
  return <Pill label="Locked" icon={Lock} size="small" />
}

function SectorAction({ sector, balance, isSelecting, onUnlock, onSelect }: SectorCardProps) {
  const isOnline = useIsOnline()
  if (sector.isCurrent) return null
  if (sector.isUnlocked) {
    const label = `Switch to ${sector.name}`
    return (
      <YStack paddingTop="$xs">
        <Button label={label} disabled={!isOnline} isLoading={isSelecting} onPress={onSelect} />
      </YStack>
    )
  }

  const shortfall = Math.max(0, sector.unlockCost - balance)
  return (
    <YStack gap="$sm" paddingTop="$sm">
      <ProgressBar
        progress={balance / sector.unlockCost}
        tone="buyer"
        accessibilityLabel={`Progress toward ${sector.name}`}
      />
      <SplitRow paddingBottom="$xs">
        <Text variant="secondaryStrong" color={shortfall ? colors.textBody : colors.positive}>
          {shortfall ? `${formatMoney(shortfall)} short` : 'You’ve earned it'}
        </Text>
        <Text variant="figureSmall" tone="neutral">
          {`${formatMoney(balance)} / ${formatMoney(sector.unlockCost)}`}
        </Text>
      </SplitRow>
      <Button
        label={`Unlock for ${formatMoney(sector.unlockCost)}`}
        disabled={shortfall > 0 || !isOnline}
        onPress={onUnlock}
      />
    </YStack>
  )
}

export function SectorCard(props: SectorCardProps) {
  const { sector } = props
  const priceRange = [sector.priceRangeMin, sector.priceRangeMax].map(formatCompactMoney)
  return (
    <Card tone={sector.isCurrent ? 'positive' : 'neutral'} padding={0} gap={0} overflow="hidden">
      <SectorBanner sectorId={sector.id} />
      <YStack padding="$card" gap={10}>
        <SplitRow>
          <Text variant="title" role="heading">
            {sector.name}
          </Text>
          <StatusPill sector={sector} />
        </SplitRow>
        <Text tone="neutral">{sector.tagline}</Text>
        <ChipList
          labels={[priceRange.join(' to '), `${formatRate(sector.commissionRate)} commission`]}
        />
        <SectorAction {...props} />
      </YStack>
    </Card>
  )
}
