import { OfflineNotice } from '@/components/app/OfflineNotice'
import { QueryFallback } from '@/components/app/QueryFallback'
import { CommissionCard } from '@/components/home/CommissionCard'
import { HomeHeader } from '@/components/home/HomeHeader'
import { HomeHeadline } from '@/components/home/HomeHeadline'
import { NextCallCard } from '@/components/home/NextCallCard'
import { PathCard } from '@/components/home/PathCard'
import { PersonalBestsCard } from '@/components/home/PersonalBestsCard'
import { Enter, Screen, Skeleton } from '@/components/ui'
import { useCallStatistics } from '@/hooks/useCallStatistics'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDailyPath } from '@/hooks/useDailyPath'
import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import { useLocalDayIndex } from '@/hooks/useLocalDayIndex'
import { useSectors } from '@/hooks/useSectors'
import { getLocalDayIndex } from '@/lib/format'
import { radii } from '@/lib/theme'

export function HomeScreen() {
  const pathQuery = useDailyPath()
  const userQuery = useCurrentUser()
  const { data: sectors } = useSectors()
  const { data: statistics } = useCallStatistics()
  const invalidateProgress = useInvalidateProgress()
  const todayIndex = useLocalDayIndex()

  const user = userQuery.data
  // A path cached on an earlier day would show that day's steps as today's.
  const isPathOutdated = getLocalDayIndex(new Date(pathQuery.dataUpdatedAt)) < todayIndex
  const path = isPathOutdated ? undefined : pathQuery.data

  return (
    <Screen
      isTab
      glow="positive"
      glowCenterY={0}
      header={<HomeHeader path={pathQuery.data} />}
      onRefresh={invalidateProgress}
    >
      {path && user ? (
        <>
          <HomeHeadline path={path} />
          <OfflineNotice message="Drills and calls will wait. History and Skills still work." />
          <Enter>
            <PathCard path={path} />
          </Enter>
          <NextCallCard path={path} />
        </>
      ) : (
        <QueryFallback queries={[pathQuery, userQuery]} subject="today’s path">
          <Skeleton height={28} width="62%" radius={radii.small} />
          <Skeleton height={28} width="48%" radius={radii.small} />
          <Skeleton height={340} />
        </QueryFallback>
      )}
      {user ? (
        <Enter index={1}>
          <CommissionCard
            balance={user.commissionBalance}
            lastDeal={statistics?.lastDeal ?? null}
            lockedSector={sectors?.find((sector) => !sector.isUnlocked)}
          />
        </Enter>
      ) : null}
      {statistics ? <PersonalBestsCard statistics={statistics} /> : null}
    </Screen>
  )
}
