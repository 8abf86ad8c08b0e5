import { AppState, type AppStateStatus } from 'react-native'

/** Notifies every subscription to the preset's AppState mock that has not been removed. */
export function setAppState(appState: AppStateStatus): void {
  const { calls, results } = jest.spyOn(AppState, 'addEventListener').mock
  calls.forEach(([, listener], index) => {
    const subscription = results[index]?.value as { remove: jest.Mock }
    if (subscription.remove.mock.calls.length === 0) listener(appState)
  })
}
