import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, radii, spacing } from '@/lib/theme/tokens'

import { Button, IconButton } from './Button'
import { Enter } from './Enter'
import { XStack, YStack } from './Stacks'
import { InlineError } from './StateMessage'
import { Text } from './Text'

interface SheetProps {
  isOpen: boolean
  title: string
  onClose: () => void
  /** Pinned below the scrolling content. A sheet without a footer gets a close button. */
  footer?: ReactNode
  children: ReactNode
}

export function Sheet({ isOpen, title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.gutter) }
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.gutter }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Enter style={styles.panel}>
          <YStack flexShrink={1} gap="$gap">
            <XStack gap="$md" justifyContent="space-between" paddingHorizontal="$gutter">
              <Text variant="subheadline" role="heading">
                {title}
              </Text>
              {footer ? null : <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />}
            </XStack>
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, footer ? null : bottomPadding]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.content, bottomPadding]}>{footer}</View> : null}
          </YStack>
        </Enter>
      </View>
    </Modal>
  )
}

interface ConfirmationSheetProps {
  isOpen: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  errorMessage?: string | null
  onConfirm: () => void
  onCancel: () => void
  children?: ReactNode
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  const cancelUnlessLoading = () => {
    if (!isLoading) onCancel()
  }
  const footer = (
    <YStack gap={10} paddingTop="$xs">
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" disabled={isLoading} onPress={onCancel} />
    </YStack>
  )
  return (
    <Sheet isOpen={isOpen} title={title} onClose={cancelUnlessLoading} footer={footer}>
      {errorMessage ? <InlineError message={errorMessage} /> : null}
      <Text>{message}</Text>
      {children}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.gutter + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
})
