import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { FlatList } from 'react-native'

import { LocalDatabase } from '@/lib/database/localDatabase'
import { respondWith, respondWithError } from '@/test/fakeServer'
import {
  buildCall,
  buildCallHistory,
  buildWalkoutCall,
  CALL_ID,
  getCallPosition,
  respondWithCallPages,
} from '@/test/fixtures/calls'
import { advanceTime, renderApp } from '@/test/renderApp'
import { renderOfflineApp } from '@/test/renderOfflineApp'

const DEAL_ROW = 'Dana Okafor, Automotive, Deal at $24,000'
const CALLS = [buildCall(), buildWalkoutCall(getCallPosition(2))]

async function renderHistory(calls = CALLS) {
  const app = await renderApp('/history', {
    routes: {
      'GET /calls/changes': respondWithCallPages(calls),
      'DELETE /calls/*': respondWith(undefined, 204),
    },
  })
  await screen.findAllByTestId('history-row')
  return app
}

async function requestDeletion() {
  const row = await screen.findByRole('button', { name: DEAL_ROW })
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
  await advanceTime(100)
}

it('lists calls newest first, with sector and outcome', async () => {
  await renderHistory()

  const rows = screen.getAllByTestId('history-row')
  expect(rows[0]).toHaveTextContent('Dana Okafor$24,000Automotive · 5:18+$720')
  expect(rows[1]).toHaveTextContent('Marcus BellLost dealAutomotive · 2:47$0')
})

it('shows one heading for the calls of a day', async () => {
  await renderHistory([buildCall(), buildCall({ id: getCallPosition(1).id })])

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(1)
})

it('updates the day headings when the app returns on the next day', async () => {
  await renderHistory([buildCall()])

  act(() => focusManager.setFocused(false))
  jest.setSystemTime(new Date('2027-01-12T15:00:00Z'))
  await act(async () => focusManager.setFocused(true))

  expect(screen.getByText('Yesterday')).toBeOnTheScreen()
})

it('summarizes the close rate and the margin kept', async () => {
  await renderHistory()

  expect(await screen.findByText('50%')).toBeOnTheScreen()
  expect(screen.getByText('43%')).toBeOnTheScreen()
})

it('opens the coaching of a pressed call', async () => {
  const { getPathname } = await renderHistory()

  await pressButton(DEAL_ROW)

  expect(getPathname()).toBe(`/calls/${CALL_ID}/coaching`)
})

it('loads the next page at the end of the list', async () => {
  await renderHistory(buildCallHistory(45))
  const getLoadedCount = () => screen.UNSAFE_getByType(FlatList).props.data.length
  expect(getLoadedCount()).toBe(30)

  fireEvent(screen.getByTestId('history-list'), 'endReached')
  await advanceTime(100)

  expect(getLoadedCount()).toBe(45)
})

it('shows "No calls yet." for an account without calls', async () => {
  await renderApp('/history')

  expect(await screen.findByText('No calls yet.')).toBeOnTheScreen()
})

it('shows a skeleton during the first sync', async () => {
  await renderApp('/history', { routes: { 'GET /calls/changes': 'pending' } })
  await advanceTime(1_000)

  expect(screen.getByLabelText('Loading your calls')).toBeOnTheScreen()
})

it('recovers from a failed first sync on Try again', async () => {
  const { server } = await renderApp('/history', {
    routes: { 'GET /calls/changes': respondWithError(500, 'Server error.') },
  })
  await screen.findByText('Your calls didn’t load.')
  server.setRoutes({ 'GET /calls/changes': respondWithCallPages(CALLS) })

  await pressButton('Try again')

  expect(await screen.findByText('Lost deal')).toBeOnTheScreen()
})

it('needs a connection on a phone that never synced', async () => {
  await renderApp('/history', { isOnline: false, routes: { 'GET /calls/changes': 'networkError' } })

  expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen()
})

it('opens after a cold start offline', async () => {
  await renderOfflineApp('/history', CALLS)

  expect(await screen.findByText('Lost deal')).toBeOnTheScreen()
})

it('reports a database that does not open', async () => {
  const database = new LocalDatabase(() => Promise.reject(new Error('Disk I/O error')))
  await renderApp('/history', { services: { database } })

  expect(await screen.findByText('Your calls didn’t open.')).toBeOnTheScreen()
})

describe('deleting a call', () => {
  it('removes it from the phone and the server', async () => {
    const { server } = await renderHistory()

    await requestDeletion()
    await pressButton('Delete call')

    expect(screen.queryByText('Dana Okafor')).toBeNull()
    expect(server.getRequests(`DELETE /calls/${CALL_ID}`)).toHaveLength(1)
  })

  it('keeps it when the confirmation is declined', async () => {
    await renderHistory()

    await requestDeletion()
    await pressButton('Keep it')

    expect(screen.getByText('Dana Okafor')).toBeOnTheScreen()
  })

  it('removes it at once offline, and from the server on reconnection', async () => {
    const { server, setIsOnline } = await renderOfflineApp('/history', CALLS)

    await requestDeletion()
    await pressButton('Delete call')
    expect(screen.queryByText('Dana Okafor')).toBeNull()
    expect(server.getRequests('DELETE /calls/*')).toHaveLength(0)

    server.setRoutes({
      'DELETE /calls/*': respondWith(undefined, 204),
      'GET /calls/changes': respondWithCallPages(CALLS),
    })
    await setIsOnline(true)
    await advanceTime(100)
    expect(server.getRequests('DELETE /calls/*')).toHaveLength(1)
  })
})
