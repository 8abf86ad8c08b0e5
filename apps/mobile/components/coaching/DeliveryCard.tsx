import { Card, CardHeader, Divider, NumberRow, ProgressBar, Text } from '@/components/ui'
import type { Coaching } from '@/lib/api/generated/types.gen'
import { formatDuration } from '@/lib/format'

/** From Gong's study of sales calls: 43% talk does best, and over 65% hurts. */
const IDEAL_TALK_PERCENT = 43
const MAX_TALK_PERCENT = 65

export function DeliveryCard({ coaching, buyerName }: { coaching: Coaching; buyerName: string }) {
  const { talkSharePercent, wordsPerMinute, longestMonologueSec } = coaching
  const isTalkingTooMuch = talkSharePercent > MAX_TALK_PERCENT
  const tone = isTalkingTooMuch ? 'caution' : 'positive'
  return (
    <Card>
      <CardHeader label="How you spoke" />
      <NumberRow label="Your share of talk" value={`${talkSharePercent}%`} tone={tone} />
      <ProgressBar
        accessibilityLabel={`You talked ${talkSharePercent}% of the time`}
        progress={talkSharePercent / 100}
        tone={tone}
      />
      <Text variant="secondary">
        {isTalkingTooMuch ? `Leave ${buyerName} more room. ` : ''}
        Top sellers talk about {IDEAL_TALK_PERCENT}% of the time.
      </Text>
      {wordsPerMinute === null ? null : (
        <>
          <Divider />
          <NumberRow label="Words a minute" value={String(wordsPerMinute)} />
        </>
      )}
      <Divider />
      <NumberRow label="Longest monologue" value={formatDuration(longestMonologueSec)} />
    </Card>
  )
}
