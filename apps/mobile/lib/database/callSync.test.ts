import { configureApiClient } from '@/lib/api/client'
import { FakeServer, respondWith, respondWithError } from '@/test/fakeServer'
import { createFakeServices } from '@/test/fakeServices'
import {
  buildCall,
  buildCallHistory,
  CALL_ID,
  getCallId,
  respondWithCallPages,
} from '@/test/fixtures/calls'

import { CallRepository } from './callRepository'
import { syncCalls } from './callSync'

let server
let repository

beforeEach(() => {
  server = new FakeServer({
    'GET /calls/changes': respondWithCallPages([]),
    'DELETE /calls/*': respondWith(undefined, 204),
  })
  const services = createFakeServices(server)
  configureApiClient(services)
  repository = new CallRepository(services.database, 'account', () => true)
})

function getRequestedCursors() {
  return server.getRequests('GET /calls/changes').map(({ query }) => query.cursor)
}

it('fills a new phone page by page', async () => {
  server.setRoutes({ 'GET /calls/changes': respondWithCallPages(buildCallHistory(120)) })

  await syncCalls(repository)

  expect(getRequestedCursors()).toEqual(['0', '50', '100'])
  expect((await repository.getStatistics()).callCount).toBe(120)
})

it('requests only the changes since the last sync', async () => {
  server.setRoutes({ 'GET /calls/changes': respondWithCallPages(buildCallHistory(3)) })
  await syncCalls(repository)

  await syncCalls(repository)

  expect(getRequestedCursors()).toEqual(['0', '3'])
})

it('resumes an interrupted sync after its last stored page', async () => {
  const respondWithPage = respondWithCallPages(buildCallHistory(60))
  server.setRoutes({
    'GET /calls/changes': (request) =>
      request.query.cursor === '0' ? respondWithPage(request) : 'networkError',
  })
  await expect(syncCalls(repository)).rejects.toThrow('Network Error')
  server.setRoutes({ 'GET /calls/changes': respondWithPage })

  await syncCalls(repository)

  expect(getRequestedCursors()).toEqual(['0', '50', '50'])
})

it('records a sync of an account without calls', async () => {
  await syncCalls(repository)

  expect(await repository.getSyncCursor()).toBe(0)
})

it('reports one change for several pages', async () => {
  server.setRoutes({ 'GET /calls/changes': respondWithCallPages(buildCallHistory(120)) })
  const onChange = jest.fn()

  await syncCalls(repository, { onChange })

  expect(onChange).toHaveBeenCalledTimes(1)
})

it('reports no change when the server has none', async () => {
  await syncCalls(repository)
  const onChange = jest.fn()

  await syncCalls(repository, { onChange })

  expect(onChange).not.toHaveBeenCalled()
})

it('removes a call that another phone deleted', async () => {
  await repository.saveCall(buildCall())
  server.setRoutes({
    'GET /calls/changes': respondWith({
      calls: [],
      deletedCallIds: [CALL_ID],
      cursor: 2,
      hasMore: false,
    }),
  })

  await syncCalls(repository)

  expect(await repository.getCall(CALL_ID)).toBeNull()
})

it('sends a local deletion once', async () => {
  await repository.deleteCall(CALL_ID)

  await syncCalls(repository)
  await syncCalls(repository)

  expect(server.getRequests(`DELETE /calls/${CALL_ID}`)).toHaveLength(1)
})

it('completes a deletion of a call that the server no longer has', async () => {
  server.setRoutes({ 'DELETE /calls/*': respondWithError(404, 'Not found.') })
  await repository.deleteCall(CALL_ID)

  await syncCalls(repository)

  expect(await repository.listPendingDeletions()).toEqual([])
})

describe('when a deletion fails', () => {
  beforeEach(async () => {
    server.setRoutes({
      'DELETE /calls/*': respondWithError(500, 'Server error.'),
      'GET /calls/changes': respondWithCallPages(buildCallHistory(2)),
    })
    await repository.deleteCall(CALL_ID)
    await expect(syncCalls(repository)).rejects.toThrow('Status 500')
  })

  it('keeps the deletion pending', async () => {
    expect(await repository.listPendingDeletions()).toEqual([CALL_ID])
  })

  it('still downloads the other calls', async () => {
    expect((await repository.listCalls()).map(({ id }) => id)).toEqual([getCallId(1)])
  })
})

it('stores nothing from a page that fails validation', async () => {
  server.setRoutes({
    'GET /calls/changes': respondWithCallPages([buildCall({ agreedPrice: 'free' })]),
  })

  await expect(syncCalls(repository)).rejects.toThrow('agreedPrice')

  expect(await repository.getSyncCursor()).toBeNull()
})
