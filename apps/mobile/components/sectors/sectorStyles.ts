import type { LucideIcon } from 'lucide-react-native'
import Briefcase from 'lucide-react-native/icons/briefcase'
import CarFront from 'lucide-react-native/icons/car-front'
import Building2 from 'lucide-react-native/icons/building-2'

import type { Tone } from '@/lib/theme'

import { type SectorScene, SHOWROOM_SCENE, STREET_SCENE } from './sectorScenes'

interface SectorStyle {
  icon: LucideIcon
  tone: Tone
  scene?: SectorScene
}

const SECTOR_STYLES: Record<string, SectorStyle> = {
  automotive: { icon: CarFront, tone: 'positive', scene: SHOWROOM_SCENE },
  real_estate: { icon: Building2, tone: 'buyer', scene: STREET_SCENE },
}

/** The server may know a sector that this version of the app does not. */
export function getSectorStyle(sectorId: string): SectorStyle {
  return SECTOR_STYLES[sectorId] ?? { icon: Briefcase, tone: 'caution' }
}
