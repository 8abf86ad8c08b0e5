import { AuthRequest } from 'expo-auth-session'
import { openAuthSessionAsync } from 'expo-web-browser'

import {
  AUTH_CALLBACK_PATH,
  type IdentityProvider,
  type IdentityService,
} from '@/lib/auth/identity'
import { hashNonce } from '@/lib/auth/nonce'
import { UserFacingError } from '@/lib/errors'

const APP_CALLBACK_URL = `fullask://${AUTH_CALLBACK_PATH}`
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize']

const PROVIDER_SETTINGS = {
  apple: {
    name: 'Apple',
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    // Apple issues an ID token only together with a code.
    responseType: 'code id_token',
    scopes: ['email'],
    extraParams: {},
  },
  google: {
    name: 'Google',
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email'],
    extraParams: { prompt: 'select_account' },
  },
}

/**
 * Both providers require an HTTPS redirect, so they post to the server's relay, which forwards to
 * the app's scheme. Another app could claim that scheme; the token is useless to it, because the
 * token holds only the hash of the nonce and the server asks for the nonce itself.
 */
export function createOAuthIdentity(
  apiUrl: string,
  clientIds: Record<IdentityProvider, string | undefined>
): IdentityService {
  return {
    async requestIdToken(provider, nonce) {
      const { name, authorizationEndpoint, extraParams, ...settings } = PROVIDER_SETTINGS[provider]
      const clientId = clientIds[provider]
      if (!clientId) throw new UserFacingError(`${name} sign-in isn’t available in this version.`)

      const request = new AuthRequest({
        ...settings,
        clientId,
        redirectUri: `${apiUrl}/auth/callback`,
        usePKCE: false,
        extraParams: {
          ...extraParams,
          nonce: await hashNonce(nonce),
          response_mode: 'form_post',
        },
      })
      // promptAsync() would wait for redirectUri, which is the relay and not the app.
      const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint })
      const browserResult = await openAuthSessionAsync(authorizationUrl, APP_CALLBACK_URL)
      if (browserResult.type !== 'success') return null

      const result = request.parseReturnUrl(browserResult.url)
      if (result.type === 'success' && result.params.id_token) return result.params.id_token
      if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.params.error ?? '')) {
        return null
      }
      throw new UserFacingError(`${name} couldn’t sign you in.`)
    },
  }
}
