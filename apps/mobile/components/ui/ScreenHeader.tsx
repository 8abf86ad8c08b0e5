import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'

import { IconButton } from './Button'
import { SplitRow, XStack } from './Stacks'
import { Text } from './Text'

/** Returns to the previous screen, or to Home when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

interface ScreenHeaderProps {
  title: string
  trailing?: ReactNode
  onBack?: () => void
}

export function ScreenHeader({ title, trailing, onBack = navigateBack }: ScreenHeaderProps) {
  return (
    <XStack gap="$md">
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={() => onBack()} />
      <SplitRow flex={1}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {trailing}
      </SplitRow>
    </XStack>
  )
}
