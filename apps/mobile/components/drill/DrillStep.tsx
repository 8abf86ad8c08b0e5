import Ear from 'lucide-react-native/icons/ear'
import Mic from 'lucide-react-native/icons/mic'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { type ScrollView, View } from 'react-native'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { Button, InlineError, Notice, Screen, SpeechBubble, XStack } from '@/components/ui'
import { type AnswerState, useDrillAnswer } from '@/hooks/useDrillAnswer'
import { useDrillSpeech } from '@/hooks/useDrillSpeech'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import type { DrillAttempt, PathDrill } from '@/lib/api/generated/types.gen'
import { spacing } from '@/lib/theme'

import { DiscardDraftGuard } from './DiscardDraftGuard'
import { DrillFeedback } from './DrillFeedback'
import { DrillPrompt } from './DrillPrompt'
import { ListeningControls, StartAnswerControls } from './SpokenAnswerControls'
import { TypedAnswerControls } from './TypedAnswerControls'

interface DrillStepProps {
  drill: PathDrill
  header: ReactNode
  prefersTyping: boolean
  onChangePrefersTyping: (prefersTyping: boolean) => void
  onGraded: (attempt: DrillAttempt) => void
  onNext: () => void
}

function AnswerNotice({ state }: { state: AnswerState }) {
  const isOnline = useIsOnline()
  if (state.phase !== 'idle') return null
  if (!isOnline) return <OfflineNotice message="Answer when you’re back online." />
  if (!state.failure) return null
  const { isSilence, message } = state.failure
  return isSilence ? (
    <Notice icon={Ear} tone="caution" message={message} />
  ) : (
    <InlineError message={message} />
  )
}

/** One drill, from the buyer's line to feedback. Render it with `key={drill.id}`. */
export function DrillStep(props: DrillStepProps) {
  const { drill, header, prefersTyping, onChangePrefersTyping, onGraded, onNext } = props
  const isOnline = useIsOnline()
  const { isDenied, requestPermission } = useMicrophonePermission()
  const speech = useDrillSpeech(drill.id)
  const [draft, setDraft] = useState('')
  const [isDraftUnsent, setIsDraftUnsent] = useState(false)
  const answer = useDrillAnswer(drill.id, (attempt) => {
    setIsDraftUnsent(false)
    onGraded(attempt)
  })
  const scrollRef = useRef<ScrollView>(null)

  const playBuyerLine = useEffectEvent(() => {
    if (isOnline) void speech.playLine('buyer')
  })
  useEffect(() => playBuyerLine(), [])

  const { state } = answer
  const isTyping = prefersTyping || isDenied
  const attempt = state.phase === 'graded' ? state.attempt : undefined
  const transcript = attempt?.transcript ?? ('transcript' in state ? state.transcript : '')
  const canPlay = isOnline && (state.phase === 'idle' || state.phase === 'graded')

  function startSpeaking(): void {
    answer.resetAnswer()
    requestPermission(() => {
      speech.stopLine()
      answer.startSpeaking()
    })
  }

  function changeDraft(text: string): void {
    setDraft(text)
    setIsDraftUnsent(text.trim() !== '')
  }

  function switchInput(isTypingNext: boolean): void {
    answer.resetAnswer()
    onChangePrefersTyping(isTypingNext)
  }

  function renderControls(): ReactNode {
    if (state.phase === 'graded') {
      return (
        <XStack gap="$md" alignItems="stretch">
          <Button
            label="Try again"
            icon={isTyping ? Pencil : Mic}
            variant="secondary"
            disabled={!isOnline}
            style={{ flex: 1 }}
            onPress={isTyping ? answer.resetAnswer : startSpeaking}
          />
          <Button label="Next" style={{ flex: 1 }} onPress={onNext} />
        </XStack>
      )
    }
    if (isTyping) {
      return (
        <TypedAnswerControls
          text={draft}
          isSubmitting={state.phase === 'grading'}
          canSubmit={isOnline}
          isMicrophoneDenied={isDenied}
          onChangeText={changeDraft}
          onSubmit={() => void answer.submitText(draft)}
          onSwitchToSpeech={() => switchInput(false)}
        />
      )
    }
    if (state.phase !== 'idle') return <ListeningControls answer={answer} phase={state.phase} />
    return (
      <StartAnswerControls
        disabled={!isOnline}
        onSpeak={startSpeaking}
        onType={() => switchInput(true)}
      />
    )
  }

  const footer = (
    <>
      <AnswerNotice state={state} />
      {renderControls()}
    </>
  )

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} glow="buyer" glowCenterY={0}>
      <DrillPrompt drill={drill} speech={speech} canPlay={canPlay} grade={attempt?.grade} />
      {transcript ? (
        <View
          style={{ gap: spacing.gap }}
          // On a short screen the answer and its feedback would otherwise be below the fold.
          onLayout={({ nativeEvent }) =>
            scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.sm })
          }
        >
          <SpeechBubble speaker="user" text={transcript} isPending={!attempt} />
          {attempt ? <DrillFeedback attempt={attempt} speech={speech} canPlay={canPlay} /> : null}
        </View>
      ) : null}
      <DiscardDraftGuard hasDraft={isDraftUnsent} />
    </Screen>
  )
}
