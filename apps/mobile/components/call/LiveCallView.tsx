import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { ConfirmationSheet, Screen, Sheet, YStack } from '@/components/ui'
import type { LiveCall } from '@/lib/api/generated/types.gen'
import type { CallSession } from '@/lib/live/callSession'
import { getFirstName } from '@/lib/format'

import { BuyerStage } from './BuyerStage'
import { CallControls } from './CallControls'
import { CallHeader } from './CallHeader'
import { CallNotice } from './CallNotice'
import { FactSheetCards } from './FactSheetCards'
import { LiveTranscript } from './LiveTranscript'
import { OffersCard } from './OffersCard'

interface LiveCallViewProps {
  session: CallSession
  call: LiveCall
  microphoneLevel: SharedValue<number>
}

export function LiveCallView({ session, call, microphoneLevel }: LiveCallViewProps) {
  const { store } = session
  const [openSheet, setOpenSheet] = useState<'facts' | 'end' | null>(null)
  const hasEnded = useStore(store, (state) => state.status === 'ended')
  const isDecided = useStore(store, (state) => state.outcome !== null || state.status === 'ending')
  const isMicrophoneLive = useStore(
    store,
    (state) => state.activeSpeaker === 'user' && !state.isMuted
  )
  const addOnIds = useStore(store, (state) => state.negotiation.addOnIds)
  const buyerName = getFirstName(call.persona.publicName)

  const closeSheet = () => setOpenSheet(null)
  function endCall(): void {
    closeSheet()
    void session.end()
  }
  // Once the outcome is decided, ending only skips the buyer's last words.
  const requestEnd = () => (isDecided ? endCall() : setOpenSheet('end'))
  usePreventRemove(!hasEnded, requestEnd)

  const footer = (
    <>
      <CallNotice session={session} />
      <CallControls
        session={session}
        onEnd={requestEnd}
        onShowFacts={() => setOpenSheet('facts')}
      />
    </>
  )

  return (
    <Screen
      layout="list"
      glow={isMicrophoneLive ? 'positive' : 'buyer'}
      header={<CallHeader store={store} />}
      footer={footer}
    >
      <YStack zIndex={1} gap={10} paddingHorizontal="$gutter">
        <BuyerStage session={session} persona={call.persona} microphoneLevel={microphoneLevel} />
        <OffersCard store={store} listPrice={call.product.listPrice} />
      </YStack>
      <LiveTranscript store={store} buyerName={buyerName} />
      <Sheet isOpen={openSheet === 'facts' && !isDecided} title="Your facts" onClose={closeSheet}>
        <FactSheetCards product={call.product} sector={call.sector} givenAddOnIds={addOnIds} />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'end' && !isDecided}
        title="End this call?"
        message={`${buyerName} hasn’t bought yet, so you’ll leave without a deal.`}
        confirmLabel="End call"
        cancelLabel="Keep talking"
        isDestructive
        onConfirm={endCall}
        onCancel={closeSheet}
      />
    </Screen>
  )
}
