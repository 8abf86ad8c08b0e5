import { useState } from 'react'
import { Modal, ScrollView, StyleSheet, TextInput } from 'react-native'
import { create } from 'zustand'

import { Button, Text } from '@/components/ui'
import { colors, radii, sizes, spacing, textRoles, ThemeProvider } from '@/lib/theme'

interface ChoiceRequest<Value extends string> {
  title: string
  /** The button label of each value. */
  labels: Record<Value, string>
  /** Adds an optional text field with this label. */
  inputLabel?: string
}

interface OpenDialog {
  title: string
  inputLabel?: string
  buttons: { label: string; select: (inputText: string) => void }[]
  cancel: () => void
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }))

/** Stands in for a provider's or a store's own page. Resolves to null on Cancel. */
export function requestChoice<Value extends string>({
  labels,
  ...request
}: ChoiceRequest<Value>): Promise<{ value: Value; inputText: string } | null> {
  return new Promise((resolve) => {
    const closeDialog = (choice: { value: Value; inputText: string } | null) => {
      useDialogStore.setState({ dialog: null })
      resolve(choice)
    }
    const buttons = (Object.keys(labels) as Value[]).map((value) => ({
      label: labels[value],
      select: (inputText: string) => closeDialog({ value, inputText }),
    }))
    useDialogStore.setState({ dialog: { ...request, buttons, cancel: () => closeDialog(null) } })
  })
}

function DialogContent({ title, inputLabel, buttons, cancel }: OpenDialog) {
  const [inputText, setInputText] = useState('')
  return (
    <Modal aria-label={title} onRequestClose={cancel}>
      <ScrollView
        style={styles.page}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Text variant="label" tone="caution">
          Development stand-in
        </Text>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        {inputLabel ? (
          <TextInput
            aria-label={inputLabel}
            placeholder={inputLabel}
            placeholderTextColor={colors.textSecondary}
            autoCapitalize="none"
            style={styles.input}
            value={inputText}
            onChangeText={setInputText}
          />
        ) : null}
        {buttons.map(({ label, select }) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => select(inputText.trim())}
          />
        ))}
        <Button label="Cancel" variant="ghost" onPress={cancel} />
      </ScrollView>
    </Modal>
  )
}

export function ChoiceDialog() {
  const dialog = useDialogStore((state) => state.dialog)
  return dialog ? (
    <ThemeProvider>
      <DialogContent {...dialog} />
    </ThemeProvider>
  ) : null
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.gutter },
  input: {
    ...textRoles.bodyStrong,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
})
