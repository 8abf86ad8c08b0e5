import type { SkillProgress } from '@/lib/calls/skills'
import type { CallSummary, EndedCall } from '@/lib/calls/types'

import {
  type CallStatistics,
  type PageBoundary,
  selectCall,
  selectCallPage,
  selectCallStatistics,
  selectSkillProgress,
} from './callReads'
import { deleteCallRows, selectPendingDeletions, upsertCallRows } from './callWrites'
import type { LocalDatabase, SqlConnection } from './localDatabase'

interface CallChangePage {
  calls: readonly EndedCall[]
  deletedCallIds: readonly string[]
  cursor: number
}

/** One account's calls on this phone. Every statement is scoped to `accountId`. */
export class CallRepository {
  constructor(
    private readonly database: LocalDatabase,
    private readonly accountId: string,
    private readonly isSignedIn: () => boolean
  ) {}

  getCall(callId: string): Promise<EndedCall | null> {
    return this.database.read((connection) => selectCall(connection, this.accountId, callId))
  }

  listCalls(boundary: PageBoundary | null = null): Promise<CallSummary[]> {
    return this.database.read((connection) => selectCallPage(connection, this.accountId, boundary))
  }

  getStatistics(): Promise<CallStatistics> {
    return this.database.read((connection) => selectCallStatistics(connection, this.accountId))
  }

  getSkillProgress(): Promise<SkillProgress[]> {
    return this.database.read((connection) => selectSkillProgress(connection, this.accountId))
  }

  listPendingDeletions(): Promise<string[]> {
    return this.database.read((connection) => selectPendingDeletions(connection, this.accountId))
  }

  /** Null until the first page of changes has been applied. */
  async getSyncCursor(): Promise<number | null> {
    const [row] = await this.database.read((connection) =>
      connection.getAllAsync<{ cursor: number }>(
        'SELECT cursor FROM sync_states WHERE account_id = ?',
        [this.accountId]
      )
    )
    return row?.cursor ?? null
  }

  async hasPartialCall(): Promise<boolean> {
    const rows = await this.database.read((connection) =>
      connection.getAllAsync('SELECT 1 FROM calls WHERE account_id = ? AND is_partial LIMIT 1', [
        this.accountId,
      ])
    )
    return rows.length > 0
  }

  saveCall(call: EndedCall): Promise<void> {
    return this.write((connection) =>
      upsertCallRows(connection, this.accountId, [call], { isPartial: false })
    )
  }

  /** Stores the phone's record of a dropped call, unless the call is already stored. */
  savePartialCall(call: EndedCall): Promise<void> {
    return this.write(async (connection) => {
      if (await selectCall(connection, this.accountId, call.id)) return
      await upsertCallRows(connection, this.accountId, [call], { isPartial: true })
    })
  }

  /** Removes the call at once and queues its deletion for the server. */
  deleteCall(callId: string): Promise<void> {
    return this.write(async (connection) => {
      await deleteCallRows(connection, this.accountId, [callId])
      await connection.runAsync(
        'INSERT OR IGNORE INTO pending_deletions (account_id, call_id) VALUES (?, ?)',
        [this.accountId, callId]
      )
    })
  }

  completeDeletion(callId: string): Promise<void> {
    return this.write(async (connection) => {
      await connection.runAsync(
        'DELETE FROM pending_deletions WHERE account_id = ? AND call_id = ?',
        [this.accountId, callId]
      )
    })
  }

  /** Commits the rows and the cursor together, so that an interrupted sync resumes without a gap. */
  applyChanges({ calls, deletedCallIds, cursor }: CallChangePage): Promise<void> {
    return this.write(async (connection) => {
      await upsertCallRows(connection, this.accountId, calls, { isPartial: false })
      await deleteCallRows(connection, this.accountId, deletedCallIds)
      await connection.runAsync(
        'INSERT OR REPLACE INTO sync_states (account_id, cursor) VALUES (?, ?)',
        [this.accountId, cursor]
      )
    })
  }

  /** A response can arrive after sign-out has erased the account's rows. It is discarded. */
  private write(task: (connection: SqlConnection) => Promise<void>): Promise<void> {
    return this.database.write(async (connection) => {
      if (this.isSignedIn()) await task(connection)
    })
  }
}
