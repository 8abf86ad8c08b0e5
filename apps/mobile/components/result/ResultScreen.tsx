import { router } from 'expo-router'
import Share from 'lucide-react-native/icons/share'
import { useEffect } from 'react'

import { CallLoader } from '@/components/pastCall/CallLoader'
import { OUTCOME_STYLES } from '@/components/pastCall/outcomes'
import { RetryComparison } from '@/components/pastCall/RetryComparison'
import {
  Button,
  Enter,
  IconButton,
  InlineError,
  Screen,
  Skeleton,
  SpeechBubble,
  XStack,
  YStack,
} from '@/components/ui'
import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import { useShareCall } from '@/hooks/useShareCall'
import { getErrorMessage } from '@/lib/api/errors'
import type { EndedCall } from '@/lib/calls/types'
import { radii, sizes } from '@/lib/theme'

import { PriceRangeCard } from './PriceRangeCard'
import { DealFigures, NoDealFigures } from './ResultFigures'
import { ResultHero } from './ResultHero'

const SKELETON = (
  <>
    <YStack alignItems="center" gap="$md" paddingBottom="$sm">
      <Skeleton width={120} height={120} radius={radii.round} />
      <Skeleton width={120} height={32} />
      <Skeleton width={230} height={56} />
    </YStack>
    <Skeleton height={126} />
    <Skeleton height={102} />
  </>
)

function ResultActions({ call }: { call: EndedCall }) {
  const share = useShareCall(call.id)
  return (
    <>
      {share.isError ? <InlineError message={getErrorMessage(share.error)} /> : null}
      <XStack gap="$md">
        {call.outcome === 'deal' ? (
          <IconButton
            icon={Share}
            accessibilityLabel="Share this deal"
            size={sizes.button}
            isLoading={share.isPending}
            onPress={() => share.mutate()}
          />
        ) : null}
        <Button
          label="Continue"
          style={{ flex: 1 }}
          onPress={() => router.replace(`/calls/${call.id}/coaching`)}
        />
      </XStack>
    </>
  )
}

function Result({ call }: { call: EndedCall }) {
  const invalidateProgress = useInvalidateProgress()
  // The outcome changes when the server's copy replaces a partial call.
  useEffect(() => void invalidateProgress(), [call.outcome, invalidateProgress])

  const lastTurn = call.transcript.at(-1)
  const hasPartingLine = call.outcome === 'walkout' && lastTurn?.speaker === 'buyer'

  return (
    <Screen glow={OUTCOME_STYLES[call.outcome].tone} footer={<ResultActions call={call} />}>
      <Enter>
        <ResultHero call={call} />
      </Enter>
      {hasPartingLine ? (
        <Enter index={1} style={{ flexDirection: 'row', justifyContent: 'center' }}>
          <SpeechBubble
            speaker="buyer"
            speakerName={call.persona.publicName}
            text={lastTurn.text}
          />
        </Enter>
      ) : null}
      {call.retryOf ? (
        <Enter index={1}>
          <RetryComparison original={call.retryOf} retry={call} />
        </Enter>
      ) : null}
      {call.agreedPrice === null ? null : (
        <Enter index={2}>
          <PriceRangeCard call={call} agreedPrice={call.agreedPrice} />
        </Enter>
      )}
      <Enter index={3}>
        {call.outcome === 'deal' ? <DealFigures call={call} /> : <NoDealFigures call={call} />}
      </Enter>
    </Screen>
  )
}

export function ResultScreen() {
  return (
    <CallLoader title="Result" skeleton={SKELETON}>
      {(call) => <Result call={call} />}
    </CallLoader>
  )
}
