export interface CrashReporter {
  /** Never throws and never waits for the network. */
  reportError: (error: unknown) => void
}
