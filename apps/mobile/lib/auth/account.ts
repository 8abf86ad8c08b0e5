import { createSession, deleteCurrentUser } from '@/lib/api/generated/sdk.gen'
import type { IdentityProvider, IdentityService } from '@/lib/auth/identity'
import { generateNonce } from '@/lib/auth/nonce'
import { endSession, startSession } from '@/lib/auth/session'

/** Resolves without a session when the user closes the provider's page. */
export async function signIn(identity: IdentityService, provider: IdentityProvider): Promise<void> {
  const nonce = generateNonce()
  const idToken = await identity.requestIdToken(provider, nonce)
  if (!idToken) return

  const { data } = await createSession({ body: { provider, idToken, nonce } })
  const { user, accessToken, refreshToken } = data
  await startSession({ accountId: user.id, accessToken, refreshToken })
}

/** Works offline too: the refresh token is then revoked when the connection returns. */
export function signOut(): Promise<void> {
  return endSession('signedOut')
}

/** Local data is erased only after the server has confirmed the deletion. */
export async function deleteAccount(): Promise<void> {
  await deleteCurrentUser()
  await endSession('accountDeleted')
}
