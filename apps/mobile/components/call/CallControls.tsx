import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import PhoneOff from 'lucide-react-native/icons/phone-off'
import type { ComponentProps } from 'react'
import { useStore } from 'zustand'

import { IconButton, Text, XStack, YStack } from '@/components/ui'
import type { CallSession } from '@/lib/live/callSession'

import { useIsCompact } from './useIsCompact'

type CallButtonProps = { label: string } & Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'variant' | 'isLoading' | 'onPress'
>

export function CallButton({ label, ...props }: CallButtonProps) {
  const size = useIsCompact() ? 52 : 64
  return (
    <YStack flex={1} alignItems="center" gap={6}>
      <IconButton accessibilityLabel={label} shape="circle" size={size} {...props} />
      <Text aria-hidden variant="secondary">
        {label}
      </Text>
    </YStack>
  )
}

interface CallControlsProps {
  session: CallSession
  onEnd: () => void
  onShowFacts: () => void
}

export function CallControls({ session, onEnd, onShowFacts }: CallControlsProps) {
  const isMuted = useStore(session.store, (state) => state.isMuted)
  const isEnding = useStore(
    session.store,
    ({ status }) => status === 'ending' || status === 'ended'
  )
  return (
    <XStack alignItems="flex-start">
      <CallButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? MicOff : Mic}
        variant={isMuted ? 'light' : 'secondary'}
        onPress={() => session.setIsMuted(!isMuted)}
      />
      <CallButton
        label="End"
        icon={PhoneOff}
        variant="danger"
        isLoading={isEnding}
        onPress={onEnd}
      />
      <CallButton label="Facts" icon={ClipboardList} onPress={onShowFacts} />
    </XStack>
  )
}
