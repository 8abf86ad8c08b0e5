import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { Enter, Headline, IconBadge, RewardBurst, Text, YStack } from '@/components/ui'
import type { Sector } from '@/lib/api/generated/types.gen'
import { formatCompactMoney, formatRate } from '@/lib/format'

export function UnlockReward({ sector }: { sector: Sector }) {
  const { icon, tone } = getSectorStyle(sector.id)
  const topPrice = formatCompactMoney(sector.priceRangeMax)
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$gap">
      <YStack paddingBottom="$gap">
        <RewardBurst radius={170} />
        <Enter>
          <IconBadge icon={icon} tone={tone} size={128} />
        </Enter>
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
