import { createHash, randomUUID } from 'node:crypto'

import { expect, type APIRequestContext, type APIResponse } from '@playwright/test'

import type { Call, DailyPath } from '@/lib/api/generated/types.gen'
import type { Session } from '@/stores/sessionStore'

import { API_URL } from './config'
import { DANA_ID, DRILL_ANSWER } from './lines'

async function readBody<Body>(response: APIResponse): Promise<Body> {
  await expect(response).toBeOK()
  return response.status() === 204 ? (undefined as Body) : response.json()
}

/** One user on the real server, for setting a test up and for checking what the server stored. */
export class Account {
  private constructor(
    private readonly request: APIRequestContext,
    private readonly timeZone: string,
    /** Selects this account in the test login and in the test store. */
    readonly subject: string,
    readonly session: Session
  ) {}

  static async create(request: APIRequestContext, timeZone: string): Promise<Account> {
    const [subject, nonce, provider] = [randomUUID(), randomUUID(), 'google']
    const nonceHash = createHash('sha256').update(nonce).digest('hex')
    const { idToken } = await readBody<{ idToken: string }>(
      await request.post(`${API_URL}/dev/id-token`, {
        data: { login: 'new', provider, subject, nonce: nonceHash },
      })
    )
    const { user, ...tokens } = await readBody<
      Omit<Session, 'accountId'> & { user: { id: string } }
    >(await request.post(`${API_URL}/auth/session`, { data: { provider, idToken, nonce } }))
    return new Account(request, timeZone, subject, { accountId: user.id, ...tokens })
  }

  sendRequest(method: string, path: string, data?: object): Promise<APIResponse> {
    const headers = { Authorization: `Bearer ${this.session.accessToken}` }
    // maxRetries covers only ECONNRESET: the server closing an idle connection as it is reused.
    return this.request.fetch(API_URL + path, { method, headers, data, maxRetries: 1 })
  }

  async getBalance(): Promise<number> {
    return (await this.fetchBody<{ commissionBalance: number }>('GET', '/me')).commissionBalance
  }

  getCall(callId: string): Promise<Call> {
    return this.fetchBody('GET', `/calls/${callId}`)
  }

  async listCalls(): Promise<Call[]> {
    return (await this.fetchBody<{ calls: Call[] }>('GET', '/calls/changes?cursor=0')).calls
  }

  getDailyPath(): Promise<DailyPath> {
    return this.fetchBody('GET', `/daily-path?timeZone=${encodeURIComponent(this.timeZone)}`)
  }

  async completeDrills(): Promise<void> {
    const { drills } = await this.getDailyPath()
    for (const drill of drills.filter(({ isDone }) => !isDone)) {
      const attempt = { drillId: drill.id, text: DRILL_ANSWER }
      await this.fetchBody('POST', '/daily-path/attempts', attempt)
    }
  }

  /** Makes a call with `personaId` the next step of the path. */
  async prepareCall(personaId = DANA_ID): Promise<void> {
    await this.completeDrills()
    await this.fetchBody('PUT', '/dev/next-buyer', { personaId })
  }

  /** Plays a call with Dana in text, through the real engine. A second one needs a membership. */
  async addPastCall(userUtterances: string[]): Promise<Call> {
    await this.prepareCall()
    const call = await this.fetchBody<{ id: string }>('POST', '/dev/past-calls', { userUtterances })
    return this.getCall(call.id)
  }

  addCommission(amount: number): Promise<void> {
    return this.fetchBody('POST', '/dev/commission', { amount })
  }

  /** The buyer follows `script` and ends the call on the user's first turn. */
  selectScriptedBuyer(script: 'deal' | 'dealAboveBudget', price?: number): Promise<void> {
    return this.fetchBody('PUT', '/dev/buyer', { script, price, userTurnCount: 1 })
  }

  advanceCallClock(advanceSec: number): Promise<void> {
    return this.fetchBody('POST', '/dev/call-clock', { advanceSec })
  }

  /** The store's proof that this account's yearly subscription is in `state`. */
  async createPurchaseProof(state: 'active' | 'expired'): Promise<string> {
    const purchase = { planId: 'yearly', subject: this.subject, state }
    return (await this.fetchBody<{ proof: string }>('POST', '/dev/store/purchases', purchase)).proof
  }

  async setMembership(state: 'active' | 'expired'): Promise<void> {
    const proof = await this.createPurchaseProof(state)
    await this.fetchBody('POST', '/entitlement/purchases', { proof })
  }

  private async fetchBody<Body = void>(method: string, path: string, data?: object): Promise<Body> {
    return readBody<Body>(await this.sendRequest(method, path, data))
  }
}
