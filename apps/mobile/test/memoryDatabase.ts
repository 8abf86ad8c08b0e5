import type { Database, InitSqlJsStatic } from 'sql.js'

import { LocalDatabase, type SqlConnection, type SqlValue } from '@/lib/database/localDatabase'

// The WebAssembly builds load their binary through APIs that the React Native presets replace.
const initSqlJs = jest.requireActual<InitSqlJsStatic>('sql.js/dist/sql-asm-memory-growth.js')

function selectRows<Row>(database: Database, source: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(source, parameters)
  const rows: Row[] = []
  while (statement.step()) rows.push(statement.getAsObject() as Row)
  statement.free()
  return rows
}

/** Real SQLite, in memory, behind the same methods as expo-sqlite. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database()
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
