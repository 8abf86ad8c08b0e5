import { createContext, use } from 'react'

export const AccountIdContext = createContext<string | null>(null)

/** The signed-in account. It stays valid while the signed-in screens unmount after sign-out. */
export function useAccountId(): string {
  const accountId = use(AccountIdContext)
  if (!accountId) throw new Error('useAccountId() is available only in the (app) route group')
  return accountId
}
