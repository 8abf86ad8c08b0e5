import Ear from 'lucide-react-native/icons/ear'
import Mic from 'lucide-react-native/icons/mic'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { Keyboard, type ScrollView, View } from 'react-native'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { useIsCompact } from '@/components/call/useIsCompact'
import { Button, InlineError, Notice, Screen, SpeechBubble, XStack } from '@/components/ui'
import { type AnswerState, useDrillAnswer } from '@/hooks/useDrillAnswer'
import { useDrillSpeech } from '@/hooks/useDrillSpeech'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission'
import type { DrillAttempt, PathDrill } from '@/lib/api/generated/types.gen'
import { spacing } from '@/lib/theme'

import { BuyerLine } from './BuyerLine'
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
  const isCompact = useIsCompact()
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

  // The buyer's line is last, and stays in view in the space that the keyboard leaves.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd()
    )
    return () => subscription.remove()
  }, [])

  const { state } = answer
  const isTyping = prefersTyping || isDenied
  const attempt = state.phase === 'graded' ? state.attempt : undefined
  const transcript = attempt?.transcript ?? ('transcript' in state ? state.transcript : '')
  const isBuyerFeatured = !isCompact && !isTyping && !attempt
  const canPlay = isOnline && (state.phase === 'idle' || state.phase === 'graded')

  function startSpeaking(): void {
    answer.resetAnswer()
    requestPermission(() => {
      speech.stopLine()
      answer.startSpeaking()
    })
  }

  function changeDraft(text: string): void {
    answer.resetAnswer()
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
    <Screen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      glow={state.phase === 'listening' ? 'positive' : 'buyer'}
      glowCenterY={isBuyerFeatured ? 440 : 0}
    >
      <DrillPrompt drill={drill} isGraded={state.phase === 'graded'} />
      <BuyerLine
        drill={drill}
        speech={speech}
        canPlay={canPlay}
        isFeatured={isBuyerFeatured}
        grade={attempt?.grade}
      />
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
