import { getErrorStatus } from '@/lib/api/errors'
import { refreshSession } from '@/lib/api/generated/sdk.gen'
import { revokeRefreshToken } from '@/lib/auth/revocations'
import { clearCallData } from '@/lib/database/callWrites'
import { UserFacingError } from '@/lib/errors'
import { removePersistedQueries } from '@/lib/query/persistence'
import type { Services } from '@/lib/services/types'
import {
  SESSION_STORAGE_KEY,
  sessionSchema,
  useSessionStore,
  type Session,
  type SessionEndReason,
} from '@/stores/sessionStore'

type SessionServices = Pick<Services, 'secureStorage' | 'crashReporter' | 'database' | 'sharing'>

export const SESSION_EXPIRED_MESSAGE = 'Your session has ended. Sign in again to carry on.'

let services: SessionServices | null = null
let pendingRefresh: Promise<string> | null = null
/** The access token that the last refresh of the current session replaced. */
let replacedAccessToken: string | null = null

function getSession(): Session | null {
  return useSessionStore.getState().session
}

function getServices(): SessionServices {
  if (!services) throw new Error('restoreSession() must be called before the session changes')
  return services
}

/** A storage failure is reported and not thrown, so that it cannot block sign-in or sign-out. */
function reportStorageError(error: unknown): void {
  getServices().crashReporter.reportError(error)
}

function persistSession(session: Session): Promise<void> {
  const { secureStorage } = getServices()
  return secureStorage
    .setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    .catch(reportStorageError)
}

function switchSession(session: Session | null, endReason: SessionEndReason | null = null): void {
  pendingRefresh = null
  replacedAccessToken = null
  useSessionStore.setState({ session, endReason })
}

/** Loads the stored session at launch. An unreadable one leaves the user signed out. */
export async function restoreSession(sessionServices: SessionServices): Promise<void> {
  services = sessionServices
  try {
    const storedSession = await services.secureStorage.getItem(SESSION_STORAGE_KEY)
    switchSession(storedSession ? sessionSchema.parse(JSON.parse(storedSession)) : null)
  } catch (error) {
    reportStorageError(error)
    switchSession(null)
  }
}

export async function startSession(session: Session): Promise<void> {
  await persistSession(session)
  switchSession(session)
}

/** Returns the app to Welcome and erases everything that the account stored on this phone. */
export async function endSession(reason: SessionEndReason): Promise<void> {
  const session = getSession()
  if (!session) return
  switchSession(null, reason)

  const { secureStorage, database, sharing } = getServices()
  // A call deleted while offline must still be deleted on the server at the next sign-in.
  const keepPendingDeletions = reason !== 'accountDeleted'
  await Promise.all([
    secureStorage.removeItem(SESSION_STORAGE_KEY),
    removePersistedQueries(session.accountId),
    clearCallData(database, session.accountId, { keepPendingDeletions }),
    Promise.resolve().then(sharing.clearSharedImage),
    reason === 'signedOut' ? revokeRefreshToken(secureStorage, session.refreshToken) : undefined,
  ]).catch(reportStorageError)
}

export function getAccessToken(): string | null {
  return getSession()?.accessToken ?? null
}

async function rotateTokens(session: Session): Promise<string> {
  try {
    const { data } = await refreshSession({ body: { refreshToken: session.refreshToken } })
    if (getSession() !== session) throw new UserFacingError(SESSION_EXPIRED_MESSAGE)
    const refreshedSession = { ...session, ...data }
    replacedAccessToken = session.accessToken
    useSessionStore.setState({ session: refreshedSession })
    await persistSession(refreshedSession)
    return data.accessToken
  } catch (error) {
    // Only the server's refusal ends the session. A network failure or a 5xx response does not.
    if (getErrorStatus(error) === 401 && getSession() === session) await endSession('expired')
    throw error
  }
}

/**
 * Returns an access token to use in place of `rejectedAccessToken`. A refresh token is valid once,
 * so concurrent callers share one request.
 */
export async function refreshAccessToken(rejectedAccessToken = getAccessToken()): Promise<string> {
  const session = getSession()
  if (session && replacedAccessToken && rejectedAccessToken === replacedAccessToken) {
    return session.accessToken
  }
  // A request made under an earlier session must not be repeated under this one.
  if (session?.accessToken !== rejectedAccessToken) {
    throw new UserFacingError(SESSION_EXPIRED_MESSAGE)
  }

  const refresh = (pendingRefresh ??= rotateTokens(session))
  try {
    return await refresh
  } finally {
    if (pendingRefresh === refresh) pendingRefresh = null
  }
}
