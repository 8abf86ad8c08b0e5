import { type ReactNode, type Ref, useState } from 'react'
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, spacing, type Tone } from '@/lib/theme/tokens'

import { Glow } from './Glow'
import { YStack } from './Stacks'
import { useScrollEdges } from './useScrollEdges'

/** A list's `refreshControl`, which spins until the promise of `onRefresh` settles. */
export function PullToRefresh({
  onRefresh,
  ...props
}: { onRefresh: () => Promise<unknown> } & Omit<RefreshControlProps, 'onRefresh' | 'refreshing'>) {
  const [isRefreshing, setIsRefreshing] = useState(false)
  const startRefresh = () => {
    const stopRefresh = () => setIsRefreshing(false)
    setIsRefreshing(true)
    onRefresh().then(stopRefresh, stopRefresh)
  }
  // On Android the scroll view arrives in `props.children`.
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.positive}
      colors={[colors.positive]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  )
}

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode
  /** Pinned below the content, above the keyboard and the home indicator. */
  footer?: ReactNode
  glow?: Tone
  glowCenterY?: number
  /** `scroll` scrolls padded content; `fixed` pads it; `list` leaves both to a child list. */
  layout?: 'scroll' | 'fixed' | 'list'
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean
  onRefresh?: () => Promise<unknown>
  scrollRef?: Ref<ScrollView>
  testID?: string
  children: ReactNode
}

export function Screen({
  header,
  footer,
  glow,
  glowCenterY,
  layout = 'scroll',
  isTab = false,
  onRefresh,
  scrollRef,
  testID,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets()
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges()
  const bottomInset = isTab ? spacing.gutter : Math.max(insets.bottom, spacing.card)
  const contentStyle = [styles.content, { paddingBottom: footer ? spacing.gap : bottomInset }]

  return (
    <YStack flex={1} backgroundColor="$page" testID={testID}>
      {glow ? <Glow tone={glow} centerY={glowCenterY} /> : null}
      {/* Android draws edge to edge, so it needs the padding behavior as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header ? (
          <View style={[styles.header, hasContentAbove && styles.edge]}>{header}</View>
        ) : null}
        {layout === 'scroll' ? (
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={onRefresh ? <PullToRefresh onRefresh={onRefresh} /> : undefined}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layout === 'fixed' && contentStyle, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[styles.footer, hasContentBelow && styles.edge, { paddingBottom: bottomInset }]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </YStack>
  )
}

/** The content padding of a list inside `<Screen layout="list">`. */
export const listContentStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.gutter,
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.transparent,
  },
  content: { ...listContentStyle, gap: spacing.gap },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.transparent,
  },
  // Shown only while content scrolls behind the header or the footer.
  edge: { borderColor: colors.border },
})
