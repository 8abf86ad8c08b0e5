import { router } from 'expo-router'
import Moon from 'lucide-react-native/icons/moon'
import Phone from 'lucide-react-native/icons/phone'

import { Button, Card, IconBadge, Portrait, Text, XStack, YStack } from '@/components/ui'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { formatOpeningTime } from '@/lib/localDay'
import { useServices } from '@/lib/services/ServicesContext'

const AVATAR_SIZE = 44

function ExtraCallCard({ path }: { path: DailyPath }) {
  const { persona } = path.nextCall
  const isPathComplete = path.status === 'complete'
  return (
    <Card tone="buyer" isTinted>
      <XStack gap="$md">
        <Portrait portrait={persona.portrait} size={AVATAR_SIZE} />
        <YStack flex={1}>
          <Text variant="bodyStrong">
            {isPathComplete ? `${persona.publicName} is free now` : 'Can’t wait for the drills?'}
          </Text>
          <Text variant="secondary">
            {isPathComplete ? 'Included in your membership' : 'Members can call at any time'}
          </Text>
        </YStack>
      </XStack>
      <Button
        label="Take an extra call"
        icon={Phone}
        variant={isPathComplete ? 'primary' : 'secondary'}
        onPress={() => router.navigate('/pre-call')}
      />
    </Card>
  )
}

function NextFreeCallCard({ nextFreeCallAt }: { nextFreeCallAt: string }) {
  const { billing } = useServices()
  return (
    <Card tone="buyer" isTinted>
      <XStack gap="$md">
        <IconBadge icon={Moon} tone="buyer" size={AVATAR_SIZE} />
        <YStack flex={1}>
          <Text variant="bodyStrong">Next free call {formatOpeningTime(nextFreeCallAt)}</Text>
          <Text variant="secondary">It comes with a new path.</Text>
        </YStack>
      </XStack>
      {billing.isStoreConnected ? (
        <Button
          label="Get unlimited calls"
          variant="secondary"
          size="compact"
          onPress={() => router.navigate('/membership')}
        />
      ) : null}
    </Card>
  )
}

/** A call beyond the path's own: on offer for a member, and a wait for a free user. */
export function NextCallCard({ path }: { path: DailyPath }) {
  if (path.nextFreeCallAt) return <NextFreeCallCard nextFreeCallAt={path.nextFreeCallAt} />
  const hasExtraCall = path.callAvailability === 'available' && path.status !== 'drillsDone'
  return hasExtraCall ? <ExtraCallCard path={path} /> : null
}
