import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { setAppState } from '@/test/appState'
import { advanceTimers } from '@/test/timers'

import { deviceNetworkMonitor } from './deviceNetworkMonitor'

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))

const WIFI = { type: 'WIFI', isConnected: true }
const NO_NETWORK = { type: 'NONE', isConnected: false }

const emitNetworkState = (state) => addNetworkStateListener.mock.calls[0][0](state)

function collectReports(currentState) {
  jest.useFakeTimers()
  getNetworkStateAsync.mockResolvedValue(currentState)
  const reports = []
  deviceNetworkMonitor.subscribe((isOnline) => reports.push(isOnline))
  return reports
}

it.each([
  [WIFI, true],
  [NO_NETWORK, false],
  [{ type: 'UNKNOWN', isConnected: false }, true],
])('reports %j as isOnline=%s', async (state, expectedIsOnline) => {
  const reports = collectReports(state)
  await advanceTimers(0)

  expect(reports).toEqual([expectedIsOnline])
})

it('reads the state again on return to the foreground', async () => {
  const reports = collectReports(WIFI)
  emitNetworkState(NO_NETWORK)

  setAppState('active')
  await advanceTimers(0)

  expect(reports).toEqual([false, true])
})

it('discards a read that an event has superseded', async () => {
  const reports = collectReports(WIFI)

  emitNetworkState(NO_NETWORK)
  await advanceTimers(0)

  expect(reports).toEqual([false])
})

it('reports an unchanged state once', async () => {
  const reports = collectReports(WIFI)
  await advanceTimers(0)

  emitNetworkState(WIFI)

  expect(reports).toEqual([true])
})
