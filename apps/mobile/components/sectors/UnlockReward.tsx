import { SectorBanner } from '@/components/sectors/SectorBanner'
import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { Card, Enter, Headline, RewardBurst, Text, YStack } from '@/components/ui'
import type { Sector } from '@/lib/api/generated/types.gen'
import { formatCompactMoney, formatRate } from '@/lib/format'

export function UnlockReward({ sector }: { sector: Sector }) {
  const { tone } = getSectorStyle(sector.id)
  const topPrice = formatCompactMoney(sector.priceRangeMax)
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$gap">
      <YStack alignSelf="stretch" paddingBottom="$gap">
        <Enter>
          <Card tone={tone} padding={0} overflow="hidden">
            <SectorBanner sectorId={sector.id} />
          </Card>
        </Enter>
        <RewardBurst radius={190} />
      </YStack>
      <Headline variant="display" align="center" accent="is yours.">
        {`${sector.name}\n`}
      </Headline>
      <Text align="center">
        {`${sector.tagline} Deals run to ${topPrice}, and you bank ${formatRate(sector.commissionRate)} of each.`}
      </Text>
    </YStack>
  )
}
