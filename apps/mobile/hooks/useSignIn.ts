import { useState } from 'react'

import { getErrorMessage, isUnexpectedError } from '@/lib/api/errors'
import type { IdentityProvider } from '@/lib/auth/identity'
import { signIn } from '@/lib/auth/account'
import { useServices } from '@/lib/services/ServicesContext'

interface SignInFailure {
  provider: IdentityProvider
  message: string
}

/** Not a react-query mutation, because a query client exists only for a signed-in account. */
export function useSignIn() {
  const { identity, crashReporter } = useServices()
  const [pendingProvider, setPendingProvider] = useState<IdentityProvider | null>(null)
  const [failure, setFailure] = useState<SignInFailure | null>(null)

  async function startSignIn(provider: IdentityProvider): Promise<void> {
    setPendingProvider(provider)
    setFailure(null)
    try {
      await signIn(identity, provider)
    } catch (error) {
      if (isUnexpectedError(error)) crashReporter.reportError(error)
      setFailure({ provider, message: getErrorMessage(error) })
    } finally {
      setPendingProvider(null)
    }
  }

  return { startSignIn, pendingProvider, failure }
}
