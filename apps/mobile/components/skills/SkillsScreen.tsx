import Target from 'lucide-react-native/icons/target'

import { NoCallsState, StorageErrorState } from '@/components/pastCall/NoCallsState'
import { SyncStatus } from '@/components/pastCall/SyncStatus'
import {
  Card,
  Enter,
  Headline,
  Notice,
  RowCard,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui'
import { useSkillProgress } from '@/hooks/useCallStatistics'
import { useRequestSync } from '@/hooks/useCallSync'
import { findWeakestSkill, ROLLING_WINDOW_SIZE } from '@/lib/calls/skills'
import type { SkillName } from '@/lib/calls/types'

import { SkillRadar } from './SkillRadar'
import { SkillTrendRow } from './SkillTrendRow'

const SKILL_TIPS: Record<SkillName, string> = {
  discovery: 'Ask what’s behind the purchase before you pitch anything.',
  listening: 'Say the buyer’s worry back in your own words before you answer it.',
  pitching: 'Give one true fact, and tie it to something the buyer told you.',
  negotiation: 'Hold your price with a reason. If you give, ask for something back.',
  closing: 'Once the worries are answered, ask for the sale and stop talking.',
}

const SKELETON = (
  <SkeletonGroup accessibilityLabel="Loading your skills">
    <Skeleton height={300} />
    <Skeleton height={280} />
  </SkeletonGroup>
)

function SkillsContent() {
  const { data: skills, isError, refetch } = useSkillProgress()
  if (!skills) return isError ? <StorageErrorState onRetry={() => void refetch()} /> : SKELETON
  if (skills.every(({ average }) => average === null)) {
    return (
      <NoCallsState
        illustration={<SkillRadar skills={skills} />}
        title="Nothing rated yet."
        message="Each call rates the skills you used, and this chart takes shape."
        skeleton={SKELETON}
      />
    )
  }

  const weakestSkill = findWeakestSkill(skills)
  return (
    <>
      <SyncStatus />
      <Enter>
        <Card gap="$sm">
          <SkillRadar skills={skills} />
          <Text variant="secondary" align="center">
            Average of your last {ROLLING_WINDOW_SIZE} rated calls
          </Text>
        </Card>
      </Enter>
      {weakestSkill ? (
        <Enter index={1}>
          <Notice
            tone="buyer"
            icon={Target}
            title={`Work on ${weakestSkill} next`}
            message={SKILL_TIPS[weakestSkill]}
          />
        </Enter>
      ) : null}
      <Enter index={2}>
        <RowCard>
          {skills.map((progress) => (
            <SkillTrendRow key={progress.skill} {...progress} />
          ))}
        </RowCard>
      </Enter>
    </>
  )
}

export function SkillsScreen() {
  return (
    <Screen isTab onRefresh={useRequestSync()}>
      <Headline accent="skills.">Your</Headline>
      <SkillsContent />
    </Screen>
  )
}
