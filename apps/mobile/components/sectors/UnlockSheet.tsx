import { ConfirmationSheet, NumberRow, RowCard } from '@/components/ui'
import { useUnlockSector } from '@/hooks/useSectors'
import { getErrorMessage } from '@/lib/api/errors'
import type { Sector } from '@/lib/api/generated/types.gen'
import { formatMoney } from '@/lib/format'

export interface UnlockRequest {
  sector: Sector
  /** The balance when the sheet opened, so that its sums hold still while the unlock is saved. */
  balance: number
}

interface UnlockSheetProps extends UnlockRequest {
  onUnlocked: () => void
  onCancel: () => void
}

export function UnlockSheet({ sector, balance, onUnlocked, onCancel }: UnlockSheetProps) {
  const unlock = useUnlockSector()
  return (
    <ConfirmationSheet
      isOpen
      title={`Unlock ${sector.name}?`}
      message="You pay once, from your commission, and it’s yours for good."
      confirmLabel="Unlock"
      cancelLabel="Not yet"
      isLoading={unlock.isPending}
      errorMessage={unlock.error && getErrorMessage(unlock.error)}
      onConfirm={() => unlock.mutate({ path: { sectorId: sector.id } }, { onSuccess: onUnlocked })}
      onCancel={onCancel}
    >
      <RowCard>
        <NumberRow label="Your balance" value={formatMoney(balance)} />
        <NumberRow label={sector.name} value={formatMoney(-sector.unlockCost)} />
        <NumberRow
          label="Left over"
          value={formatMoney(balance - sector.unlockCost)}
          tone="positive"
        />
      </RowCard>
    </ConfirmationSheet>
  )
}
