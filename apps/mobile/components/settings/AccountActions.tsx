import { useMutation } from '@tanstack/react-query'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'

import { Button, ConfirmationSheet, Notice, YStack } from '@/components/ui'
import { getErrorMessage } from '@/lib/api/errors'
import { deleteAccount, signOut } from '@/lib/auth/account'

export function AccountActions({ isMember }: { isMember: boolean }) {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null)
  const deletion = useMutation({ mutationFn: deleteAccount })

  function closeSheet(): void {
    setOpenSheet(null)
    deletion.reset()
  }

  return (
    <YStack gap={10}>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        onPress={() => setOpenSheet('signOut')}
      />
      <Button
        label="Delete account"
        variant="dangerOutline"
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message="Your calls leave this phone. They come back, with your commission and streak, when you sign in again."
        confirmLabel="Yes, sign out"
        onConfirm={() => void signOut()}
        onCancel={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        title="Delete your account?"
        message="This erases your calls, coaching, commission and unlocks, here and on our server. It can’t be undone."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={closeSheet}
      >
        {isMember ? (
          <Notice
            tone="caution"
            message="Cancel your membership in your store account too, or it will keep renewing."
          />
        ) : null}
      </ConfirmationSheet>
    </YStack>
  )
}
