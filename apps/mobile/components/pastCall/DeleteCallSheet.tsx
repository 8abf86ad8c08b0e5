import { ConfirmationSheet } from '@/components/ui'
import { useDeleteCall } from '@/hooks/useCall'
import type { CallSummary } from '@/lib/calls/types'
import { getFirstName } from '@/lib/format'

interface DeleteCallSheetProps {
  call: CallSummary
  onCancel: () => void
  onDeleted: () => void
}

export function DeleteCallSheet({ call, onCancel, onDeleted }: DeleteCallSheetProps) {
  const deletion = useDeleteCall(onDeleted)
  const commissionNote = call.commissionEarned > 0 ? ' You keep the commission.' : ''
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      title={`Delete your call with ${getFirstName(call.persona.publicName)}?`}
      message={`Its transcript and coaching are removed for good, and it stops counting toward your skills.${commissionNote}`}
      confirmLabel="Delete call"
      cancelLabel="Keep it"
      isLoading={deletion.isPending}
      errorMessage={deletion.isError ? 'The call wasn’t deleted. Please try again.' : null}
      onConfirm={() => deletion.mutate(call.id)}
      onCancel={onCancel}
    />
  )
}
