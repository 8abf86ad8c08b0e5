import ExternalLink from 'lucide-react-native/icons/external-link'

import { StoreActionNotice } from '@/components/membership/StoreActionNotice'
import { Button, YStack } from '@/components/ui'
import type { useStoreAction } from '@/hooks/useEntitlement'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { PlanId } from '@/lib/billing/billing'
import { openSubscriptionSettings } from '@/lib/billing/subscriptionSettings'
import { useServices } from '@/lib/services/ServicesContext'

interface MembershipFooterProps {
  action: ReturnType<typeof useStoreAction>
  isMember: boolean
  /** Undefined while the store's plans are unknown. */
  planId: PlanId | undefined
}

export function MembershipFooter({ action, isMember, planId }: MembershipFooterProps) {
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
        {!isMember && planId ? (
          <Button
            label={`Buy ${planId}`}
            isLoading={pendingType === 'buy'}
            disabled={!isOnline || pendingType === 'restore'}
            onPress={() => action.mutate({ type: 'buy', planId })}
          />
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
