import Check from 'lucide-react-native/icons/check'
import Lock from 'lucide-react-native/icons/lock'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, IconBadge, Portrait, Text, XStack, YStack } from '@/components/ui'
import type { DailyPath, PathDrill } from '@/lib/api/generated/types.gen'
import { formatMoney, formatSkill, getFirstName } from '@/lib/format'
import { colors, sizes } from '@/lib/theme'

const MARKER_SIZE = 34

const REASON_LABELS = { weakestSkill: 'your weakest skill', costliestMoment: 'from your last call' }
const STATUS_LABELS = { done: 'Done', next: 'Up next', upcoming: 'To do', locked: 'Locked' }

interface StepProps {
  title: string
  detail: string
  status: keyof typeof STATUS_LABELS
  marker: ReactNode
}

function Step({ title, detail, status, marker }: StepProps) {
  return (
    <View accessible role="group" aria-label={`${title}. ${detail}. ${STATUS_LABELS[status]}`}>
      <XStack gap="$md">
        {marker}
        <YStack flex={1}>
          <Text variant="bodyStrong" color={status === 'next' ? colors.text : colors.textBody}>
            {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
        </YStack>
        {status === 'locked' ? <Icon icon={Lock} size={sizes.iconSmall} tone="neutral" /> : null}
      </XStack>
    </View>
  )
}

function DrillStep({ drill, isNext }: { drill: PathDrill; isNext: boolean }) {
  const reason = drill.reason ? ` · ${REASON_LABELS[drill.reason]}` : ''
  const pendingStatus = isNext ? 'next' : 'upcoming'
  return (
    <Step
      title={drill.title}
      detail={formatSkill(drill.skill) + reason}
      status={drill.isDone ? 'done' : pendingStatus}
      marker={
        <IconBadge
          icon={drill.isDone ? Check : Mic}
          tone={drill.isDone || isNext ? 'positive' : 'neutral'}
          isSolid={isNext}
          size={MARKER_SIZE}
        />
      }
    />
  )
}

function CallStep({ path }: { path: DailyPath }) {
  const { persona, product } = path.nextCall
  const isLocked = path.status === 'open'
  return (
    <Step
      title={`Live call with ${getFirstName(persona.publicName)}`}
      detail={isLocked ? 'Opens after the drills' : `Your ask: ${formatMoney(product.listPrice)}`}
      status={isLocked ? 'locked' : 'next'}
      marker={<Portrait portrait={persona.portrait} size={MARKER_SIZE} />}
    />
  )
}

/** Takes half the height of the full list, which leaves room for what comes next. */
function CompletedSteps({ drills }: { drills: PathDrill[] }) {
  const marker = <IconBadge icon={Check} tone="positive" size={MARKER_SIZE} />
  const skills = [...new Set(drills.map((drill) => formatSkill(drill.skill)))].join(', ')
  return (
    <>
      <Step title="Three drills" detail={skills} status="done" marker={marker} />
      <Step title="Live call" detail="Done for today" status="done" marker={marker} />
    </>
  )
}

export function PathSteps({ path }: { path: DailyPath }) {
  if (path.status === 'complete') return <CompletedSteps drills={path.drills} />

  const nextDrill = path.drills.find((drill) => !drill.isDone)
  return (
    <>
      {path.drills.map((drill) => (
        <DrillStep key={drill.id} drill={drill} isNext={drill === nextDrill} />
      ))}
      <CallStep path={path} />
    </>
  )
}
