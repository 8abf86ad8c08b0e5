import type { EndedCall } from '@/lib/calls/types'

import type { LocalDatabase, SqlConnection, SqlValue } from './localDatabase'

/** One statement for all rows: each statement costs several calls across the native bridge. */
async function insertRows(connection: SqlConnection, target: string, rows: SqlValue[][]) {
  if (rows.length === 0) return
  const placeholders = rows.map((row) => `(${row.map(() => '?').join()})`).join()
  await connection.runAsync(`INSERT INTO ${target} VALUES ${placeholders}`, rows.flat())
}

export async function deleteCallRows(
  connection: SqlConnection,
  accountId: string,
  callIds: readonly string[]
): Promise<void> {
  await connection.runAsync(
    'DELETE FROM calls WHERE account_id = ? AND id IN (SELECT value FROM json_each(?))',
    [accountId, JSON.stringify(callIds)]
  )
}

export async function selectPendingDeletions(
  connection: SqlConnection,
  accountId: string
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ call_id: string }>(
    'SELECT call_id FROM pending_deletions WHERE account_id = ?',
    [accountId]
  )
  return rows.map((row) => row.call_id)
}

/** Inserts or replaces `calls`, except those whose deletion has not reached the server yet. */
export async function upsertCallRows(
  connection: SqlConnection,
  accountId: string,
  calls: readonly EndedCall[],
  { isPartial }: { isPartial: boolean }
): Promise<void> {
  const deletedIds = new Set(await selectPendingDeletions(connection, accountId))
  const callRows: SqlValue[][] = []
  const detailRows: SqlValue[][] = []
  const ratingRows: SqlValue[][] = []

  for (const { transcript, coaching, ...summary } of calls) {
    if (deletedIds.has(summary.id)) continue
    const key = [accountId, summary.id]
    const startedAtMs = Date.parse(summary.startedAt)
    const isRetry = summary.retryOf !== null
    callRows.push([
      ...key,
      startedAtMs,
      summary.outcome,
      summary.marginKeptPercent,
      Number(isRetry),
      Number(isPartial),
      JSON.stringify(summary),
    ])
    detailRows.push([...key, JSON.stringify(transcript), JSON.stringify(coaching)])
    if (isRetry || !coaching) continue
    for (const { skill, rating } of coaching.skills) {
      if (rating !== null) ratingRows.push([...key, skill, startedAtMs, rating])
    }
  }

  await deleteCallRows(
    connection,
    accountId,
    calls.map(({ id }) => id)
  )
  await insertRows(
    connection,
    `calls (account_id, id, started_at_ms, outcome, margin_kept_percent, is_retry, is_partial,
      summary_json)`,
    callRows
  )
  await insertRows(
    connection,
    'call_details (account_id, call_id, transcript_json, coaching_json)',
    detailRows
  )
  await insertRows(
    connection,
    'skill_ratings (account_id, call_id, skill, started_at_ms, rating)',
    ratingRows
  )
}

/**
 * Erases an account's calls, coaching and ratings from this phone. With `keepPendingDeletions`, the
 * ids of calls deleted offline remain, so that the next sign-in still deletes them on the server.
 */
export function clearCallData(
  database: LocalDatabase,
  accountId: string,
  { keepPendingDeletions }: { keepPendingDeletions: boolean }
): Promise<void> {
  return database.write(async (connection) => {
    await connection.runAsync('DELETE FROM calls WHERE account_id = ?', [accountId])
    await connection.runAsync('DELETE FROM sync_states WHERE account_id = ?', [accountId])
    if (keepPendingDeletions) return
    await connection.runAsync('DELETE FROM pending_deletions WHERE account_id = ?', [accountId])
  })
}
