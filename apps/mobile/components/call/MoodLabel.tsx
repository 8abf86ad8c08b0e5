import { Pill, YStack } from '@/components/ui'
import type { Mood } from '@/lib/api/generated/types.gen'
import type { Tone } from '@/lib/theme'

const MOOD_STYLES: Record<Exclude<Mood, 'neutral'>, { label: string; tone: Tone }> = {
  pleased: { label: 'Pleased', tone: 'positive' },
  concerned: { label: 'Worried', tone: 'buyer' },
  skeptical: { label: 'Skeptical', tone: 'caution' },
  annoyed: { label: 'Annoyed', tone: 'negative' },
  angry: { label: 'Angry', tone: 'negative' },
}

/** Names the mood over the bottom edge of a portrait, where glasses or a beard can obscure it. */
export function MoodLabel({ mood, bottom }: { mood: Mood; bottom: number }) {
  if (mood === 'neutral') return null
  return (
    <YStack position="absolute" left={-20} right={-20} bottom={bottom} alignItems="center">
      <YStack borderRadius="$card" backgroundColor="$page">
        <Pill size="small" {...MOOD_STYLES[mood]} />
      </YStack>
    </YStack>
  )
}
