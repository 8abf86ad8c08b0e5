import { getErrorStatus } from '@/lib/api/errors'
import { deleteCall, listCallChanges } from '@/lib/api/generated/sdk.gen'
import { isEndedCall } from '@/lib/calls/types'

import type { CallRepository } from './callRepository'

interface SyncOptions {
  signal?: AbortSignal
  /**
   * Called once, at the end, if any page was stored. Pages arrive oldest first, so a refresh after
   * each one would replace every visible row each time.
   */
  onChange?: () => void
}

async function pushDeletions(repository: CallRepository, signal?: AbortSignal): Promise<void> {
  for (const callId of await repository.listPendingDeletions()) {
    try {
      await deleteCall({ path: { callId }, signal })
    } catch (error) {
      if (getErrorStatus(error) !== 404) throw error
    }
    await repository.completeDeletion(callId)
  }
}

async function pullChanges(
  repository: CallRepository,
  { signal, onChange }: SyncOptions
): Promise<void> {
  const initialCursor = await repository.getSyncCursor()
  let cursor = initialCursor
  let hasMore = true
  try {
    while (hasMore) {
      const { data: page } = await listCallChanges({ query: { cursor: cursor ?? 0 }, signal })
      if (page.cursor !== cursor) {
        await repository.applyChanges({ ...page, calls: page.calls.filter(isEndedCall) })
      }
      cursor = page.cursor
      hasMore = page.hasMore
    }
  } finally {
    if (cursor !== initialCursor) onChange?.()
  }
}

/** Sends this phone's deletions, then applies the server's changes since the stored cursor. */
export async function syncCalls(
  repository: CallRepository,
  options: SyncOptions = {}
): Promise<void> {
  try {
    await pushDeletions(repository, options.signal)
  } finally {
    // A deletion that keeps failing must not keep new calls off the phone.
    await pullChanges(repository, options)
  }
}
