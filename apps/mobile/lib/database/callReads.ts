import {
  computeRollingAverages,
  ROLLING_WINDOW_SIZE,
  SKILL_NAMES,
  type SkillProgress,
  TREND_POINT_COUNT,
} from '@/lib/calls/skills'
import type { CallSummary, EndedCall } from '@/lib/calls/types'

import type { SqlConnection } from './localDatabase'

export const HISTORY_PAGE_SIZE = 30

/** Retries earn nothing, so only `callCount` includes them. */
export interface CallStatistics {
  callCount: number
  dealCount: number
  /** Deals as a share of the calls that did not end in an error. */
  closedPercent: number | null
  averageMarginKeptPercent: number | null
  bestMarginKeptPercent: number | null
  /** The deal that kept more margin than every other. Null after a tie or with only one deal. */
  personalBestCallId: string | null
  lastDeal: CallSummary | null
}

/** The last call of the previous page. */
export type PageBoundary = Pick<CallSummary, 'id' | 'startedAt'>

interface SummaryRow {
  summary_json: string
}

// The JSON columns hold responses that the API client validated before they were stored.
function parseSummary(row: SummaryRow): CallSummary {
  return JSON.parse(row.summary_json) as CallSummary
}

export async function selectCall(
  connection: SqlConnection,
  accountId: string,
  callId: string
): Promise<EndedCall | null> {
  const [row] = await connection.getAllAsync<
    SummaryRow & { transcript_json: string; coaching_json: string }
  >(
    `SELECT summary_json, transcript_json, coaching_json
     FROM calls JOIN call_details ON call_details.account_id = calls.account_id AND call_id = id
     WHERE calls.account_id = ? AND id = ?`,
    [accountId, callId]
  )
  if (!row) return null
  return {
    ...parseSummary(row),
    transcript: JSON.parse(row.transcript_json) as EndedCall['transcript'],
    coaching: JSON.parse(row.coaching_json) as EndedCall['coaching'],
  }
}

/** Newest first. Keyset pagination costs the same at any depth and survives deletions. */
export async function selectCallPage(
  connection: SqlConnection,
  accountId: string,
  boundary: PageBoundary | null
): Promise<CallSummary[]> {
  const boundaryMs = boundary ? Date.parse(boundary.startedAt) : Number.MAX_SAFE_INTEGER
  const rows = await connection.getAllAsync<SummaryRow>(
    `SELECT summary_json FROM calls
     WHERE account_id = ? AND (started_at_ms, id) < (?, ?)
     ORDER BY started_at_ms DESC, id DESC LIMIT ?`,
    [accountId, boundaryMs, boundary?.id ?? '', HISTORY_PAGE_SIZE]
  )
  return rows.map(parseSummary)
}

async function selectPersonalBestCallId(
  connection: SqlConnection,
  accountId: string
): Promise<string | null> {
  const [best, runnerUp] = await connection.getAllAsync<{ id: string; marginKeptPercent: number }>(
    `SELECT id, margin_kept_percent AS marginKeptPercent
     FROM calls WHERE account_id = ? AND outcome = 'deal' AND NOT is_retry
     ORDER BY margin_kept_percent DESC LIMIT 2`,
    [accountId]
  )
  return best && runnerUp && best.marginKeptPercent > runnerUp.marginKeptPercent ? best.id : null
}

export async function selectCallStatistics(
  connection: SqlConnection,
  accountId: string
): Promise<CallStatistics> {
  const [totals] = await connection.getAllAsync<
    Omit<CallStatistics, 'personalBestCallId' | 'lastDeal'>
  >(
    `SELECT
       count(*) AS callCount,
       count(*) FILTER (WHERE NOT is_retry AND outcome = 'deal') AS dealCount,
       round(100 * avg(outcome = 'deal') FILTER (WHERE NOT is_retry AND outcome != 'error'))
         AS closedPercent,
       round(avg(margin_kept_percent) FILTER (WHERE NOT is_retry)) AS averageMarginKeptPercent,
       max(margin_kept_percent) FILTER (WHERE NOT is_retry) AS bestMarginKeptPercent
     FROM calls WHERE account_id = ?`,
    [accountId]
  )
  if (!totals) throw new Error('The call statistics query returned no row')
  const [lastDealRow] = await connection.getAllAsync<SummaryRow>(
    `SELECT summary_json FROM calls WHERE account_id = ? AND outcome = 'deal' AND NOT is_retry
     ORDER BY started_at_ms DESC LIMIT 1`,
    [accountId]
  )
  const personalBestCallId = await selectPersonalBestCallId(connection, accountId)
  return { ...totals, personalBestCallId, lastDeal: lastDealRow ? parseSummary(lastDealRow) : null }
}

export async function selectSkillProgress(
  connection: SqlConnection,
  accountId: string
): Promise<SkillProgress[]> {
  const skills: SkillProgress[] = []
  for (const skill of SKILL_NAMES) {
    // The oldest trend point needs a full window of ratings before it.
    const rows = await connection.getAllAsync<{ rating: number; rated_call_count: number }>(
      `SELECT rating,
         (SELECT count(*) FROM skill_ratings WHERE account_id = ?1 AND skill = ?2)
           AS rated_call_count
       FROM skill_ratings WHERE account_id = ?1 AND skill = ?2
       ORDER BY started_at_ms DESC LIMIT ?3`,
      [accountId, skill, ROLLING_WINDOW_SIZE + TREND_POINT_COUNT - 1]
    )
    const ratings = rows.map(({ rating }) => rating).reverse()
    const trend = computeRollingAverages(ratings).slice(-TREND_POINT_COUNT)
    const ratedCallCount = rows[0]?.rated_call_count ?? 0
    skills.push({ skill, ratedCallCount, average: trend.at(-1) ?? null, trend })
  }
  return skills
}
