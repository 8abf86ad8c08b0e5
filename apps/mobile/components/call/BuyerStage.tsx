import type { SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { Portrait, Text, Touchable, XStack, YStack } from '@/components/ui'
import type { PublicPersona } from '@/lib/api/generated/types.gen'
import type { CallSession } from '@/lib/live/callSession'
import { getFirstName } from '@/lib/format'
import { spacing, type Tone } from '@/lib/theme'
import type { CallState } from '@/stores/callStore'

import { LevelMeter } from './LevelMeter'
import { MoodLabel } from './MoodLabel'
import { SpeakingRing } from './SpeakingRing'
import { useIsCompact } from './useIsCompact'
import { useSpeechPulse } from './useSpeechPulse'

type TurnStatus = 'buyer' | 'user' | 'muted' | 'switching' | 'reconnecting' | 'paused' | 'ending'

function selectTurnStatus({ status, activeSpeaker, isMuted }: CallState): TurnStatus {
  if (status === 'connecting' || status === 'reconnecting') return 'reconnecting'
  if (status === 'paused') return 'paused'
  if (status !== 'live') return 'ending'
  if (activeSpeaker === 'user' && isMuted) return 'muted'
  return activeSpeaker ?? 'switching'
}

function describeTurn(
  turnStatus: TurnStatus,
  name: string
): { title: string; hint: string; tone?: Tone } {
  switch (turnStatus) {
    case 'buyer':
      return { title: `${name} is speaking`, hint: 'Tap to interrupt' }
    case 'user':
      return { title: 'Your turn', hint: 'Speak, then pause', tone: 'positive' }
    case 'muted':
      return { title: 'You’re muted', hint: `${name} can’t hear you`, tone: 'caution' }
    case 'switching':
      // The blank hint keeps the layout still for the moment between two turns.
      return { title: name, hint: ' ' }
    case 'reconnecting':
      return { title: 'Reconnecting…', hint: `${name} is holding the line`, tone: 'caution' }
    case 'paused':
      return { title: 'Call paused', hint: 'The clock is stopped' }
    case 'ending':
      return { title: 'Wrapping up…', hint: 'Your result is on its way' }
  }
}

interface BuyerStageProps {
  session: CallSession
  persona: PublicPersona
  microphoneLevel: SharedValue<number>
}

/** The buyer and whose turn it is. It has no live region, which would speak into the microphone. */
export function BuyerStage({ session, persona, microphoneLevel }: BuyerStageProps) {
  const turnStatus = useStore(session.store, selectTurnStatus)
  const mood = useStore(session.store, (state) => state.negotiation.mood)
  const isCompact = useIsCompact()
  const isBuyerSpeaking = turnStatus === 'buyer'
  const buyerLevel = useSpeechPulse(isBuyerSpeaking)
  const name = getFirstName(persona.publicName)
  const { title, hint, tone } = describeTurn(turnStatus, name)
  const portraitSize = isCompact ? 56 : 116

  return (
    <Touchable
      accessibilityLabel={`Interrupt ${name}`}
      accessibilityHint={`${title}. ${name} looks ${mood}.`}
      onPress={() => session.interruptBuyer()}
      style={{
        flexDirection: isCompact ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'flex-start',
        columnGap: spacing.sm,
      }}
    >
      <YStack>
        <SpeakingRing size={portraitSize} isActive={isBuyerSpeaking}>
          <Portrait portrait={persona.portrait} size={portraitSize} mood={mood} />
        </SpeakingRing>
        <MoodLabel mood={mood} bottom={isCompact ? -spacing.sm : spacing.sm} />
      </YStack>
      <YStack flexShrink={1} alignItems={isCompact ? 'flex-start' : 'center'}>
        <XStack gap={10} maxWidth="100%">
          <Text variant="title" tone={tone}>
            {title}
          </Text>
          {isBuyerSpeaking ? <LevelMeter level={buyerLevel} tone="buyer" /> : null}
          {turnStatus === 'user' ? <LevelMeter level={microphoneLevel} tone="positive" /> : null}
        </XStack>
        <Text variant="secondary">{hint}</Text>
      </YStack>
    </Touchable>
  )
}
