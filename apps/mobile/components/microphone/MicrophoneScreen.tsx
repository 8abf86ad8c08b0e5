import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileText from 'lucide-react-native/icons/file-text'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useEffect, useState } from 'react'

import { FeatureRow } from '@/components/app/FeatureRow'
import { SpeakingRing } from '@/components/call/SpeakingRing'
import { useIsCompact } from '@/components/call/useIsCompact'
import { Button, Enter, Headline, IconBadge, RowCard, Screen, Text, YStack } from '@/components/ui'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import { completeMicrophoneIntro } from '@/stores/onboardingStore'

import { MicrophoneDeniedCard } from './MicrophoneDeniedCard'

const PRIVACY_POINTS = [
  { icon: AudioLines, title: 'Streamed live', detail: 'Only on your turn in a drill or call.' },
  { icon: ShieldCheck, title: 'Never stored', detail: 'Your voice is never recorded.' },
  {
    icon: FileText,
    title: 'Only the words are kept',
    detail: 'Delete a call and they go with it.',
  },
]

function PrivacyCard() {
  return (
    <RowCard>
      {PRIVACY_POINTS.map((point) => (
        <FeatureRow key={point.title} tone="positive" {...point} />
      ))}
    </RowCard>
  )
}

export function MicrophoneScreen() {
  const { isGranted, isDenied, isRequesting, requestPermission } = useMicrophonePermission()
  const isCompact = useIsCompact()
  // Returning from Settings with the permission granted continues without another tap.
  const [wasDenied, setWasDenied] = useState(false)
  if (isDenied && !wasDenied) setWasDenied(true)
  useEffect(() => {
    if (wasDenied && isGranted) completeMicrophoneIntro()
  }, [wasDenied, isGranted])

  const tone = isDenied ? 'caution' : 'positive'
  const badgeSize = isCompact ? 64 : 112
  // The App Store rejects a prompt of the app's own that says "Allow" or can be skipped.
  const footer = isDenied ? (
    <Button label="Continue without it" variant="secondary" onPress={completeMicrophoneIntro} />
  ) : (
    <Button
      label="Continue"
      isLoading={isRequesting}
      onPress={() => requestPermission(completeMicrophoneIntro)}
    />
  )

  return (
    <Screen glow={tone} glowCenterY={isCompact ? 90 : 210} footer={footer}>
      <YStack flexGrow={1} alignItems="center" justifyContent="center">
        <SpeakingRing size={badgeSize} tone={tone} isActive={!isDenied}>
          <IconBadge
            icon={isDenied ? MicOff : Mic}
            tone={tone}
            size={badgeSize}
            isSolid={!isDenied}
          />
        </SpeakingRing>
      </YStack>
      <Headline accent="to hear you.">{'Your buyer needs\n'}</Headline>
      {isCompact || isDenied ? null : (
        <Text>
          You practice by talking, as you would on the floor. Your phone will ask for the
          microphone.
        </Text>
      )}
      <Enter>{isDenied ? <MicrophoneDeniedCard /> : <PrivacyCard />}</Enter>
    </Screen>
  )
}
