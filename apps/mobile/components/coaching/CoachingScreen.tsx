import { router } from 'expo-router'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'

import { CallLoader } from '@/components/pastCall/CallLoader'
import { DeleteCallSheet } from '@/components/pastCall/DeleteCallSheet'
import { RetryComparison } from '@/components/pastCall/RetryComparison'
import {
  Button,
  CardHeader,
  navigateBack,
  Notice,
  Screen,
  ScreenHeader,
  YStack,
} from '@/components/ui'
import type { Coaching } from '@/lib/api/generated/types.gen'
import { getMoment } from '@/lib/calls/moments'
import type { EndedCall } from '@/lib/calls/types'
import { getFirstName } from '@/lib/format'

import { CallOverview, ScorePill } from './CallOverview'
import { DeliveryCard } from './DeliveryCard'
import { BetterLine, MomentCard } from './MomentCard'
import { PriceChart } from './PriceChart'
import { RetryAction } from './RetryAction'
import { SecretsCard } from './SecretsCard'
import { SkillRatingsCard } from './SkillRatingsCard'
import { TranscriptList } from './TranscriptList'

function DeleteCallButton({ call }: { call: EndedCall }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const closeSheet = () => setIsConfirming(false)
  const leaveScreen = () => {
    closeSheet()
    navigateBack()
  }
  return (
    <>
      <Button
        label="Delete this call"
        icon={Trash2}
        variant="ghost"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <DeleteCallSheet call={call} onCancel={closeSheet} onDeleted={leaveScreen} />
      ) : null}
    </>
  )
}

function CoachingReport({ call, coaching }: { call: EndedCall; coaching: Coaching }) {
  const buyerName = getFirstName(call.persona.publicName)
  return (
    <>
      <CallOverview call={call} />
      {call.retryOf ? <RetryComparison original={call.retryOf} retry={call} /> : null}
      <PriceChart coaching={coaching} buyerName={buyerName} durationSec={call.durationSec} />
      <MomentCard kind="best" moment={getMoment(coaching, 'best')} transcript={call.transcript} />
      <MomentCard
        kind="costliest"
        moment={getMoment(coaching, 'costliest')}
        transcript={call.transcript}
      >
        {coaching.betterLine ? <BetterLine text={coaching.betterLine} /> : null}
        <RetryAction callId={call.id} />
      </MomentCard>
      <SkillRatingsCard skills={coaching.skills} />
      <SecretsCard coaching={coaching} buyerName={buyerName} />
      <DeliveryCard coaching={coaching} buyerName={buyerName} />
      <Button
        label="Read the transcript"
        icon={MessageSquareText}
        variant="secondary"
        onPress={() => router.push(`/calls/${call.id}/transcript`)}
      />
      <DeleteCallButton call={call} />
    </>
  )
}

function TranscriptWithoutCoaching({ call }: { call: EndedCall }) {
  const reason =
    call.outcome === 'error'
      ? 'The call dropped before it finished, so there is nothing fair to judge.'
      : 'Coaching needs at least two of your lines. Keep the next call going a little longer.'
  const header = (
    <YStack gap="$gap">
      <CallOverview call={call} />
      <Notice icon={MessageSquareOff} title="No coaching for this call" message={reason} />
      <CardHeader label="Transcript" />
    </YStack>
  )
  return <TranscriptList call={call} header={header} footer={<DeleteCallButton call={call} />} />
}

export function CoachingScreen() {
  return (
    <CallLoader title="Coaching">
      {(call) => (
        <Screen
          layout={call.coaching ? 'scroll' : 'list'}
          header={<ScreenHeader title="Coaching" trailing={<ScorePill call={call} />} />}
        >
          {call.coaching ? (
            <CoachingReport call={call} coaching={call.coaching} />
          ) : (
            <TranscriptWithoutCoaching call={call} />
          )}
        </Screen>
      )}
    </CallLoader>
  )
}
