import Mic from 'lucide-react-native/icons/mic'
import Pause from 'lucide-react-native/icons/pause'
import Pointer from 'lucide-react-native/icons/pointer'

import { Card, CardHeader, Icon, Text, XStack } from '@/components/ui'

export function HowCallsWork({ buyerName }: { buyerName: string }) {
  const steps = [
    { icon: Mic, verb: 'Speak', detail: 'when it says “Your turn.”' },
    { icon: Pause, verb: 'Pause', detail: `and ${buyerName} answers.` },
    { icon: Pointer, verb: 'Tap', detail: `${buyerName} to interrupt.` },
  ]
  return (
    <Card tone="buyer" isTinted gap="$sm">
      <CardHeader label="How a call works" tone="buyer" />
      {steps.map(({ icon, verb, detail }) => (
        <XStack key={verb} gap={10}>
          <Icon icon={icon} size={18} tone="buyer" />
          <Text>
            <Text variant="bodyStrong">{verb}</Text> {detail}
          </Text>
        </XStack>
      ))}
    </Card>
  )
}
