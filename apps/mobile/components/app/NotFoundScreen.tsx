import { router } from 'expo-router'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'

import { Screen, StateMessage } from '@/components/ui'
import { useSessionStore } from '@/stores/sessionStore'

export function NotFoundScreen() {
  const startPath = useSessionStore((state) => (state.session ? '/' : '/welcome'))
  return (
    <Screen glow="buyer" glowCenterY={300}>
      <StateMessage
        icon={PhoneMissed}
        tone="buyer"
        title="Wrong number."
        message="That link doesn’t lead anywhere in Full Ask."
        action={{ label: 'Back to the start', onPress: () => router.replace(startPath) }}
      />
    </Screen>
  )
}
