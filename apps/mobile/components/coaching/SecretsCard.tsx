import Check from 'lucide-react-native/icons/check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { View } from 'react-native'

import { Card, CardHeader, Divider, Pill, SplitRow, Text } from '@/components/ui'
import type { Coaching } from '@/lib/api/generated/types.gen'
import { formatMoney, formatQuote } from '@/lib/format'
import { colors, spacing } from '@/lib/theme'

type Secret = Coaching['hiddenFact'] & { label: string }

function listSecrets(coaching: Coaching): Secret[] {
  return [
    { label: 'Hidden fact', ...coaching.hiddenFact },
    ...coaching.concerns.map((concern) => ({ label: 'Concern', ...concern })),
    {
      label: 'Budget',
      description: `Up to ${formatMoney(coaching.budgetMax)}.`,
      found: coaching.budgetFound,
      question: coaching.budgetQuestion,
    },
  ]
}

function SecretRow({ label, description, found, question }: Secret) {
  return (
    <View accessible style={{ gap: spacing.xs }}>
      <SplitRow>
        <Text variant="secondaryStrong" tone="neutral">
          {label}
        </Text>
        {found ? (
          <Pill label="Found" tone="positive" icon={Check} size="small" />
        ) : (
          <Pill label="Missed" tone="caution" icon={EyeOff} size="small" />
        )}
      </SplitRow>
      <Text color={colors.text}>{description}</Text>
      {found ? null : (
        <Text variant="secondary" tone="buyer">
          Ask: {formatQuote(question)}
        </Text>
      )}
    </View>
  )
}

export function SecretsCard({ coaching, buyerName }: { coaching: Coaching; buyerName: string }) {
  const secrets = listSecrets(coaching)
  const foundCount = secrets.filter(({ found }) => found).length
  return (
    <Card>
      <CardHeader
        label={`What ${buyerName} kept back`}
        trailing={
          <Text variant="figureSmall" tone="neutral">
            {foundCount}/{secrets.length} found
          </Text>
        }
      />
      {secrets.map((secret) => (
        <View key={secret.description} style={{ gap: spacing.md }}>
          <Divider />
          <SecretRow {...secret} />
        </View>
      ))}
    </Card>
  )
}
