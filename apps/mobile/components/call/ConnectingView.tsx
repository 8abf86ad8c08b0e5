import PhoneOff from 'lucide-react-native/icons/phone-off'

import { navigateBack, Portrait, Screen, Skeleton, StateMessage, XStack } from '@/components/ui'
import type { LiveCall } from '@/lib/api/generated/types.gen'
import { getFirstName } from '@/lib/format'
import { radii } from '@/lib/theme'

import { CallButton } from './CallControls'
import { SpeakingRing } from './SpeakingRing'

const PORTRAIT_SIZE = 132

/** `call` is null until the server has created it. */
export function ConnectingView({ call }: { call: LiveCall | null }) {
  const cancelButton = (
    <XStack>
      <CallButton label="Cancel" icon={PhoneOff} variant="danger" onPress={navigateBack} />
    </XStack>
  )
  const portrait = (
    <SpeakingRing size={PORTRAIT_SIZE} isActive>
      {call ? (
        <Portrait portrait={call.persona.portrait} size={PORTRAIT_SIZE} />
      ) : (
        <Skeleton width={PORTRAIT_SIZE} height={PORTRAIT_SIZE} radius={radii.round} />
      )}
    </SpeakingRing>
  )
  return (
    <Screen glow="buyer" glowCenterY={300} footer={cancelButton}>
      <StateMessage
        illustration={portrait}
        title={call ? `Calling ${getFirstName(call.persona.publicName)}…` : 'Calling…'}
        message={
          call?.retryOf ? 'Back to just before your costliest line.' : 'The buyer speaks first.'
        }
      />
    </Screen>
  )
}
