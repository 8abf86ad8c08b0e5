/** Milestones stay a few deals apart as the balance grows. Amounts are cents. */
function getMilestoneInterval(balance: number): number {
  if (balance < 500_000) return 100_000
  if (balance < 5_000_000) return 250_000
  return 1_000_000
}

export function getNextMilestone(balance: number): { amount: number; progress: number } {
  const interval = getMilestoneInterval(balance)
  const remainder = balance % interval
  return { amount: balance - remainder + interval, progress: remainder / interval }
}
