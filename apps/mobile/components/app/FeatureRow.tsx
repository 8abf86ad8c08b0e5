import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import { IconBadge, Text, XStack, YStack } from '@/components/ui'
import type { Tone } from '@/lib/theme'

export interface FeatureRowProps {
  icon: LucideIcon
  tone?: Tone
  title: string
  /** Shortens the title in the middle, for one long word such as an email address. */
  isTitleSingleLine?: boolean
  detail: string
  trailing?: ReactNode
}

/** An icon beside a title and one line of detail. */
export function FeatureRow({
  icon,
  tone,
  title,
  isTitleSingleLine,
  detail,
  trailing,
}: FeatureRowProps) {
  return (
    <XStack gap="$md">
      <IconBadge icon={icon} tone={tone} size={42} shape="square" />
      <YStack flex={1}>
        <Text
          variant="bodyStrong"
          numberOfLines={isTitleSingleLine ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        <Text variant="secondary">{detail}</Text>
      </YStack>
      {trailing}
    </XStack>
  )
}
