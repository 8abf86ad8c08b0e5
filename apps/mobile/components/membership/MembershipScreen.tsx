import Store from 'lucide-react-native/icons/store'
import { useState } from 'react'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { QueryFallback } from '@/components/app/QueryFallback'
import { BenefitList } from '@/components/membership/BenefitList'
import { MembershipFooter } from '@/components/membership/MembershipFooter'
import { PlanPicker } from '@/components/membership/PlanPicker'
import { StatusCard } from '@/components/membership/StatusCard'
import {
  Headline,
  navigateBack,
  Pill,
  RewardBurst,
  Screen,
  ScreenHeader,
  Skeleton,
  StateMessage,
  Text,
  YStack,
} from '@/components/ui'
import { useEntitlement, usePlans, useStoreAction } from '@/hooks/useEntitlement'
import type { Entitlement } from '@/lib/api/generated/types.gen'
import { hasMembership, type PlanId } from '@/lib/billing/billing'
import { STATUS_LABELS } from '@/lib/billing/plans'
import { useServices } from '@/lib/services/ServicesContext'
import type { Tone } from '@/lib/theme'

const STATUS_TONES: Record<Entitlement['status'], Tone> = {
  none: 'neutral',
  active: 'positive',
  grace: 'caution',
  expired: 'neutral',
}

function MemberContent({ entitlement, isNew }: { entitlement: Entitlement; isNew: boolean }) {
  return (
    <>
      <YStack paddingVertical="$sm">
        <Headline variant="display" accent="always open.">
          {'Your line is\n'}
        </Headline>
        {isNew ? <RewardBurst /> : null}
      </YStack>
      <StatusCard entitlement={entitlement} />
      <BenefitList />
    </>
  )
}

export function MembershipScreen() {
  const { isStoreConnected } = useServices().billing
  const entitlementQuery = useEntitlement()
  const plansQuery = usePlans()
  const action = useStoreAction()
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly')

  const entitlement = entitlementQuery.data
  const plans = plansQuery.data
  const isMember = entitlement !== undefined && hasMembership(entitlement)
  const planId = (plans?.find(({ id }) => id === preferredPlanId) ?? plans?.[0])?.id
  const isUnavailable = !isStoreConnected || plans?.length === 0

  function renderContent() {
    if (isMember) return <MemberContent entitlement={entitlement} isNew={Boolean(action.data)} />
    if (isUnavailable && !entitlementQuery.isLoading) {
      return (
        <StateMessage
          icon={Store}
          tone="buyer"
          title="Membership isn’t available yet."
          message="Your daily path is free: three drills and a live call, in every sector you unlock."
          action={{ label: 'Keep practising', variant: 'secondary', onPress: navigateBack }}
        />
      )
    }
    if (!entitlement || !plans || !planId) {
      return (
        <QueryFallback queries={[entitlementQuery, plansQuery]} subject="the plans">
          <Skeleton height={88} width="75%" />
          <Skeleton height={156} />
          <Skeleton height={74} />
          <Skeleton height={74} />
        </QueryFallback>
      )
    }
    return (
      <>
        <OfflineNotice message="Buy or restore once you’re back online." />
        <StatusCard entitlement={entitlement} />
        <YStack paddingVertical="$sm">
          <Headline variant="display" accent="a warm-up.">
            {'One call a day\nis'}
          </Headline>
        </YStack>
        <BenefitList />
        <PlanPicker plans={plans} selectedPlanId={planId} onSelect={setPreferredPlanId} />
        <Text variant="secondary" align="center">
          Renews until you cancel in your store account.
        </Text>
      </>
    )
  }

  const statusPill = entitlement && (
    <Pill label={STATUS_LABELS[entitlement.status]} tone={STATUS_TONES[entitlement.status]} />
  )
  const footer = entitlement && isStoreConnected && (
    <MembershipFooter action={action} isMember={isMember} planId={planId} />
  )
  return (
    <Screen
      glow={isMember ? 'positive' : 'buyer'}
      glowCenterY={60}
      header={<ScreenHeader title="Membership" trailing={statusPill} />}
      footer={footer}
      onRefresh={entitlementQuery.refetch}
    >
      {renderContent()}
    </Screen>
  )
}
