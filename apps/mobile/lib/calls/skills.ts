import type { Tone } from '@/lib/theme/tokens'

import type { SkillName } from './types'

export const SKILL_NAMES: readonly SkillName[] = [
  'discovery',
  'listening',
  'pitching',
  'negotiation',
  'closing',
]
export const MAX_RATING = 5
/** A rating or an average below this is shown as a skill to work on. */
const WEAK_RATING_THRESHOLD = 3
export const ROLLING_WINDOW_SIZE = 10
export const TREND_POINT_COUNT = 10

export interface SkillProgress {
  skill: SkillName
  ratedCallCount: number
  /** Null when no call rated the skill. */
  average: number | null
  /** The rolling average after each of the latest rated calls, oldest first. */
  trend: number[]
}

/** `ratings` is ordered oldest first. */
export function computeRollingAverages(ratings: readonly number[]): number[] {
  return ratings.map((_, index) => {
    const windowRatings = ratings.slice(Math.max(0, index + 1 - ROLLING_WINDOW_SIZE), index + 1)
    return windowRatings.reduce((sum, rating) => sum + rating, 0) / windowRatings.length
  })
}

/** Change of the rolling average across `trend`, to one decimal. Null without two points. */
export function computeTrendChange(trend: readonly number[]): number | null {
  const [first, last] = [trend[0], trend.at(-1)]
  if (first === undefined || last === undefined || trend.length < 2) return null
  return (Math.round(last * 10) - Math.round(first * 10)) / 10
}

/** The rated skill with the lowest average, or null when no rated skill is below another. */
export function findWeakestSkill(skills: readonly SkillProgress[]): SkillName | null {
  const averages = skills.flatMap(({ average }) => average ?? [])
  const lowestAverage = Math.min(...averages)
  if (!averages.some((average) => average > lowestAverage)) return null
  return skills.find(({ average }) => average === lowestAverage)?.skill ?? null
}

export function getRatingTone(rating: number | null): Tone {
  if (rating === null) return 'neutral'
  return rating < WEAK_RATING_THRESHOLD ? 'caution' : 'positive'
}

export function formatAverage(average: number | null): string {
  return average === null ? 'Unrated' : average.toFixed(1)
}
