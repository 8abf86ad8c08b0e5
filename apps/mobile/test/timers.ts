/** For tests that render nothing. A screen test uses `advanceTime`, which also flushes React. */
export function advanceTimers(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs)
}
