const CENTS_PER_DOLLAR = 100
const wholeDollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
})
const fractionalDollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
})

/** `$24,000`. Cents appear only when `cents` is not a whole number of dollars: `$718.50`. */
export function formatMoney(cents: number): string {
  const format = cents % CENTS_PER_DOLLAR === 0 ? wholeDollarFormat : fractionalDollarFormat
  return format.format(cents / CENTS_PER_DOLLAR)
}

/** `+$720`, `-$850` or `$0`. */
export function formatSignedMoney(cents: number): string {
  return cents > 0 ? `+${formatMoney(cents)}` : formatMoney(cents)
}

/** `$14K` or `$1.4M`. Hermes on iOS does not implement Intl's compact notation. */
export function formatCompactMoney(cents: number): string {
  const dollars = cents / CENTS_PER_DOLLAR
  if (dollars < 1_000) return formatMoney(cents)
  const thousands = Number((dollars / 1_000).toFixed(1))
  return thousands < 1_000 ? `$${thousands}K` : `$${Number((dollars / 1_000_000).toFixed(1))}M`
}

/** Formats a fraction: 0.03 is `3%`. */
export function formatRate(rate: number): string {
  return `${Number((rate * 100).toFixed(1))}%`
}
