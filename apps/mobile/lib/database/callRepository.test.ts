import {
  buildCall,
  buildCallHistory,
  buildNoDealCall,
  buildRatedCalls,
  buildRetryCall,
  buildWalkoutCall,
  CALL_ID,
  getCallId,
  getCallPosition,
} from '@/test/fixtures/calls'
import { createMemoryDatabase } from '@/test/memoryDatabase'

import { CallRepository } from './callRepository'
import { clearCallData } from './callWrites'

let database
let repository
let otherRepository

beforeEach(() => {
  database = createMemoryDatabase()
  repository = new CallRepository(database, 'account', () => true)
  otherRepository = new CallRepository(database, 'other-account', () => true)
})

function saveCalls(calls) {
  return repository.applyChanges({ calls, deletedCallIds: [], cursor: calls.length })
}

async function getProgress(skill) {
  return (await repository.getSkillProgress()).find((progress) => progress.skill === skill)
}

async function countRows(table) {
  const rows = await database.read((connection) =>
    connection.getAllAsync(`SELECT 1 FROM ${table}`, [])
  )
  return rows.length
}

describe('calls', () => {
  it('returns a saved call with its transcript and coaching', async () => {
    await repository.saveCall(buildCall())

    expect(await repository.getCall(CALL_ID)).toEqual(buildCall())
  })

  it('stores SQL and JSON syntax in a transcript as text', async () => {
    const text = `'); DROP TABLE calls; -- "?" \\ 🚗`
    await repository.saveCall(
      buildCall({ transcript: [{ index: 0, speaker: 'user', text, tOffsetSec: 1 }] })
    )

    expect((await repository.getCall(CALL_ID)).transcript[0].text).toBe(text)
  })

  it('pages through calls with equal start times without a gap or a repeat', async () => {
    await saveCalls(Array.from({ length: 31 }, (_, index) => buildCall({ id: getCallId(index) })))

    const firstPage = await repository.listCalls()
    const secondPage = await repository.listCalls(firstPage.at(-1))

    expect([firstPage.length, secondPage.map(({ id }) => id)]).toEqual([30, [getCallId(0)]])
  })

  it('orders calls by instant, whatever their UTC offset', async () => {
    await saveCalls([
      buildCall({ id: 'earlier', startedAt: '2027-01-11T12:00:00+05:00' }),
      buildCall({ id: 'later', startedAt: '2027-01-11T09:00:00Z' }),
    ])

    expect((await repository.listCalls()).map(({ id }) => id)).toEqual(['later', 'earlier'])
  })

  it('deletes the transcript and ratings with the call', async () => {
    await repository.saveCall(buildCall())

    await repository.deleteCall(CALL_ID)

    expect([await countRows('call_details'), await countRows('skill_ratings')]).toEqual([0, 0])
  })

  it('does not restore a call whose deletion is pending', async () => {
    await repository.deleteCall(CALL_ID)

    await saveCalls([buildCall()])

    expect(await repository.getCall(CALL_ID)).toBeNull()
  })

  it('replaces a partial call with the copy from the server', async () => {
    await repository.savePartialCall(buildNoDealCall('error'))

    await saveCalls([buildCall()])

    expect((await repository.getCall(CALL_ID)).outcome).toBe('deal')
    expect(await repository.hasPartialCall()).toBe(false)
  })

  it('does not replace the copy from the server with a partial call', async () => {
    await saveCalls([buildCall()])

    await repository.savePartialCall(buildNoDealCall('error'))

    expect((await repository.getCall(CALL_ID)).outcome).toBe('deal')
  })
})

describe('accounts', () => {
  it('shows nothing of one account to another', async () => {
    await saveCalls(buildCallHistory(3))
    await repository.deleteCall(getCallId(1))

    expect(await otherRepository.getCall(CALL_ID)).toBeNull()
    expect(await otherRepository.listCalls()).toEqual([])
    expect(await otherRepository.listPendingDeletions()).toEqual([])
    expect(await otherRepository.getSyncCursor()).toBeNull()
    expect(await otherRepository.getStatistics()).toMatchObject({ callCount: 0, lastDeal: null })
    expect((await otherRepository.getSkillProgress())[0].ratedCallCount).toBe(0)
  })

  it('clears every table when an account is deleted', async () => {
    await saveCalls(buildCallHistory(3))
    await repository.deleteCall(CALL_ID)

    await clearCallData(database, 'account', { keepPendingDeletions: false })

    const tables = await database.read((connection) =>
      connection.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", [])
    )
    expect(await Promise.all(tables.map(({ name }) => countRows(name)))).toEqual([0, 0, 0, 0, 0])
  })

  it('keeps pending deletions across sign-out', async () => {
    await repository.deleteCall(CALL_ID)

    await clearCallData(database, 'account', { keepPendingDeletions: true })

    expect(await repository.listPendingDeletions()).toEqual([CALL_ID])
  })

  it('keeps the calls of another account when one is cleared', async () => {
    await otherRepository.saveCall(buildCall())

    await clearCallData(database, 'account', { keepPendingDeletions: false })

    expect(await otherRepository.listCalls()).toHaveLength(1)
  })

  it('discards a write that arrives after sign-out', async () => {
    await new CallRepository(database, 'account', () => false).saveCall(buildCall())

    expect(await countRows('calls')).toBe(0)
  })
})

describe('skill progress', () => {
  it('averages only the calls that rated the skill', async () => {
    await saveCalls(buildRatedCalls([{ closing: 5 }, { discovery: 1 }, { closing: 2 }]))

    expect(await getProgress('closing')).toEqual({
      skill: 'closing',
      ratedCallCount: 2,
      average: 3.5,
      trend: [5, 3.5],
    })
  })

  it('reports a skill without ratings as null', async () => {
    await saveCalls(buildRatedCalls([{ discovery: 4 }]))

    expect((await getProgress('closing')).average).toBeNull()
  })

  it('averages the last ten rated calls', async () => {
    await saveCalls(buildRatedCalls([{ pitching: 1 }, ...Array(10).fill({ pitching: 4 }), {}]))

    expect(await getProgress('pitching')).toMatchObject({ ratedCallCount: 11, average: 4 })
  })

  it('gives the oldest trend point a full window', async () => {
    await saveCalls(
      buildRatedCalls([...Array(20).fill({ pitching: 1 }), ...Array(10).fill({ pitching: 5 })])
    )

    expect((await getProgress('pitching')).trend).toEqual([
      1.4, 1.8, 2.2, 2.6, 3, 3.4, 3.8, 4.2, 4.6, 5,
    ])
  })

  it('leaves retries out', async () => {
    await saveCalls([buildRetryCall()])

    expect((await getProgress('discovery')).ratedCallCount).toBe(0)
  })
})

describe('statistics', () => {
  it('leaves errors and retries out of the close rate', async () => {
    await saveCalls([
      buildCall(getCallPosition(0)),
      buildWalkoutCall(getCallPosition(1)),
      buildNoDealCall('error', getCallPosition(2)),
      buildRetryCall(getCallPosition(3)),
    ])

    expect(await repository.getStatistics()).toMatchObject({ callCount: 4, closedPercent: 50 })
  })

  it.each([
    ['a margin above the others', [40, 60], getCallId(1)],
    ['a tie', [60, 60, 40], null],
    ['a first deal', [60], null],
  ])('finds the personal best for %s', async (_name, margins, personalBestCallId) => {
    await saveCalls(
      margins.map((marginKeptPercent, index) =>
        buildCall({ ...getCallPosition(index), marginKeptPercent })
      )
    )

    expect(await repository.getStatistics()).toMatchObject({ personalBestCallId })
  })

  it('takes margins and the last deal from deals that were not retries', async () => {
    await saveCalls([
      buildRetryCall({ ...getCallPosition(0), marginKeptPercent: 99 }),
      buildWalkoutCall(getCallPosition(1)),
      buildCall({ ...getCallPosition(2), marginKeptPercent: 40 }),
      buildCall({ ...getCallPosition(3), marginKeptPercent: 60 }),
    ])

    expect(await repository.getStatistics()).toMatchObject({
      averageMarginKeptPercent: 50,
      bestMarginKeptPercent: 60,
      lastDeal: { id: getCallId(2) },
    })
  })
})
