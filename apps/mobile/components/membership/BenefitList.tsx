import Banknote from 'lucide-react-native/icons/banknote'
import Phone from 'lucide-react-native/icons/phone'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'

import { FeatureRow } from '@/components/app/FeatureRow'
import { YStack } from '@/components/ui'

const BENEFITS = [
  { icon: Phone, title: 'Unlimited calls', detail: 'In every sector you have unlocked' },
  { icon: RotateCcw, title: 'Unlimited retries', detail: 'Go back to the line that cost you' },
  { icon: Banknote, title: 'Earn faster', detail: 'Every extra deal banks commission' },
]

export function BenefitList() {
  return (
    <YStack gap="$gap" paddingBottom="$sm">
      {BENEFITS.map((benefit) => (
        <FeatureRow key={benefit.title} tone="buyer" {...benefit} />
      ))}
    </YStack>
  )
}
