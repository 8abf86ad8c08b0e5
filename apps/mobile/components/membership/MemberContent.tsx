import { BuyerTrio } from '@/components/app/BuyerTrio'
import { BenefitList } from '@/components/membership/BenefitList'
import { StatusCard } from '@/components/membership/StatusCard'
import { Headline, RewardBurst, YStack } from '@/components/ui'
import type { Entitlement } from '@/lib/api/generated/types.gen'

interface MemberContentProps {
  entitlement: Entitlement
  /** True right after a purchase or a restore. */
  isNew: boolean
}

export function MemberContent({ entitlement, isNew }: MemberContentProps) {
  const isPaymentDue = entitlement.status === 'grace'
  const mood = isPaymentDue ? 'neutral' : 'pleased'
  return (
    <>
      <YStack flexGrow={1} justifyContent="center" gap="$gap" paddingBottom="$xs">
        <BuyerTrio size={96} moods={[mood, mood, mood]} />
        <Headline align="center" accent={isPaymentDue ? 'line open.' : 'always open.'}>
          {isPaymentDue ? 'Keep your\n' : 'Your line is\n'}
        </Headline>
        {isNew ? <RewardBurst /> : null}
      </YStack>
      <StatusCard entitlement={entitlement} />
      <BenefitList />
    </>
  )
}
