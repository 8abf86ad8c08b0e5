import { openMemoryConnection } from '@/test/memoryDatabase'

import { LocalDatabase } from './localDatabase'
import { applyMigrations } from './migrations'

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)'
const INSERT_CURSOR = 'INSERT INTO sync_states VALUES (?, 1)'

describe('applyMigrations', () => {
  it('applies only new migrations and keeps existing rows', async () => {
    const connection = await openMemoryConnection()
    await applyMigrations(connection, [CREATE_NOTES])
    await connection.runAsync('INSERT INTO notes VALUES (?)', ['kept'])

    await applyMigrations(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD size DEFAULT 4'])

    expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([
      { text: 'kept', size: 4 },
    ])
  })

  it('rolls back a migration that fails partway', async () => {
    const connection = await openMemoryConnection()

    await expect(applyMigrations(connection, [`${CREATE_NOTES}; INVALID`])).rejects.toThrow(
      'syntax error'
    )

    expect(await connection.getAllAsync('SELECT name FROM sqlite_master', [])).toEqual([])
  })

  it('rejects a database from a newer app version', async () => {
    const connection = await openMemoryConnection()
    await connection.execAsync('PRAGMA user_version = 2')

    await expect(applyMigrations(connection, [CREATE_NOTES])).rejects.toThrow(
      'user_version 2 is newer'
    )
  })
})

describe('LocalDatabase', () => {
  it('keeps a write when a concurrent write rolls back', async () => {
    const database = new LocalDatabase(openMemoryConnection)

    await Promise.allSettled([
      database.write(async (connection) => {
        await connection.runAsync(INSERT_CURSOR, ['failed'])
        throw new Error('Write failed')
      }),
      database.write(
        async (connection) => void (await connection.runAsync(INSERT_CURSOR, ['kept']))
      ),
    ])

    const rows = await database.read((connection) =>
      connection.getAllAsync('SELECT account_id FROM sync_states', [])
    )
    expect(rows).toEqual([{ account_id: 'kept' }])
  })

  it('opens the connection again after a failure to open it', async () => {
    const openConnection = jest
      .fn(openMemoryConnection)
      .mockRejectedValueOnce(new Error('Disk full'))
    const database = new LocalDatabase(openConnection)
    await expect(database.read(async () => 'first')).rejects.toThrow('Disk full')

    expect(await database.read(async () => 'second')).toBe('second')
  })
})
