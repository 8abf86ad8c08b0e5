import AsyncStorage from '@react-native-async-storage/async-storage'
import axios from 'axios'

import { generateNonce } from '@/lib/auth/nonce'
import { STORE_TIMEOUT_MS, type Plan, type Store } from '@/lib/billing/billing'
import { UserFacingError } from '@/lib/errors'

import { requestChoice } from './ChoiceDialog'

const STORE_ACCOUNT_KEY = 'fake-store:account'
const LATEST_PROOF_KEY = 'fake-store:proof'

const PLANS: Plan[] = [
  { id: 'yearly', price: 79.99, currencyCode: 'USD' },
  { id: 'weekly', price: 4.99, currencyCode: 'USD' },
]

const OUTCOME_LABELS = {
  active: 'Approve',
  grace: 'Approve, in its grace period',
  expired: 'Approve, already expired',
  delayed: 'Approve after the timeout',
  declined: 'Decline the payment',
}

/** One store account per phone or browser profile, shared by every login, as in a real store. */
async function getStoreAccount(): Promise<string> {
  const storeAccount = (await AsyncStorage.getItem(STORE_ACCOUNT_KEY)) ?? generateNonce()
  await AsyncStorage.setItem(STORE_ACCOUNT_KEY, storeAccount)
  return storeAccount
}

export function createFakeStore(apiUrl: string): Store {
  return {
    getPlans: () => Promise.resolve(PLANS),
    getLatestProof: () => AsyncStorage.getItem(LATEST_PROOF_KEY),

    async purchase(planId) {
      const choice = await requestChoice({ title: 'Test store', labels: OUTCOME_LABELS })
      if (!choice) return null
      if (choice.value === 'declined') throw new UserFacingError('The store declined the payment.')

      const isDelayed = choice.value === 'delayed'
      const { data } = await axios.post<{ proof: string }>(`${apiUrl}/dev/store/purchases`, {
        planId,
        subject: await getStoreAccount(),
        state: isDelayed ? 'active' : choice.value,
      })
      await AsyncStorage.setItem(LATEST_PROOF_KEY, data.proof)
      if (isDelayed) await new Promise((resolve) => setTimeout(resolve, STORE_TIMEOUT_MS))
      return data.proof
    },
  }
}
