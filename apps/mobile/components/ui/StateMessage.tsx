import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { capitalizeText } from '@/lib/format'
import { type Tone, tones } from '@/lib/theme/tokens'

import { Button, type ButtonProps } from './Button'
import { Card } from './Card'
import { Icon, IconBadge } from './Icon'
import { XStack, YStack } from './Stacks'
import { Text } from './Text'

interface StateMessageProps {
  title: string
  message?: string
  icon?: LucideIcon
  /** Shown in place of `icon`, such as a portrait. */
  illustration?: ReactNode
  tone?: Tone
  action?: ButtonProps
}

/** An empty, offline or error state, centered in the remaining height. */
export function StateMessage({
  title,
  message,
  icon = CircleAlert,
  illustration,
  tone = 'neutral',
  action,
}: StateMessageProps) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$gutter"
      paddingVertical="$xl"
    >
      {illustration ?? <IconBadge icon={icon} tone={tone} size={72} />}
      <YStack gap="$sm" maxWidth={330}>
        <Text variant="subheadline" align="center" role="heading">
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" align="center">
            {message}
          </Text>
        ) : null}
      </YStack>
      {action ? <Button style={{ minWidth: 200, maxWidth: '100%' }} {...action} /> : null}
    </YStack>
  )
}

export function OfflineState(props: Pick<StateMessageProps, 'message' | 'action'>) {
  return <StateMessage icon={WifiOff} tone="caution" title="Needs a connection." {...props} />
}

interface LoadErrorStateProps {
  /** What failed to load, in lowercase: `today’s path`. */
  subject: string
  message: string
  isRetrying?: boolean
  onRetry: () => void
}

export function LoadErrorState({ subject, message, isRetrying, onRetry }: LoadErrorStateProps) {
  return (
    <StateMessage
      icon={CloudAlert}
      tone="negative"
      title={`${capitalizeText(subject)} didn’t load.`}
      message={message}
      action={{ label: 'Try again', isLoading: isRetrying, onPress: onRetry }}
    />
  )
}

interface NoticeProps {
  message: string
  title?: string
  icon?: LucideIcon
  tone?: Tone
  action?: ButtonProps
}

/** A message inside a screen that otherwise works. A negative notice is announced as an alert. */
export function Notice({
  message,
  title,
  icon = CircleAlert,
  tone = 'neutral',
  action,
}: NoticeProps) {
  return (
    // The opaque base keeps a screen's glow from mixing with the tint.
    <YStack borderRadius="$card" backgroundColor="$page">
      <Card tone={tone} isTinted padding="$gap">
        <View accessible role={tone === 'negative' ? 'alert' : undefined}>
          <XStack gap={10} alignItems="flex-start">
            <YStack paddingTop={2}>
              <Icon icon={icon} size={18} tone={tone} />
            </YStack>
            <YStack flex={1} gap={2}>
              {title ? <Text variant="bodyStrong">{title}</Text> : null}
              <Text color={title ? undefined : tones[tone].text}>{message}</Text>
            </YStack>
          </XStack>
        </View>
        {action ? <Button variant="secondary" size="compact" {...action} /> : null}
      </Card>
    </YStack>
  )
}

export function InlineError(props: Omit<NoticeProps, 'tone'>) {
  return <Notice tone="negative" {...props} />
}
