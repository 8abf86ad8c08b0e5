import type { SqlConnection } from './localDatabase'

/** Append only: a phone's `user_version` is the number of entries that it has applied. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE calls (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    margin_kept_percent INTEGER,
    is_retry INTEGER NOT NULL,
    is_partial INTEGER NOT NULL,
    summary_json TEXT NOT NULL,
    PRIMARY KEY (account_id, id)
  );
  CREATE INDEX calls_by_time ON calls (account_id, started_at_ms, id);

  CREATE TABLE call_details (
    account_id TEXT NOT NULL,
    call_id TEXT NOT NULL,
    transcript_json TEXT NOT NULL,
    coaching_json TEXT NOT NULL,
    PRIMARY KEY (account_id, call_id),
    FOREIGN KEY (account_id, call_id) REFERENCES calls ON DELETE CASCADE
  );

  CREATE TABLE skill_ratings (
    account_id TEXT NOT NULL,
    call_id TEXT NOT NULL,
    skill TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
    PRIMARY KEY (account_id, call_id, skill),
    FOREIGN KEY (account_id, call_id) REFERENCES calls ON DELETE CASCADE
  );
  CREATE INDEX skill_ratings_by_time ON skill_ratings (account_id, skill, started_at_ms);

  CREATE TABLE pending_deletions (
    account_id TEXT NOT NULL,
    call_id TEXT NOT NULL,
    PRIMARY KEY (account_id, call_id)
  );

  CREATE TABLE sync_states (
    account_id TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL
  );
  `,
]

/** Applies each missing migration in its own transaction, together with the version number. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', [])
  const appliedCount = row?.user_version ?? 0
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than this app's version ${migrations.length}`
    )
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`)
    )
  }
}
