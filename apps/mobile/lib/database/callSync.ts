import { getErrorStatus } from '@/lib/api/errors'
import { deleteCall, listCallChanges } from '@/lib/api/generated/sdk.gen'
import { isEndedCall } from '@/lib/calls/types'

import type { CallRepository } from './callRepository'

interface SyncOptions {
  signal?: AbortSignal
  /** Called after each page that changed what the screens show. */
  onChange?: (page: { isLastPage: boolean }) => void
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

async function pullChanges(repository: CallRepository, options: SyncOptions): Promise<void> {
  let cursor = await repository.getSyncCursor()
  let hasMore = true
  while (hasMore) {
    const { data: page } = await listCallChanges({
      query: { cursor: cursor ?? 0 },
      signal: options.signal,
    })
    if (page.cursor !== cursor) {
      await repository.applyChanges({ ...page, calls: page.calls.filter(isEndedCall) })
      options.onChange?.({ isLastPage: !page.hasMore })
    }
    cursor = page.cursor
    hasMore = page.hasMore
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
