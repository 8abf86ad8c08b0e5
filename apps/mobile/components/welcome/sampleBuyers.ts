import type { PortraitFeatures } from '@/components/ui'

/** The faces on Welcome, which is shown before any persona can be fetched. */
export const SAMPLE_BUYERS = {
  left: {
    head: 'flatTop',
    facialHair: 'goatee1',
    skinColor: 'ae5d29',
    clothingColor: '8fa7df',
    backgroundColor: 'fde68a',
  },
  center: { head: 'bun', skinColor: 'd08b5b', clothingColor: '8fa7df', backgroundColor: 'ddd6fe' },
  right: {
    head: 'grayBun',
    accessories: 'glasses',
    skinColor: 'ffdbb4',
    clothingColor: 'e78276',
    backgroundColor: 'a7f3d0',
  },
} satisfies Record<string, PortraitFeatures>
