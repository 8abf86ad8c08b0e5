import type { Entitlement } from '@/lib/api/generated/types.gen'
import type { Plan } from '@/lib/billing/billing'

const WEEKS_PER_YEAR = 52

export const PLAN_NAMES: Record<Entitlement['plan'], string> = {
  none: 'Free',
  weekly: 'Weekly',
  yearly: 'Yearly',
}

export const STATUS_LABELS: Record<Entitlement['status'], string> = {
  none: 'Free plan',
  active: 'Active',
  grace: 'Payment due',
  expired: 'Expired',
}

export function formatPlanPrice({ price, currencyCode }: Plan): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(
    price
  )
}

export function describeBillingPeriod(plan: Plan): string {
  if (plan.id === 'weekly') return 'Billed every week'
  return `${formatPlanPrice({ ...plan, price: plan.price / WEEKS_PER_YEAR })} a week, billed yearly`
}

export function describeRenewal(plan: Plan): string {
  const period = plan.id === 'weekly' ? 'week' : 'year'
  return `Renews at ${formatPlanPrice(plan)} a ${period} until you cancel.`
}

/** What `plan` saves against a year of the weekly plan, rounded down. Null without a saving. */
export function calculateSavingsPercent(plan: Plan, plans: Plan[]): number | null {
  const weeklyPlan = plans.find(({ id }) => id === 'weekly')
  if (plan.id !== 'yearly' || !weeklyPlan) return null
  const savingsPercent = Math.floor(100 * (1 - plan.price / (weeklyPlan.price * WEEKS_PER_YEAR)))
  return savingsPercent > 0 ? savingsPercent : null
}
