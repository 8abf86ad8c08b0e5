export type IdentityProvider = 'apple' | 'google'

export interface IdentityService {
  /** Resolves to an ID token whose nonce claim is the hash of `nonce`, or null on cancel. */
  requestIdToken: (provider: IdentityProvider, nonce: string) => Promise<string | null>
}

export const AUTH_CALLBACK_PATH = 'auth-callback'
