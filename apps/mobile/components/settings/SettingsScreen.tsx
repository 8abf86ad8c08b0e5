import { router } from 'expo-router'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Sparkles from 'lucide-react-native/icons/sparkles'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'

import { FeatureRow } from '@/components/app/FeatureRow'
import { OfflineNotice } from '@/components/app/OfflineNotice'
import { AccountActions } from '@/components/settings/AccountActions'
import { LinkRow } from '@/components/settings/LinkRow'
import { PrivacySheet } from '@/components/settings/PrivacySheet'
import { WeeklySummaryRow } from '@/components/settings/WeeklySummaryRow'
import {
  InlineError,
  RowCard,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  YStack,
} from '@/components/ui'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useEntitlement } from '@/hooks/useEntitlement'
import { getErrorMessage } from '@/lib/api/errors'
import { APP_VERSION } from '@/lib/appVersion'
import { hasMembership } from '@/lib/billing/billing'
import { STATUS_LABELS } from '@/lib/billing/plans'
import { formatDate } from '@/lib/format'

/** The rest of Settings stays usable without it, so that a user can always sign out. */
function AccountCard() {
  const { data: user, error, isFetching, refetch } = useCurrentUser()
  if (user) {
    return (
      <RowCard>
        <FeatureRow
          icon={UserRound}
          title={user.email || 'Your account'}
          isTitleSingleLine
          detail={`Joined ${formatDate(user.createdAt)}`}
        />
        <WeeklySummaryRow user={user} />
      </RowCard>
    )
  }
  if (isFetching) {
    return (
      <SkeletonGroup accessibilityLabel="Loading your account">
        <Skeleton height={145} />
      </SkeletonGroup>
    )
  }
  const retryAction = { label: 'Try again', onPress: () => void refetch() }
  return error ? <InlineError message={getErrorMessage(error)} action={retryAction} /> : null
}

export function SettingsScreen() {
  const { data: entitlement } = useEntitlement()
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false)

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <OfflineNotice message="You can change your account once you’re back online." />
      <AccountCard />
      <RowCard>
        <LinkRow
          icon={Sparkles}
          tone="buyer"
          title="Membership"
          detail={entitlement ? STATUS_LABELS[entitlement.status] : 'Your plan'}
          onPress={() => router.navigate('/membership')}
        />
        <LinkRow
          icon={LayoutGrid}
          tone="buyer"
          title="Sectors"
          detail="Choose what you sell"
          onPress={() => router.navigate('/sectors')}
        />
        <LinkRow
          icon={ShieldCheck}
          tone="positive"
          title="Privacy"
          detail="Your voice is never recorded"
          onPress={() => setIsPrivacyOpen(true)}
        />
      </RowCard>
      <YStack flexGrow={1} justifyContent="flex-end" gap="$gap" paddingTop="$gap">
        <AccountActions isMember={entitlement !== undefined && hasMembership(entitlement)} />
        <Text variant="secondary" align="center">{`Full Ask ${APP_VERSION}`}</Text>
      </YStack>
      <PrivacySheet isOpen={isPrivacyOpen} onClose={() => setIsPrivacyOpen(false)} />
    </Screen>
  )
}
