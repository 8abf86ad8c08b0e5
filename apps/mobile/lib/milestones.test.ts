import { getNextMilestone } from '@/lib/milestones'

it.each([
  [0, 100_000, 0],
  [72_000, 100_000, 0.72],
  [500_000, 750_000, 0],
  [4_950_000, 5_000_000, 0.8],
  [5_500_000, 6_000_000, 0.5],
])('from %d cents aims at %d cents', (balance, amount, progress) => {
  expect(getNextMilestone(balance)).toEqual({ amount, progress })
})
