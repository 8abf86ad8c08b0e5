import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, TextInput } from 'react-native'

import { Button, IconButton, SplitRow, Text, XStack } from '@/components/ui'
import { useServices } from '@/lib/services/ServicesContext'
import { colors, radii, sizes, spacing, textRoles } from '@/lib/theme'

const LABEL = 'Your answer'

interface TypedAnswerControlsProps {
  text: string
  isSubmitting: boolean
  canSubmit: boolean
  isMicrophoneDenied: boolean
  onChangeText: (text: string) => void
  onSubmit: () => void
  onSwitchToSpeech: () => void
}

/** Belongs in the screen's footer, which stays above the keyboard. */
export function TypedAnswerControls(props: TypedAnswerControlsProps) {
  const { text, isSubmitting, canSubmit, isMicrophoneDenied } = props
  const { audio } = useServices()
  return (
    <>
      <SplitRow marginVertical={-spacing.sm}>
        <Text variant="label">{LABEL}</Text>
        <Button
          label={isMicrophoneDenied ? 'Turn on mic' : 'Speak instead'}
          icon={Mic}
          variant="ghost"
          size="compact"
          disabled={isSubmitting}
          style={styles.switchButton}
          onPress={isMicrophoneDenied ? () => audio.openSettings() : props.onSwitchToSpeech}
        />
      </SplitRow>
      <XStack gap={10} alignItems="flex-end">
        <TextInput
          aria-label={LABEL}
          multiline
          // A user who chose the keyboard expects it; one without a microphone reads the drill first.
          autoFocus={!isMicrophoneDenied}
          value={text}
          readOnly={isSubmitting}
          placeholder="What would you say?"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.positive}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          style={styles.input}
          onChangeText={props.onChangeText}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send answer"
          variant="primary"
          size={sizes.button}
          isLoading={isSubmitting}
          disabled={!canSubmit || text.trim() === ''}
          onPress={props.onSubmit}
        />
      </XStack>
    </>
  )
}

const styles = StyleSheet.create({
  switchButton: { paddingHorizontal: 0 },
  input: {
    ...textRoles.body,
    flex: 1,
    minHeight: 72,
    maxHeight: 132,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.card,
    color: colors.text,
    textAlignVertical: 'top',
  },
})
