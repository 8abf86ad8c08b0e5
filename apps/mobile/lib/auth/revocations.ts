import { z } from 'zod'

import { getErrorStatus } from '@/lib/api/errors'
import { revokeSession } from '@/lib/api/generated/sdk.gen'
import type { SecureStorage } from '@/lib/services/types'

const STORAGE_KEY = 'pending-revocations'

async function readPendingTokens(storage: SecureStorage): Promise<string[]> {
  const storedTokens = await storage.getItem(STORAGE_KEY)
  return storedTokens ? z.array(z.string()).parse(JSON.parse(storedTokens)) : []
}

function writePendingTokens(storage: SecureStorage, refreshTokens: string[]): Promise<void> {
  if (refreshTokens.length === 0) return storage.removeItem(STORAGE_KEY)
  return storage.setItem(STORAGE_KEY, JSON.stringify(refreshTokens))
}

/** Resolves to false when the request must be repeated. A 401 means that the token has expired. */
function sendRevocation(refreshToken: string): Promise<boolean> {
  return revokeSession({ body: { refreshToken } }).then(
    () => true,
    (error: unknown) => getErrorStatus(error) === 401
  )
}

export async function sendPendingRevocations(storage: SecureStorage): Promise<void> {
  for (const refreshToken of await readPendingTokens(storage)) {
    if (!(await sendRevocation(refreshToken))) return
    // Read again, because another account may have signed out during the request.
    const pendingTokens = await readPendingTokens(storage)
    const remainingTokens = pendingTokens.filter((token) => token !== refreshToken)
    await writePendingTokens(storage, remainingTokens)
  }
}

/** Keeps `refreshToken` in secure storage until the server has revoked it. */
export async function revokeRefreshToken(
  storage: SecureStorage,
  refreshToken: string
): Promise<void> {
  await writePendingTokens(storage, [...(await readPendingTokens(storage)), refreshToken])
  await sendPendingRevocations(storage)
}
