import type { LucideIcon } from 'lucide-react-native'
import Briefcase from 'lucide-react-native/icons/briefcase'
import CarFront from 'lucide-react-native/icons/car-front'
import Building2 from 'lucide-react-native/icons/building-2'

import type { Tone } from '@/lib/theme'

interface SectorStyle {
  icon: LucideIcon
  tone: Tone
}

const SECTOR_STYLES: Record<string, SectorStyle> = {
  automotive: { icon: CarFront, tone: 'positive' },
  real_estate: { icon: Building2, tone: 'buyer' },
}

/** The server may know a sector that this version of the app does not. */
export function getSectorStyle(sectorId: string): SectorStyle {
  return SECTOR_STYLES[sectorId] ?? { icon: Briefcase, tone: 'caution' }
}
