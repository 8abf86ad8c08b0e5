import MicOff from 'lucide-react-native/icons/mic-off'

import { Notice } from '@/components/ui'
import { useServices } from '@/lib/services/ServicesContext'

export function MicrophoneDeniedCard({
  message = 'Turn it on in Settings. Until then you can type your drills.',
}) {
  const { audio } = useServices()
  return (
    <Notice
      icon={MicOff}
      tone="caution"
      title="Calls need the microphone"
      message={message}
      action={{ label: 'Open Settings', onPress: () => audio.openSettings() }}
    />
  )
}
