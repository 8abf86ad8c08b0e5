import { router } from 'expo-router'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'

import { Button, Text, YStack } from '@/components/ui'
import { useDailyPath } from '@/hooks/useDailyPath'
import { useEntitlement } from '@/hooks/useEntitlement'
import { useIsOnline } from '@/hooks/useIsOnline'
import { hasMembership } from '@/lib/billing/billing'
import { useServices } from '@/lib/services/ServicesContext'

type RetryAvailability = 'available' | 'loading' | 'offline' | 'limited'

const AVAILABILITY_NOTES: Record<RetryAvailability, string> = {
  available: 'Pick the call up just before this line.',
  loading: 'Pick the call up just before this line.',
  offline: 'Needs a connection.',
  limited: 'One retry a day, from that day’s call.',
}

function useRetryAvailability(callId: string): RetryAvailability {
  const isOnline = useIsOnline()
  const dailyPath = useDailyPath()
  const entitlement = useEntitlement()

  if (!isOnline) return 'offline'
  const isMember = entitlement.data !== undefined && hasMembership(entitlement.data)
  if (isMember || dailyPath.data?.retryableCallId === callId) return 'available'
  if (dailyPath.isFetching || entitlement.isPending) return 'loading'
  // When either request failed the limit is unknown; the server enforces it on the attempt.
  return dailyPath.isError || entitlement.isError ? 'available' : 'limited'
}

export function RetryAction({ callId }: { callId: string }) {
  const { billing } = useServices()
  const availability = useRetryAvailability(callId)
  return (
    <YStack gap="$sm" marginTop={2}>
      <Button
        label="Retry from here"
        icon={RotateCcw}
        variant="secondary"
        size="compact"
        isLoading={availability === 'loading'}
        disabled={availability === 'offline' || availability === 'limited'}
        onPress={() => router.push({ pathname: '/call', params: { retryOf: callId } })}
      />
      <Text variant="secondary" align="center">
        {AVAILABILITY_NOTES[availability]}
      </Text>
      {availability === 'limited' && billing.isStoreConnected ? (
        <Button
          label="Get unlimited retries"
          variant="secondary"
          size="compact"
          onPress={() => router.push('/membership')}
        />
      ) : null}
    </YStack>
  )
}
