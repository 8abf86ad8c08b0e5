import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import Phone from 'lucide-react-native/icons/phone'
import Timer from 'lucide-react-native/icons/timer'

import { ROUTE_STYLES } from '@/components/call/audioRoutes'
import { Button, Icon, SplitRow, Text, XStack } from '@/components/ui'
import { useAudioRoute } from '@/hooks/useAudioRoute'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import type { NextCall } from '@/lib/api/generated/types.gen'
import type { Tone } from '@/lib/theme'

function CallDetail({ icon, tone, text }: { icon: LucideIcon; tone: Tone; text: string }) {
  return (
    <XStack gap={6}>
      <Icon icon={icon} size={15} tone={tone} />
      <Text variant="secondary">{text}</Text>
    </XStack>
  )
}

export function StartCallFooter({
  nextCall,
  isBlocked,
}: {
  nextCall: NextCall
  isBlocked: boolean
}) {
  const { isRequesting, requestPermission } = useMicrophonePermission()
  const route = ROUTE_STYLES[useAudioRoute()]
  const params = { personaId: nextCall.persona.id, productId: nextCall.product.id }
  // Replacing this route makes Back from the call's Result lead to Home.
  const openCall = () => router.replace({ pathname: '/call', params })

  return (
    <>
      <SplitRow>
        <CallDetail icon={route.icon} tone="positive" text={`Audio: ${route.label}`} />
        <CallDetail icon={Timer} tone="neutral" text="Up to 8 minutes" />
      </SplitRow>
      <Button
        label="Start"
        icon={Phone}
        disabled={isBlocked}
        isLoading={isRequesting}
        onPress={() => requestPermission(openCall)}
      />
    </>
  )
}
