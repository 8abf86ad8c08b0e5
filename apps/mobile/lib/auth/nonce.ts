import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto'

const NONCE_BYTE_COUNT = 32

export function generateNonce(): string {
  const bytes = getRandomBytes(NONCE_BYTE_COUNT)
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
}

/** The SHA-256 digest in hexadecimal, which is what the provider puts in the ID token. */
export function hashNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)
}
