import Info from 'lucide-react-native/icons/info'

import { InlineError, Notice } from '@/components/ui'
import type { useStoreAction } from '@/hooks/useEntitlement'
import { getErrorMessage } from '@/lib/api/errors'
import { hasMembership } from '@/lib/billing/billing'

/** Says what came of the last purchase or restore. */
export function StoreActionNotice({ action }: { action: ReturnType<typeof useStoreAction> }) {
  if (action.isError) {
    return <InlineError title="Your plan hasn’t changed." message={getErrorMessage(action.error)} />
  }
  if (!action.isSuccess) return null

  const isRestore = action.variables.type === 'restore'
  if (!action.data) {
    const message = isRestore
      ? 'We found no purchase to restore.'
      : 'Purchase cancelled. You weren’t charged.'
    return <Notice icon={Info} message={message} />
  }
  if (!hasMembership(action.data))
    return <Notice icon={Info} message="That purchase has expired." />
  return isRestore ? <Notice icon={Info} tone="positive" message="Membership restored." /> : null
}
