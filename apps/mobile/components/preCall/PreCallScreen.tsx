import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import Moon from 'lucide-react-native/icons/moon'
import type { ReactNode } from 'react'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { QueryFallback } from '@/components/app/QueryFallback'
import { FactSheetCards } from '@/components/call/FactSheetCards'
import { useIsCompact } from '@/components/call/useIsCompact'
import { MicrophoneDeniedCard } from '@/components/microphone/MicrophoneDeniedCard'
import { Enter, Notice, Screen, ScreenHeader, Skeleton, YStack } from '@/components/ui'
import { useCallStatistics, useHasSynced } from '@/hooks/useCallStatistics'
import { useDailyPath } from '@/hooks/useDailyPath'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { formatCount, getFirstName } from '@/lib/format'
import { formatOpeningTime } from '@/lib/localDay'
import { useServices } from '@/lib/services/ServicesContext'
import { radii } from '@/lib/theme'

import { BuyerProfile } from './BuyerProfile'
import { HowCallsWork } from './HowCallsWork'
import { StartCallFooter } from './StartCallFooter'

const TITLE = 'Your next call'
const PORTRAIT_SIZE = 112
const COMPACT_PORTRAIT_SIZE = 72

function AvailabilityNotice({ path }: { path: DailyPath }) {
  const { billing } = useServices()
  if (path.callAvailability === 'drillsRequired') {
    const remainingDrills = formatCount(path.drills.length - path.drillsDone, 'drill')
    return (
      <Notice
        icon={Lock}
        title="Warm up first"
        message={`${remainingDrills} to go, then this call opens.`}
        action={{ label: 'Go to drills', onPress: () => router.replace('/drill') }}
      />
    )
  }
  const openingTime = path.nextFreeCallAt ? formatOpeningTime(path.nextFreeCallAt) : 'tomorrow'
  const upgradeAction = { label: 'Get unlimited calls', onPress: () => router.push('/membership') }
  return (
    <Notice
      icon={Moon}
      tone="buyer"
      title="You’ve had today’s call"
      message={`Your next free one opens ${openingTime}.`}
      action={billing.isStoreConnected ? upgradeAction : undefined}
    />
  )
}

/** Every reason why the call cannot start now, each with its next step. */
function useBlockers(path: DailyPath): ReactNode[] {
  const isOnline = useIsOnline()
  const { isDenied } = useMicrophonePermission()
  return [
    !isOnline && <OfflineNotice key="offline" message="You can read up now and call later." />,
    isDenied && <MicrophoneDeniedCard key="microphone" />,
    path.callAvailability !== 'available' && <AvailabilityNotice key="availability" path={path} />,
  ].filter(Boolean)
}

function PreCall({ path }: { path: DailyPath }) {
  const { persona, product, sector } = path.nextCall
  const blockers = useBlockers(path)
  const isBlocked = blockers.length > 0
  const isCompact = useIsCompact()
  const hasSynced = useHasSynced().data
  const isFirstCall = useCallStatistics().data?.callCount === 0 && hasSynced

  return (
    <Screen
      glow={isBlocked ? undefined : 'buyer'}
      header={<ScreenHeader title={TITLE} />}
      footer={<StartCallFooter nextCall={path.nextCall} isBlocked={isBlocked} />}
    >
      {blockers}
      <Enter>
        <BuyerProfile
          persona={persona}
          portraitSize={isCompact || isBlocked ? COMPACT_PORTRAIT_SIZE : PORTRAIT_SIZE}
        />
      </Enter>
      {isFirstCall && !isBlocked ? (
        <HowCallsWork buyerName={getFirstName(persona.publicName)} />
      ) : null}
      <FactSheetCards product={product} sector={sector} />
    </Screen>
  )
}

export function PreCallScreen() {
  const dailyPath = useDailyPath()
  if (dailyPath.data) return <PreCall path={dailyPath.data} />

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <QueryFallback queries={[dailyPath]} subject="your next call">
        <YStack alignItems="center" gap="$md">
          <Skeleton width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} radius={radii.round} />
          <Skeleton width={180} height={30} />
          <Skeleton width={250} height={60} />
        </YStack>
        <Skeleton height={240} />
      </QueryFallback>
    </Screen>
  )
}
