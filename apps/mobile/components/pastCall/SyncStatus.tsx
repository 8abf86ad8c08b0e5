import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Icon, Text, XStack } from '@/components/ui'
import { useCallSync } from '@/hooks/useCallSync'
import { useIsOnline } from '@/hooks/useIsOnline'

/** One quiet line when the calls on screen may be behind the server's. */
export function SyncStatus() {
  const isOnline = useIsOnline()
  const { isError } = useCallSync()
  if (isOnline && !isError) return null
  return (
    <XStack gap="$sm">
      <Icon
        icon={isOnline ? CircleAlert : WifiOff}
        size={16}
        tone={isOnline ? 'caution' : 'neutral'}
      />
      <Text variant="secondary">
        {isOnline
          ? 'Couldn’t sync. Pull down to try again.'
          : 'Offline. Showing what’s on this phone.'}
      </Text>
    </XStack>
  )
}
