import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BuyerTrio } from '@/components/app/BuyerTrio'
import { Enter, SpeechBubble, YStack } from '@/components/ui'
import { spacing } from '@/lib/theme'

const MIN_PORTRAIT_SIZE = 56
const MAX_PORTRAIT_SIZE = 132
const MIN_HEIGHT_FOR_DIALOGUE = 280

/** Fills the height that the text leaves, which depends on the phone, font scale and notices. */
export function WelcomeIllustration() {
  const [height, setHeight] = useState(0)
  const portraitSize = Math.min(MAX_PORTRAIT_SIZE, Math.floor(height - spacing.gutter))

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {portraitSize >= MIN_PORTRAIT_SIZE ? (
          <Enter>
            <BuyerTrio size={portraitSize} moods={['skeptical', 'concerned', 'annoyed']} />
          </Enter>
        ) : null}
        {height >= MIN_HEIGHT_FOR_DIALOGUE ? (
          <YStack gap={10}>
            <Enter index={4}>
              <SpeechBubble speaker="buyer" text="Twenty-six thousand? Too much." />
            </Enter>
            <Enter index={12}>
              <SpeechBubble speaker="user" text="What were you comparing it with?" />
            </Enter>
          </YStack>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { justifyContent: 'center', gap: spacing.gutter },
})
