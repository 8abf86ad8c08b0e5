import type { ReactNode } from 'react'
import { View } from 'react-native'

import { colors, radii, type Tone, tones } from '@/lib/theme/tokens'

import { XStack } from './Stacks'
import { Text } from './Text'

interface SpeechBubbleProps {
  speaker: 'user' | 'buyer'
  text: string
  /** Read before the text by a screen reader, which cannot see the bubble's side. */
  speakerName?: string
  /** Text that is still being recognized. */
  isPending?: boolean
  highlightTone?: Tone
  trailing?: ReactNode
  maxWidth?: `${number}%`
}

export function SpeechBubble({
  speaker,
  text,
  speakerName = speaker === 'user' ? 'You' : 'Buyer',
  isPending = false,
  highlightTone,
  trailing,
  maxWidth = '86%',
}: SpeechBubbleProps) {
  const isUser = speaker === 'user'
  const defaultBorder = isUser ? tones.positive.border : colors.border
  const defaultFill = isUser ? colors.userBubble : colors.buyerBubble
  return (
    <XStack
      alignSelf={isUser ? 'flex-end' : 'flex-start'}
      flexShrink={1}
      maxWidth={maxWidth}
      gap="$xs"
      paddingLeft="$gap"
      paddingRight={trailing ? '$xs' : '$gap'}
      paddingVertical={10}
      borderRadius="$card"
      borderBottomLeftRadius={isUser ? radii.card : radii.small}
      borderBottomRightRadius={isUser ? radii.small : radii.card}
      borderWidth={1}
      borderColor={highlightTone ? tones[highlightTone].accent : defaultBorder}
      backgroundColor={highlightTone ? tones[highlightTone].fill : defaultFill}
    >
      <View
        accessible
        role="group"
        aria-label={`${speakerName}: ${text}`}
        style={{ flexShrink: 1 }}
      >
        <Text color={isPending ? colors.textSecondary : colors.text}>{text}</Text>
      </View>
      {trailing}
    </XStack>
  )
}
