import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useState, type ReactNode } from 'react'

import { AccountIdContext } from '@/hooks/useAccountId'
import { createPersistOptions } from '@/lib/query/persistence'
import { createQueryClient } from '@/lib/query/queryClient'
import { useServices } from '@/lib/services/ServicesContext'

interface AccountProviderProps {
  accountId: string
  children: ReactNode
}

/** Holds one account's server cache. Render it with `key={accountId}`. */
export function AccountProvider({ accountId, children }: AccountProviderProps) {
  const { crashReporter } = useServices()
  const [queryClient] = useState(() => createQueryClient(crashReporter))
  const [persistOptions] = useState(() => createPersistOptions(accountId))
  // The app may have closed before its last change was persisted, however recent the cache is.
  const markRestoredQueriesStale = () => queryClient.invalidateQueries({ refetchType: 'none' })

  return (
    <AccountIdContext value={accountId}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={markRestoredQueriesStale}
      >
        {children}
      </PersistQueryClientProvider>
    </AccountIdContext>
  )
}
