import ExternalLink from 'lucide-react-native/icons/external-link'

import { StoreActionNotice } from '@/components/membership/StoreActionNotice'
import { Button, Text, YStack } from '@/components/ui'
import type { useStoreAction } from '@/hooks/useEntitlement'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { Plan } from '@/lib/billing/billing'
import { describeRenewal } from '@/lib/billing/plans'
import { openSubscriptionSettings } from '@/lib/billing/subscriptionSettings'
import { useServices } from '@/lib/services/ServicesContext'

interface MembershipFooterProps {
  action: ReturnType<typeof useStoreAction>
  isMember: boolean
  /** Undefined while the store's plans are unknown. */
  plan: Plan | undefined
}

export function MembershipFooter({ action, isMember, plan }: MembershipFooterProps) {
  const { crashReporter } = useServices()
  const isOnline = useIsOnline()
  const pendingType = action.isPending ? action.variables.type : null

  return (
    <>
      <StoreActionNotice action={action} />
      <YStack gap="$xs">
        {isMember ? (
          <Button
            label="Manage in your store"
            icon={ExternalLink}
            variant="secondary"
            onPress={() => void openSubscriptionSettings().catch(crashReporter.reportError)}
          />
        ) : null}
        {!isMember && plan ? (
          <YStack gap="$sm">
            <Text variant="secondary" align="center">
              {describeRenewal(plan)}
            </Text>
            <Button
              label={`Buy ${plan.id}`}
              isLoading={pendingType === 'buy'}
              disabled={!isOnline || pendingType === 'restore'}
              onPress={() => action.mutate({ type: 'buy', planId: plan.id })}
            />
          </YStack>
        ) : null}
        <Button
          label="Restore"
          variant="ghost"
          size="compact"
          isLoading={pendingType === 'restore'}
          disabled={!isOnline || pendingType === 'buy'}
          onPress={() => action.mutate({ type: 'restore' })}
        />
      </YStack>
    </>
  )
}
