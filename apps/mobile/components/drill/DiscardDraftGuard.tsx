import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

import { ConfirmationSheet } from '@/components/ui'

/** Asks before a back gesture or button discards a typed answer. */
export function DiscardDraftGuard({ hasDraft }: { hasDraft: boolean }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action))

  function discardDraft(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Leave this drill?"
      message="You haven’t sent the answer you typed."
      confirmLabel="Discard and leave"
      cancelLabel="Keep writing"
      isDestructive
      onConfirm={discardDraft}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
