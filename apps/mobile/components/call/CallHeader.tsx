import Pause from 'lucide-react-native/icons/pause'
import Timer from 'lucide-react-native/icons/timer'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { Pill, SplitRow } from '@/components/ui'
import { useAudioRoute } from '@/hooks/useAudioRoute'
import { formatDuration } from '@/lib/format'
import { colors } from '@/lib/theme'
import { type CallStore, getElapsedSec } from '@/stores/callStore'

import { ROUTE_STYLES } from './audioRoutes'

const TICK_INTERVAL_MS = 1_000
const WARNING_REMAINING_SEC = 60

function RoutePill() {
  return <Pill {...ROUTE_STYLES[useAudioRoute()]} iconColor={colors.positive} />
}

function CallTimer({ store }: { store: CallStore }) {
  const clock = useStore(store, (state) => state.clock)
  const maxDurationSec = useStore(store, (state) => state.maxDurationSec)
  const [nowMs, setNowMs] = useState(Date.now)
  useEffect(() => {
    if (clock.runningSinceMs === null) return
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [clock])

  if (maxDurationSec === null) return null
  const elapsedSec = Math.min(getElapsedSec(clock, nowMs), maxDurationSec)
  const remainingSec = maxDurationSec - Math.floor(elapsedSec)
  if (remainingSec <= WARNING_REMAINING_SEC) {
    return (
      <Pill isFigure icon={Timer} tone="caution" label={`${formatDuration(remainingSec)} left`} />
    )
  }
  return (
    <Pill
      isFigure
      icon={clock.runningSinceMs === null ? Pause : Timer}
      iconColor={colors.positive}
      label={`${formatDuration(elapsedSec)} / ${formatDuration(maxDurationSec)}`}
    />
  )
}

export function CallHeader({ store }: { store: CallStore }) {
  return (
    <SplitRow>
      <RoutePill />
      <CallTimer store={store} />
    </SplitRow>
  )
}
