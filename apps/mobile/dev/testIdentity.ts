import axios from 'axios'

import { hashNonce } from '@/lib/auth/nonce'
import type { IdentityService } from '@/lib/auth/identity'

import { requestChoice } from './ChoiceDialog'

const LOGIN_LABELS = {
  new: 'New user',
  regular: 'Regular with three weeks of calls',
  saver: 'Saver with $40,000',
  member: 'Member',
}

/** The dev server signs the token, which then takes the same path as a provider's. */
export function createTestIdentity(apiUrl: string): IdentityService {
  return {
    async requestIdToken(provider, nonce) {
      const choice = await requestChoice({
        title: 'Test logins',
        labels: LOGIN_LABELS,
        inputLabel: 'Separate account name (optional)',
      })
      if (!choice) return null

      const { data } = await axios.post<{ idToken: string }>(`${apiUrl}/dev/id-token`, {
        provider,
        login: choice.value,
        subject: choice.inputText || undefined,
        nonce: await hashNonce(nonce),
      })
      return data.idToken
    },
  }
}
