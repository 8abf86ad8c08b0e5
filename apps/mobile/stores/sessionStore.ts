import { z } from 'zod'
import { create } from 'zustand'

export const SESSION_STORAGE_KEY = 'session'

export const sessionSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
})

export type Session = z.infer<typeof sessionSchema>
export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted'

interface SessionState {
  session: Session | null
  /** Why the last session ended, for the notice on Welcome. */
  endReason: SessionEndReason | null
}

/** Written only by lib/auth/session.ts, which keeps it in step with secure storage. */
export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }))
