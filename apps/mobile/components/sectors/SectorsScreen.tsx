import { useState } from 'react'

import { OfflineNotice } from '@/components/app/OfflineNotice'
import { QueryFallback } from '@/components/app/QueryFallback'
import { SectorCard } from '@/components/sectors/SectorCard'
import { getSectorStyle } from '@/components/sectors/sectorStyles'
import { UnlockReward } from '@/components/sectors/UnlockReward'
import { UnlockSheet, type UnlockRequest } from '@/components/sectors/UnlockSheet'
import {
  Button,
  Enter,
  InlineError,
  navigateBack,
  Pill,
  Screen,
  ScreenHeader,
  Skeleton,
} from '@/components/ui'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useInvalidateProgress } from '@/hooks/useInvalidateProgress'
import { useSectors, useSelectSector } from '@/hooks/useSectors'
import { getErrorMessage } from '@/lib/api/errors'
import type { Sector } from '@/lib/api/generated/types.gen'
import { formatMoney } from '@/lib/format'

export function SectorsScreen() {
  const sectorsQuery = useSectors()
  const userQuery = useCurrentUser()
  const selection = useSelectSector()
  const invalidateProgress = useInvalidateProgress()
  const [unlockRequest, setUnlockRequest] = useState<UnlockRequest | null>(null)
  const [unlockedSector, setUnlockedSector] = useState<Sector | null>(null)
  const balance = userQuery.data?.commissionBalance

  function selectSector(sector: Sector): void {
    selection.mutate({ path: { sectorId: sector.id } }, { onSuccess: navigateBack })
  }
  const selectionError = selection.error && (
    <InlineError message={getErrorMessage(selection.error)} />
  )

  if (unlockedSector) {
    const footer = (
      <>
        {selectionError}
        <Button
          label={`Switch to ${unlockedSector.name}`}
          isLoading={selection.isPending}
          onPress={() => selectSector(unlockedSector)}
        />
        <Button label="Later" variant="ghost" onPress={() => setUnlockedSector(null)} />
      </>
    )
    return (
      <Screen glow={getSectorStyle(unlockedSector.id).tone} glowCenterY={280} footer={footer}>
        <UnlockReward sector={unlockedSector} />
      </Screen>
    )
  }

  const balancePill = balance !== undefined && (
    <Pill label={formatMoney(balance)} tone="positive" isFigure />
  )
  return (
    <Screen
      header={<ScreenHeader title="Sectors" trailing={balancePill} />}
      footer={selectionError}
      onRefresh={invalidateProgress}
    >
      {sectorsQuery.data && balance !== undefined ? (
        <>
          <OfflineNotice message="Unlock or switch once you’re back online." />
          {sectorsQuery.data.map((sector, index) => (
            <Enter key={sector.id} index={index}>
              <SectorCard
                sector={sector}
                balance={balance}
                isSelecting={selection.isPending}
                onUnlock={() => setUnlockRequest({ sector, balance })}
                onSelect={() => selectSector(sector)}
              />
            </Enter>
          ))}
        </>
      ) : (
        <QueryFallback queries={[sectorsQuery, userQuery]} subject="the sectors">
          <Skeleton height={230} />
          <Skeleton height={350} />
        </QueryFallback>
      )}
      {unlockRequest ? (
        <UnlockSheet
          {...unlockRequest}
          onCancel={() => setUnlockRequest(null)}
          onUnlocked={() => {
            setUnlockRequest(null)
            setUnlockedSector(unlockRequest.sector)
          }}
        />
      ) : null}
    </Screen>
  )
}
