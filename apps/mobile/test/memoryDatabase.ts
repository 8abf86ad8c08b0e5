import { readFileSync } from 'node:fs'
import type { Database, InitSqlJsStatic } from 'sql.js'

import { LocalDatabase, type SqlConnection, type SqlValue } from '@/lib/database/localDatabase'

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
