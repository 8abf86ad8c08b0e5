import ChevronRight from 'lucide-react-native/icons/chevron-right'

import { FeatureRow, type FeatureRowProps } from '@/components/app/FeatureRow'
import { Icon, Touchable } from '@/components/ui'

interface LinkRowProps extends Omit<FeatureRowProps, 'trailing'> {
  onPress: () => void
}

export function LinkRow({ onPress, ...row }: LinkRowProps) {
  return (
    <Touchable accessibilityLabel={`${row.title}, ${row.detail}`} onPress={onPress}>
      <FeatureRow {...row} trailing={<Icon icon={ChevronRight} size={18} tone="neutral" />} />
    </Touchable>
  )
}
