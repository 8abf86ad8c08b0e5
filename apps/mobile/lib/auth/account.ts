import { createSession, deleteCurrentUser, revokeSession } from '@/lib/api/generated/sdk.gen'
import type { IdentityProvider, IdentityService } from '@/lib/auth/identity'
import { generateNonce } from '@/lib/auth/nonce'
import { endSession, startSession } from '@/lib/auth/session'
import { useSessionStore } from '@/stores/sessionStore'

/** Resolves without a session when the user closes the provider's page. */
export async function signIn(identity: IdentityService, provider: IdentityProvider): Promise<void> {
  const nonce = generateNonce()
  const idToken = await identity.requestIdToken(provider, nonce)
  if (!idToken) return

  const { data } = await createSession({ body: { provider, idToken, nonce } })
  const { user, accessToken, refreshToken } = data
  await startSession({ accountId: user.id, accessToken, refreshToken })
}

/** Works offline too: the phone erases the tokens whether or not the server could revoke them. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState()
  if (!session) return
  await Promise.allSettled([
    revokeSession({ body: { refreshToken: session.refreshToken } }),
    endSession('signedOut'),
  ])
}

/** Local data is erased only after the server has confirmed the deletion. */
export async function deleteAccount(): Promise<void> {
  await deleteCurrentUser()
  await endSession('accountDeleted')
}
