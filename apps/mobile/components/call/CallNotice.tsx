import Play from 'lucide-react-native/icons/play'
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useStore } from 'zustand'

import { MicrophoneDeniedCard } from '@/components/microphone/MicrophoneDeniedCard'
import { Button, Notice, Text } from '@/components/ui'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import type { CallSession } from '@/lib/live/callSession'

function ResumeAction({ session }: { session: CallSession }) {
  const { isDenied, requestPermission } = useMicrophonePermission()
  useEffect(() => AccessibilityInfo.announceForAccessibility('Call paused.'), [])
  if (isDenied) return <MicrophoneDeniedCard message="Turn it on in Settings to carry on." />
  return (
    <>
      <Button
        label="Resume"
        icon={Play}
        onPress={() => requestPermission(() => session.resume())}
      />
      <Text variant="secondary" align="center">
        A paused call ends after 5 minutes.
      </Text>
    </>
  )
}

/** What needs the user's attention now, shown just above the controls. */
export function CallNotice({ session }: { session: CallSession }) {
  const isPaused = useStore(session.store, (state) => state.status === 'paused')
  const notice = useStore(session.store, (state) => state.notice)
  if (isPaused) return <ResumeAction session={session} />
  return notice ? <Notice tone="caution" message={notice} /> : null
}
