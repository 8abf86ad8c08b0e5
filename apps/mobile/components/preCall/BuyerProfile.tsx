import { Portrait, Text, YStack } from '@/components/ui'
import type { PublicPersona } from '@/lib/api/generated/types.gen'
import { formatQuote } from '@/lib/format'

export function BuyerProfile({
  persona,
  portraitSize,
}: {
  persona: PublicPersona
  portraitSize: number
}) {
  return (
    <YStack alignItems="center" gap={10}>
      <Portrait portrait={persona.portrait} size={portraitSize} />
      <YStack gap={2}>
        <Text variant="subheadline" align="center" role="heading">
          {persona.publicName}
        </Text>
        <Text variant="secondary" align="center">
          {persona.role}
        </Text>
      </YStack>
      <Text variant="quote" align="center" style={{ maxWidth: 300 }}>
        {formatQuote(persona.statedNeed)}
      </Text>
    </YStack>
  )
}
