import { applyMigrations } from './migrations'

export type SqlValue = string | number | null

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync: (source: string) => Promise<void>
  runAsync: (source: string, parameters: SqlValue[]) => Promise<unknown>
  getAllAsync: <Row>(source: string, parameters: SqlValue[]) => Promise<Row[]>
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>
}

type Task<Result> = (connection: SqlConnection) => Promise<Result>

/**
 * Opens and migrates the database on first use, then runs one task at a time: a transaction on a
 * shared connection would otherwise include the statements of every concurrent task.
 */
export class LocalDatabase {
  private connection: SqlConnection | undefined
  private lastTask: Promise<unknown> = Promise.resolve()

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  read<Result>(task: Task<Result>): Promise<Result> {
    return this.enqueueTask(task)
  }

  write(task: Task<void>): Promise<void> {
    return this.enqueueTask((connection) => connection.withTransactionAsync(() => task(connection)))
  }

  private enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => task(await this.getConnection()))
    this.lastTask = result.catch(() => undefined)
    return result
  }

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection) return this.connection
    const connection = await this.openConnection()
    // secure_delete overwrites a deleted transcript instead of leaving it in a free page.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON')
    await applyMigrations(connection)
    this.connection = connection
    return connection
  }
}
