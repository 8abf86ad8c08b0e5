import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { AxiosError } from 'axios'

import { createPersistOptions } from '@/lib/query/persistence'
import { useSessionStore } from '@/stores/sessionStore'
import { ACCOUNT_ID, SESSION } from '@/test/fixtures/account'

const QUERY_KEY = ['balance']
const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })

async function saveBalance({ refetchError } = {}) {
  const queryClient = createClient()
  queryClient.setQueryData(QUERY_KEY, 72_000)
  if (refetchError) {
    const queryFn = () => Promise.reject(refetchError)
    await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn })
  }
  await persistQueryClientSave({ queryClient, ...createPersistOptions(ACCOUNT_ID) })
}

async function restoreBalance(accountId) {
  const queryClient = createClient()
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(accountId) })
  return queryClient.getQueryData(QUERY_KEY)
}

beforeEach(() => useSessionStore.setState({ session: SESSION }))

it('keeps the data of a query whose refetch failed', async () => {
  await saveBalance({ refetchError: new Error('unreachable') })
  expect(await restoreBalance(ACCOUNT_ID)).toBe(72_000)
})

it('does not store the token of a failed request', async () => {
  const request = { headers: { Authorization: 'Bearer access-token' } }
  await saveBalance({ refetchError: new AxiosError('Network Error', 'ERR_NETWORK', request) })
  expect(await AsyncStorage.getItem(`query-cache:${ACCOUNT_ID}`)).not.toContain('access-token')
})

it('does not restore the cache of one account for another', async () => {
  await saveBalance()
  expect(await restoreBalance('other-account')).toBeUndefined()
})

it('does not write after sign-out', async () => {
  useSessionStore.setState({ session: null })
  await saveBalance()
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
