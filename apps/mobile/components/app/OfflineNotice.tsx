import WifiOff from 'lucide-react-native/icons/wifi-off'

import { Notice } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'

/** Renders nothing while the phone is online. */
export function OfflineNotice({ message }: { message: string }) {
  if (useIsOnline()) return null
  return <Notice icon={WifiOff} tone="caution" title="Needs a connection." message={message} />
}
