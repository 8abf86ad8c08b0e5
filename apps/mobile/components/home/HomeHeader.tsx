import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Flame from 'lucide-react-native/icons/flame'
import Settings from 'lucide-react-native/icons/settings'
import { useWindowDimensions, View } from 'react-native'

import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { IconButton, Pill, SplitRow, XStack } from '@/components/ui'
import { BrandMark } from '@/components/app/BrandMark'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { formatCount } from '@/lib/format'

/** Below this width, in units of the font scale, the full pills do not fit on one line. */
const COMPACT_WIDTH = 360

function PathPills({ path }: { path: DailyPath }) {
  const { sector } = path.nextCall
  const streakLabel = formatCount(path.streakDays, 'day')
  const { width, fontScale } = useWindowDimensions()
  const isCompact = width / fontScale < COMPACT_WIDTH
  return (
    <>
      <Pill
        label={sector.name}
        icon={getSectorStyle(sector.id).icon}
        trailingIcon={ChevronDown}
        accessibilityLabel={`${sector.name}, change sector`}
        onPress={() => router.push('/sectors')}
      />
      <View accessible role="group" aria-label={`Streak: ${streakLabel}`}>
        <Pill
          label={isCompact ? String(path.streakDays) : streakLabel}
          icon={Flame}
          tone={path.streakDays > 0 ? 'caution' : 'neutral'}
        />
      </View>
    </>
  )
}

export function HomeHeader({ path }: { path: DailyPath | undefined }) {
  return (
    <XStack gap="$sm" alignItems="flex-start">
      <SplitRow flex={1} columnGap="$xs" alignSelf="center">
        {path ? <PathPills path={path} /> : <BrandMark />}
      </SplitRow>
      <IconButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => router.push('/settings')}
      />
    </XStack>
  )
}
