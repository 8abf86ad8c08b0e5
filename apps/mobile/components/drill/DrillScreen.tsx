import { useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'

import { QueryFallback } from '@/components/app/QueryFallback'
import { Screen, Skeleton, StateMessage, YStack } from '@/components/ui'
import { DAILY_PATH_QUERY_KEY, useDailyPath } from '@/hooks/useDailyPath'
import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import type { DailyPath, DrillAttempt, PathDrill } from '@/lib/api/generated/types.gen'
import { radii } from '@/lib/theme'

import { DrillHeader } from './DrillHeader'
import { DrillStep } from './DrillStep'

const returnHome = () => router.dismissTo('/')

function markDrillDone(path: DailyPath, drillId: string, drillsDone: number): DailyPath {
  const drills = path.drills.map((drill) =>
    drill.id === drillId ? { ...drill, isDone: true } : drill
  )
  return { ...path, drills, drillsDone }
}

function DrillSequence({ path }: { path: DailyPath }) {
  const queryClient = useQueryClient()
  const invalidateProgress = useInvalidateProgress()
  const [prefersTyping, setPrefersTyping] = useState(false)
  // An answered drill stays on screen, with its feedback, until the user moves on.
  const [answeredDrill, setAnsweredDrill] = useState<PathDrill | null>(null)
  const nextDrill = path.drills.find(({ isDone }) => !isDone)
  const drill = answeredDrill ?? nextDrill
  const header = <DrillHeader path={path} />

  if (!drill) {
    return (
      <Screen header={header} glow="positive" glowCenterY={340}>
        <StateMessage
          icon={Check}
          tone="positive"
          title="Today’s drills are done."
          message="Three new ones arrive tomorrow."
          action={{ label: 'Back to Home', onPress: returnHome }}
        />
      </Screen>
    )
  }

  const recordAttempt = ({ drillsDone }: DrillAttempt) => {
    setAnsweredDrill(drill)
    queryClient.setQueryData<DailyPath>(
      DAILY_PATH_QUERY_KEY,
      (cachedPath) => cachedPath && markDrillDone(cachedPath, drill.id, drillsDone)
    )
    void invalidateProgress()
  }

  return (
    <DrillStep
      key={drill.id}
      drill={drill}
      header={header}
      prefersTyping={prefersTyping}
      onChangePrefersTyping={setPrefersTyping}
      onGraded={recordAttempt}
      onNext={() => (nextDrill ? setAnsweredDrill(null) : returnHome())}
    />
  )
}

export function DrillScreen() {
  const dailyPath = useDailyPath()
  if (dailyPath.data) return <DrillSequence path={dailyPath.data} />

  return (
    <Screen header={<DrillHeader />}>
      <QueryFallback queries={[dailyPath]} subject="today’s drills">
        <Skeleton width={96} height={24} />
        <Skeleton height={64} />
        <YStack alignItems="center" gap="$gutter" paddingTop={96}>
          <Skeleton width={124} height={124} radius={radii.round} />
          <Skeleton width={260} height={48} />
        </YStack>
      </QueryFallback>
    </Screen>
  )
}
