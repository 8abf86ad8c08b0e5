import { readFileSync } from 'node:fs'
import type { Database, InitSqlJsStatic } from 'sql.js'

import type { EndedCall } from '@/lib/calls/types'
import { CallRepository } from '@/lib/database/callRepository'
import { LocalDatabase, type SqlConnection, type SqlValue } from '@/lib/database/localDatabase'
import { ACCOUNT_ID } from '@/test/fixtures/account'
import { SYNC_PAGE_SIZE } from '@/test/fixtures/calls'

const initSqlJs = jest.requireActual<InitSqlJsStatic>('sql.js/dist/sql-wasm.js')

// Instantiated synchronously: tests with fake timers cannot wait for a background compilation.
const sqlJs = initSqlJs({
  instantiateWasm(imports, onSuccess) {
    const binary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))
    onSuccess(new WebAssembly.Instance(new WebAssembly.Module(binary), imports))
    return undefined
  },
})

function selectRows<Row>(database: Database, source: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(source, parameters)
  const rows: Row[] = []
  while (statement.step()) rows.push(statement.getAsObject() as Row)
  statement.free()
  return rows
}

/** Real SQLite, in memory, behind the same methods as expo-sqlite. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await sqlJs).Database()
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    getAllAsync: async (source, parameters) => selectRows(database, source, parameters),
    async withTransactionAsync(task) {
      database.exec('BEGIN')
      try {
        await task()
        database.exec('COMMIT')
      } catch (error) {
        database.exec('ROLLBACK')
        throw error
      }
    },
  }
}

export function createMemoryDatabase(): LocalDatabase {
  return new LocalDatabase(openMemoryConnection)
}

export function createAccountRepository(database: LocalDatabase): CallRepository {
  return new CallRepository(database, ACCOUNT_ID, () => true)
}

/** The database of a phone that has synced `calls`. */
export async function createDatabaseWithCalls(calls: EndedCall[]): Promise<LocalDatabase> {
  const database = createMemoryDatabase()
  const repository = createAccountRepository(database)
  let startIndex = 0
  // An empty list is one page too: it records the sync.
  do {
    const page = calls.slice(startIndex, startIndex + SYNC_PAGE_SIZE)
    await repository.applyChanges({ calls: page, deletedCallIds: [], cursor: calls.length })
    startIndex += SYNC_PAGE_SIZE
  } while (startIndex < calls.length)
  return database
}
