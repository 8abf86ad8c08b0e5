import { openAuthSessionAsync } from 'expo-web-browser'

import { createOAuthIdentity } from '@/lib/auth/oauthIdentity'

jest.mock('expo-web-browser')

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
const identity = createOAuthIdentity('https://api.test', { google: 'google-id', apple: 'apple-id' })

function redirectWith(parameters) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizationUrl, callbackUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state')
    const query = new URLSearchParams({ state, ...parameters })
    return { type: 'success', url: `${callbackUrl}?${query}` }
  })
}

it.each([
  ['google', 'accounts.google.com', 'id_token'],
  ['apple', 'appleid.apple.com', 'code id_token'],
])('asks %s to post a token with the hashed nonce to the relay', async (provider, host, type) => {
  redirectWith({ id_token: 'token' })
  await identity.requestIdToken(provider, 'abc')

  const url = new URL(jest.mocked(openAuthSessionAsync).mock.calls[0][0])
  expect(url.host).toBe(host)
  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    client_id: `${provider}-id`,
    nonce: SHA256_OF_ABC,
    redirect_uri: 'https://api.test/auth/callback',
    response_mode: 'form_post',
    response_type: type,
  })
})

it('returns the token that the relay forwards', async () => {
  redirectWith({ id_token: 'token' })
  expect(await identity.requestIdToken('google', 'abc')).toBe('token')
})

it('rejects a redirect with another state', async () => {
  redirectWith({ id_token: 'token', state: 'other' })
  await expect(identity.requestIdToken('google', 'abc')).rejects.toThrow('couldn’t sign you in')
})

it('returns null when the user declines at the provider', async () => {
  redirectWith({ error: 'user_cancelled_authorize' })
  expect(await identity.requestIdToken('apple', 'abc')).toBeNull()
})

it('returns null when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' })
  expect(await identity.requestIdToken('apple', 'abc')).toBeNull()
})

it('says that a provider without a client ID is unavailable', async () => {
  const request = createOAuthIdentity('https://api.test', {}).requestIdToken('apple', 'abc')
  await expect(request).rejects.toThrow('Apple sign-in isn’t available in this version.')
})
