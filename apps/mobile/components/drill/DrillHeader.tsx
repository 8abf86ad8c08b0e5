import X from 'lucide-react-native/icons/x'

import { IconButton, navigateBack, ProgressBar, Text, XStack, YStack } from '@/components/ui'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { colors } from '@/lib/theme'

export function DrillHeader({ path }: { path?: DailyPath }) {
  return (
    <XStack gap="$md">
      <IconButton icon={X} accessibilityLabel="Close" onPress={navigateBack} />
      {path ? (
        <>
          <YStack flex={1}>
            <ProgressBar
              progress={path.drillsDone / path.drills.length}
              segmentCount={path.drills.length}
              accessibilityLabel={`${path.drillsDone} of ${path.drills.length} drills done`}
            />
          </YStack>
          <Text aria-hidden variant="figureSmall" color={colors.textSecondary}>
            {`${path.drillsDone}/${path.drills.length}`}
          </Text>
        </>
      ) : null}
    </XStack>
  )
}
