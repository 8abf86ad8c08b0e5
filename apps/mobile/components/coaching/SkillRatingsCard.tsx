import { View } from 'react-native'

import { Card, CardHeader, ProgressBar, SplitRow, Text, XStack, YStack } from '@/components/ui'
import type { Coaching } from '@/lib/api/generated/types.gen'
import { getRatingTone, MAX_RATING } from '@/lib/calls/skills'
import { formatQuote, formatSkill } from '@/lib/format'

const RATING_BAR_WIDTH = 104

function SkillRatingRow({ skill, rating, evidenceQuote }: Coaching['skills'][number]) {
  const name = formatSkill(skill)
  return (
    <View testID={`skill-${skill}`} style={{ gap: 2 }}>
      <SplitRow>
        <Text variant="bodyStrong">{name}</Text>
        {rating === null ? (
          <Text variant="secondary">Not enough evidence</Text>
        ) : (
          <XStack gap="$md">
            <YStack width={RATING_BAR_WIDTH}>
              <ProgressBar
                accessibilityLabel={`${name}: ${rating} out of ${MAX_RATING}`}
                progress={rating / MAX_RATING}
                segmentCount={MAX_RATING}
                tone={getRatingTone(rating)}
              />
            </YStack>
            <Text variant="figure" aria-hidden>
              {rating}
            </Text>
          </XStack>
        )}
      </SplitRow>
      {evidenceQuote ? (
        <Text variant="secondary" numberOfLines={3}>
          {formatQuote(evidenceQuote)}
        </Text>
      ) : null}
    </View>
  )
}

export function SkillRatingsCard({ skills }: Pick<Coaching, 'skills'>) {
  return (
    <Card gap="$gap">
      <CardHeader label="Skills" />
      {skills.map((skillRating) => (
        <SkillRatingRow key={skillRating.skill} {...skillRating} />
      ))}
    </Card>
  )
}
