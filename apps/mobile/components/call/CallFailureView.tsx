import { router } from 'expo-router'
import Hourglass from 'lucide-react-native/icons/hourglass'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ComponentProps } from 'react'

import { Screen, ScreenHeader, StateMessage, navigateBack } from '@/components/ui'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import { MICROPHONE_DENIED_CODE } from '@/lib/live/callSession'
import { useServices } from '@/lib/services/ServicesContext'
import type { CallFailure } from '@/stores/callStore'

/** Refusals that Pre-call explains, with their next step, once the path has been refetched. */
const PATH_REFUSAL_CODES = ['buyer_changed', 'drills_required', 'limit_reached']
/** Refusals that another attempt would only repeat. */
const FINAL_REFUSAL_CODES = [
  'retry_limit_reached',
  'no_moment_to_retry',
  'call_too_old',
  'call_not_found',
  'superseded',
  'refused',
]

interface CallFailureViewProps {
  failure: CallFailure
  onRetry: () => void
}

export function CallFailureView({ failure: { code, message }, onRetry }: CallFailureViewProps) {
  const { audio } = useServices()
  const { isGranted } = useMicrophonePermission()
  const isOnline = useIsOnline()
  const retryAction = { label: 'Try again', onPress: onRetry }

  function describeFailure(): ComponentProps<typeof StateMessage> {
    if (code === MICROPHONE_DENIED_CODE) {
      const settingsAction = { label: 'Open Settings', onPress: () => audio.openSettings() }
      return {
        icon: MicOff,
        title: 'Calls need the microphone',
        message: 'Turn it on in Settings, then come back.',
        action: isGranted ? retryAction : settingsAction,
      }
    }
    if (!isOnline) {
      const action = { ...retryAction, disabled: true }
      return {
        icon: WifiOff,
        title: 'Needs a connection.',
        message: 'Call when you’re back online.',
        action,
      }
    }
    if (code === 'serverBusy') {
      return { icon: Hourglass, title: 'The lines are busy.', action: retryAction }
    }
    if (PATH_REFUSAL_CODES.includes(code)) {
      const action = { label: 'See what’s next', onPress: () => router.replace('/pre-call') }
      return { title: 'This call isn’t open.', action }
    }
    if (FINAL_REFUSAL_CODES.includes(code)) {
      return { title: 'This call isn’t open.', action: { label: 'Go back', onPress: navigateBack } }
    }
    return { tone: 'negative', title: 'The call didn’t go through.', action: retryAction }
  }

  return (
    <Screen header={<ScreenHeader title="Your call" />}>
      <StateMessage icon={PhoneMissed} tone="caution" message={message} {...describeFailure()} />
    </Screen>
  )
}
