import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'

import { getSectorStyle } from '@/components/sectors/sectorStyles'
import {
  Card,
  CardHeader,
  CountUpMoney,
  Divider,
  Icon,
  IconBadge,
  Pill,
  ProgressBar,
  Text,
  Touchable,
  XStack,
  YStack,
} from '@/components/ui'
import type { Sector } from '@/lib/api/generated/types.gen'
import type { CallSummary } from '@/lib/calls/types'
import { formatMoney, formatRelativeDay, formatSignedMoney } from '@/lib/format'
import { getNextMilestone } from '@/lib/milestones'
import { sizes } from '@/lib/theme'

function LastDealPill({ deal }: { deal: CallSummary }) {
  const day = formatRelativeDay(deal.startedAt).toLowerCase()
  const suffix = day === 'today' || day === 'yesterday' ? day : 'last deal'
  const label = `${formatSignedMoney(deal.commissionEarned)} ${suffix}`
  return <Pill label={label} tone="positive" size="small" isFigure />
}

function UnlockProgress({ sector, balance }: { sector: Sector; balance: number }) {
  const { icon, tone } = getSectorStyle(sector.id)
  const shortfall = sector.unlockCost - balance
  const label =
    shortfall > 0
      ? `${formatMoney(shortfall)} to unlock ${sector.name}`
      : `${sector.name} is ready to unlock`
  const progressPercent = Math.min(100, Math.floor((100 * balance) / sector.unlockCost))
  return (
    <Touchable accessibilityLabel={label} onPress={() => router.navigate('/sectors')}>
      <XStack gap="$md">
        <IconBadge icon={icon} tone={tone} size={34} isSolid={shortfall <= 0} />
        <Text variant="secondaryStrong" style={{ flex: 1 }}>
          {label}
        </Text>
        <XStack gap="$xs">
          <Text variant="figureSmall" tone={tone}>{`${progressPercent}%`}</Text>
          <Icon icon={ChevronRight} size={sizes.iconSmall} tone="neutral" />
        </XStack>
      </XStack>
    </Touchable>
  )
}

interface CommissionCardProps {
  balance: number
  lastDeal: CallSummary | null
  lockedSector: Sector | undefined
}

export function CommissionCard({ balance, lastDeal, lockedSector }: CommissionCardProps) {
  const milestone = getNextMilestone(balance)
  const remainder = formatMoney(milestone.amount - balance)
  return (
    <Card gap="$sm" paddingBottom={lockedSector ? '$sm' : '$card'}>
      <CardHeader label="Commission" trailing={lastDeal && <LastDealPill deal={lastDeal} />} />
      <CountUpMoney cents={balance} variant="figureLarge" testID="commission-balance" />
      <YStack gap="$sm" paddingBottom="$xs">
        <ProgressBar progress={milestone.progress} accessibilityLabel="Next milestone" />
        <Text variant="secondary">
          {balance === 0
            ? `Close a deal to start toward ${formatMoney(milestone.amount)}`
            : `${remainder} to your ${formatMoney(milestone.amount)} milestone`}
        </Text>
      </YStack>
      {lockedSector ? (
        <>
          <Divider />
          <UnlockProgress sector={lockedSector} balance={balance} />
        </>
      ) : null}
    </Card>
  )
}
