import Trophy from 'lucide-react-native/icons/trophy'

import { OUTCOME_STYLES } from '@/components/pastCall/outcomes'
import {
  CountUpMoney,
  Headline,
  Pill,
  Portrait,
  RewardBurst,
  Text,
  useContentWidth,
  XStack,
  YStack,
} from '@/components/ui'
import { useCallStatistics } from '@/hooks/useCallStatistics'
import type { EndedCall } from '@/lib/calls/types'
import { formatMoney, getFirstName } from '@/lib/format'

const MAX_PRICE_FONT_SIZE = 56
/** JetBrains Mono's advance width, in ems. */
const FIGURE_CHARACTER_WIDTH = 0.6
const NARROW_SCREEN_WIDTH = 320

/** A deal has no `headline`: its price takes that position. */
function getSummary(call: EndedCall): { headline?: string; detail: string } {
  const name = getFirstName(call.persona.publicName)
  switch (call.outcome) {
    case 'deal':
      return {
        detail: `You kept ${call.marginKeptPercent ?? 0}% of your margin`,
      }
    case 'walkout':
      return { headline: `${name} left.`, detail: call.walkoutReason ?? 'The deal is off.' }
    case 'timeout':
      return { headline: 'Time’s up.', detail: `Eight minutes went by without a yes from ${name}.` }
    case 'userEnded':
      return { headline: 'You ended the call.', detail: `${name} hadn’t agreed to a price yet.` }
    case 'error':
      return {
        headline: 'The call dropped.',
        detail: 'That wasn’t on you. Your transcript is saved.',
      }
  }
}

/** Sized to its final text, so that a seven-figure price stays on one line. */
function AgreedPrice({ cents, floorPrice }: { cents: number; floorPrice: number }) {
  const { screenWidth } = useContentWidth()
  const fittedSize = screenWidth / (formatMoney(cents).length * FIGURE_CHARACTER_WIDTH)
  const fontSize = Math.min(MAX_PRICE_FONT_SIZE, Math.floor(fittedSize))
  return (
    <CountUpMoney
      cents={cents}
      initialCents={floorPrice}
      variant="figureLarge"
      role="heading"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.2), letterSpacing: -2 }}
    />
  )
}

export function ResultHero({ call }: { call: EndedCall }) {
  const { label, tone, icon, mood } = OUTCOME_STYLES[call.outcome]
  const { headline, detail } = getSummary(call)
  const isPersonalBest = useCallStatistics().data?.personalBestCallId === call.id
  const isNarrow = useContentWidth().screenWidth < NARROW_SCREEN_WIDTH

  return (
    <YStack alignItems="center" gap="$sm" paddingTop={isNarrow ? 0 : '$gutter'} paddingBottom="$sm">
      <YStack marginBottom="$xs">
        {call.outcome === 'deal' ? <RewardBurst radius={180} /> : null}
        <Portrait
          portrait={call.persona.portrait}
          size={isNarrow ? 88 : 120}
          mood={mood}
          tone={tone === 'neutral' ? undefined : tone}
        />
      </YStack>
      <XStack gap="$sm" flexWrap="wrap" justifyContent="center">
        <Pill label={label} tone={tone} icon={icon} />
        {isPersonalBest ? <Pill label="Personal best" tone="caution" icon={Trophy} /> : null}
      </XStack>
      {call.agreedPrice === null ? (
        <Headline variant={isNarrow ? 'headline' : 'display'} align="center">
          {headline ?? label}
        </Headline>
      ) : (
        <AgreedPrice cents={call.agreedPrice} floorPrice={call.floorPrice} />
      )}
      <Text align="center">{detail}</Text>
    </YStack>
  )
}
