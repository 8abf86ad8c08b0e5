import Store from 'lucide-react-native/icons/store'
import { useState } from 'react'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { QueryFallback } from '@/components/app/QueryFallback'
import { useIsCompact } from '@/components/call/useIsCompact'
import { BenefitList } from '@/components/membership/BenefitList'
import { MemberContent } from '@/components/membership/MemberContent'
import { MembershipFooter } from '@/components/membership/MembershipFooter'
import { PlanPicker } from '@/components/membership/PlanPicker'
import { StatusCard } from '@/components/membership/StatusCard'
import {
  Headline,
  navigateBack,
  Pill,
  Screen,
  ScreenHeader,
  Skeleton,
  StateMessage,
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

export function MembershipScreen() {
  const { isStoreConnected } = useServices().billing
  const entitlementQuery = useEntitlement()
  const plansQuery = usePlans()
  const action = useStoreAction()
  const isCompact = useIsCompact()
  const [preferredPlanId, setPreferredPlanId] = useState<PlanId>('yearly')

  const entitlement = entitlementQuery.data
  const plans = plansQuery.data
  const isMember = entitlement !== undefined && hasMembership(entitlement)
  const plan = plans?.find(({ id }) => id === preferredPlanId) ?? plans?.[0]
  const isUnavailable = !isStoreConnected || plans?.length === 0

  function renderContent() {
    if (isMember) return <MemberContent entitlement={entitlement} isNew={Boolean(action.data)} />
    if (isUnavailable && !entitlementQuery.isLoading) {
      return (
        <StateMessage
          icon={Store}
          tone="buyer"
          title="Membership isn’t available right now."
          message="Your daily path is free: three drills and a live call, in every sector you unlock."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
        />
      )
    }
    if (!entitlement || !plans || !plan) {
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
        <YStack flexGrow={1} justifyContent="center" paddingVertical={isCompact ? 0 : '$sm'}>
          <Headline variant={isCompact ? 'headline' : 'display'} accent="a warm-up.">
            {'One call a day\nis'}
          </Headline>
        </YStack>
        {/* On a short screen the plans come first, so that Buy never refers to a hidden one. */}
        {isCompact ? null : <BenefitList />}
        <PlanPicker plans={plans} selectedPlanId={plan.id} onSelect={setPreferredPlanId} />
        {isCompact ? <BenefitList /> : null}
      </>
    )
  }

  const statusPill = entitlement && (
    <Pill label={STATUS_LABELS[entitlement.status]} tone={STATUS_TONES[entitlement.status]} />
  )
  const footer = entitlement && isStoreConnected && (
    <MembershipFooter action={action} isMember={isMember} plan={plan} />
  )
  return (
    <Screen
      glow="buyer"
      glowCenterY={isMember ? 170 : 60}
      header={<ScreenHeader title="Membership" trailing={statusPill} />}
      footer={footer}
      onRefresh={entitlementQuery.refetch}
    >
      {renderContent()}
    </Screen>
  )
}
