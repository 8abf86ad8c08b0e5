import type { LucideIcon } from 'lucide-react-native'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Headphones from 'lucide-react-native/icons/headphones'
import Volume2 from 'lucide-react-native/icons/volume-2'

import type { AudioRoute } from '@/lib/audio/driver'

export const ROUTE_STYLES: Record<AudioRoute, { label: string; icon: LucideIcon }> = {
  speaker: { label: 'Speaker', icon: Volume2 },
  wired: { label: 'Headphones', icon: Headphones },
  bluetooth: { label: 'Bluetooth', icon: Bluetooth },
}
