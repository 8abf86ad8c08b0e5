import { Portrait, XStack, YStack, type PortraitFeatures, type PortraitMood } from '@/components/ui'

const SIDE_SIZE_RATIO = 0.66
const OVERLAP_RATIO = 0.1

/** Fixed here, because Welcome is shown before any persona can be fetched. */
const SAMPLE_BUYERS = {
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

interface BuyerTrioProps {
  /** The size of the portrait in the center. */
  size: number
  moods: [left: PortraitMood, center: PortraitMood, right: PortraitMood]
}

export function BuyerTrio({ size, moods: [leftMood, centerMood, rightMood] }: BuyerTrioProps) {
  const sideSize = Math.round(size * SIDE_SIZE_RATIO)
  return (
    <XStack justifyContent="center">
      <Portrait portrait={SAMPLE_BUYERS.left} size={sideSize} mood={leftMood} />
      <YStack
        zIndex={1}
        marginHorizontal={-size * OVERLAP_RATIO}
        padding="$xs"
        borderRadius="$round"
        backgroundColor="$cardFill"
      >
        <Portrait portrait={SAMPLE_BUYERS.center} size={size} mood={centerMood} />
      </YStack>
      <Portrait portrait={SAMPLE_BUYERS.right} size={sideSize} mood={rightMood} />
    </XStack>
  )
}
