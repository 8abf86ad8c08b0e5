import { Enter, Portrait, SpeechBubble, XStack, YStack } from '@/components/ui'
import { SAMPLE_BUYERS } from '@/components/welcome/sampleBuyers'

const SIDE_PORTRAIT_RATIO = 0.66
const PORTRAIT_OVERLAP = 14

interface WelcomeIllustrationProps {
  portraitSize: number
  hasDialogue: boolean
}

export function WelcomeIllustration({ portraitSize, hasDialogue }: WelcomeIllustrationProps) {
  const sideSize = Math.round(portraitSize * SIDE_PORTRAIT_RATIO)
  return (
    <YStack flexGrow={1} justifyContent="center" gap="$gutter">
      <Enter>
        <XStack justifyContent="center">
          <Portrait portrait={SAMPLE_BUYERS.left} size={sideSize} mood="skeptical" />
          <YStack
            zIndex={1}
            marginHorizontal={-PORTRAIT_OVERLAP}
            padding="$xs"
            borderRadius="$round"
            backgroundColor="$cardFill"
          >
            <Portrait portrait={SAMPLE_BUYERS.center} size={portraitSize} mood="concerned" />
          </YStack>
          <Portrait portrait={SAMPLE_BUYERS.right} size={sideSize} mood="annoyed" />
        </XStack>
      </Enter>
      {hasDialogue ? (
        <YStack gap={10}>
          <Enter index={4}>
            <SpeechBubble speaker="buyer" text="Twenty-six thousand? Too much." />
          </Enter>
          <Enter index={12}>
            <SpeechBubble speaker="user" text="What were you comparing it with?" />
          </Enter>
        </YStack>
      ) : null}
    </YStack>
  )
}
