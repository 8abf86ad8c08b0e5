import Mail from 'lucide-react-native/icons/mail'

import { FeatureRow } from '@/components/app/FeatureRow'
import { InlineError, Touchable, XStack, YStack } from '@/components/ui'
import { useUpdateCurrentUser } from '@/hooks/useCurrentUser'
import { getErrorMessage } from '@/lib/api/errors'
import type { User } from '@/lib/api/generated/types.gen'

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  return (
    <XStack
      width={48}
      padding={3}
      justifyContent={isOn ? 'flex-end' : 'flex-start'}
      borderRadius="$round"
      backgroundColor={isOn ? '$positive' : '$neutralGlow'}
    >
      <YStack width={22} height={22} borderRadius="$round" backgroundColor="$text" />
    </XStack>
  )
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function WeeklySummaryRow({ user }: { user: User }) {
  const update = useUpdateCurrentUser()
  const pendingValue = update.isPending ? update.variables.body?.weeklySummaryEnabled : undefined
  const isEnabled = pendingValue ?? user.weeklySummaryEnabled
  const hasEmail = user.email !== ''

  return (
    <YStack gap="$md">
      <Touchable
        role="switch"
        aria-checked={isEnabled}
        accessibilityLabel="Weekly summary"
        disabled={!hasEmail || update.isPending}
        onPress={() => update.mutate({ body: { weeklySummaryEnabled: !isEnabled } })}
      >
        <FeatureRow
          icon={Mail}
          tone="caution"
          title="Weekly summary"
          detail={hasEmail ? 'Your week’s results, by email' : 'Needs an account with an email'}
          trailing={<SwitchIndicator isOn={isEnabled} />}
        />
      </Touchable>
      {update.error ? <InlineError message={getErrorMessage(update.error)} /> : null}
    </YStack>
  )
}
