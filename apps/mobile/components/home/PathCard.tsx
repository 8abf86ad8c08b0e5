import { router, useIsFocused } from 'expo-router'
import Phone from 'lucide-react-native/icons/phone'
import { useState } from 'react'
import { Pressable } from 'react-native'

import { PathSteps } from '@/components/home/PathSteps'
import { Button, Card, CardHeader, RewardBurst, Text, type ButtonProps } from '@/components/ui'
import type { DailyPath } from '@/lib/api/generated/types.gen'
import { colors } from '@/lib/theme'

function getPathAction({ status, drillsDone, callId }: DailyPath): ButtonProps | null {
  if (status === 'open') {
    const label = drillsDone === 0 ? 'Start path' : 'Continue path'
    return { label, onPress: () => router.navigate('/drill') }
  }
  if (status === 'drillsDone') {
    return { label: 'Take the call', icon: Phone, onPress: () => router.navigate('/pre-call') }
  }
  if (!callId) return null
  const openCoaching = () => router.navigate(`/calls/${callId}/coaching`)
  return { label: 'Review your call', variant: 'secondary', onPress: openCoaching }
}

/** The path completes while a call covers Home, so the change counts once Home is visible. */
function useHasJustCompleted(isComplete: boolean): boolean {
  const isFocused = useIsFocused()
  const [lastSeen, setLastSeen] = useState({ isComplete, hasJustCompleted: false })
  if (isFocused && isComplete !== lastSeen.isComplete) {
    setLastSeen({ isComplete, hasJustCompleted: isComplete })
  }
  return lastSeen.hasJustCompleted
}

export function PathCard({ path }: { path: DailyPath }) {
  const action = getPathAction(path)
  const hasJustCompleted = useHasJustCompleted(path.status === 'complete')
  const drillProgress = (
    <Text variant="figureSmall" color={colors.textSecondary}>
      {`${path.drillsDone}/${path.drills.length} drills`}
    </Text>
  )

  // The whole card takes taps. Screen readers and keyboards use the button inside it.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={action?.onPress}>
      <Card tone="positive">
        <CardHeader label="Today’s path" trailing={drillProgress} />
        <PathSteps path={path} />
        {action ? <Button {...action} /> : null}
        {hasJustCompleted ? <RewardBurst /> : null}
      </Card>
    </Pressable>
  )
}
