import {
  formatCompactMoney,
  formatCount,
  formatDuration,
  formatMoney,
  formatRate,
  formatRelativeDay,
  formatSignedMoney,
  getLocalDayIndex,
} from '@/lib/format'

it.each([
  [0, '$0'],
  [2_400_000, '$24,000'],
  [71_850, '$718.50'],
  [132_000_000, '$1,320,000'],
])('formatMoney formats %i cents as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected)
})

it.each([
  [72_000, '+$720'],
  [-85_000, '-$850'],
  [0, '$0'],
])('formatSignedMoney formats %i cents as %s', (cents, expected) => {
  expect(formatSignedMoney(cents)).toBe(expected)
})

it.each([
  [95_000, '$950'],
  [1_400_000, '$14K'],
  [99_999_900, '$1M'],
  [140_000_000, '$1.4M'],
])('formatCompactMoney formats %i cents as %s', (cents, expected) => {
  expect(formatCompactMoney(cents)).toBe(expected)
})

it('formatRate hides floating-point error', () => {
  expect(formatRate(0.07)).toBe('7%')
})

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [480, '8:00'],
  [-1, '0:00'],
])('formatDuration formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected)
})

it.each([
  [1, '1 call'],
  [5000, '5,000 calls'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'call')).toBe(expected)
})

it.each([
  ['Today', new Date(2027, 0, 11, 0, 0)],
  ['Yesterday', new Date(2027, 0, 10, 23, 59)],
  ['Friday, January 8', new Date(2027, 0, 8, 12, 0)],
  ['December 30, 2026', new Date(2026, 11, 30, 12, 0)],
])('formatRelativeDay returns %s by the local calendar', (expected, date) => {
  expect(formatRelativeDay(date, getLocalDayIndex(new Date(2027, 0, 11, 0, 5)))).toBe(expected)
})
