import { colors, tones } from './tokens'

function parseColor(color) {
  if (!color.startsWith('#')) return color.match(/[\d.]+/g).map(Number)
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1]
}

/** WCAG relative luminance of `color` drawn on a card, the lightest opaque surface. */
function computeLuminance(color) {
  const [red, green, blue, alpha] = parseColor(color)
  const surface = parseColor(colors.card)
  return [red, green, blue]
    .map((channel, index) => (channel * alpha + surface[index] * (1 - alpha)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0)
}

it.each([
  ['secondary text on a card', colors.textSecondary, colors.card],
  ['secondary text on a pressed row', colors.textSecondary, colors.cardPressed],
  ['a primary button', colors.textOnFill, colors.positive],
  ['a destructive button', colors.text, colors.destructive],
  ...Object.entries(tones).map(([name, tone]) => [
    `the ${name} accent on its fill`,
    tone.accent,
    tone.fill,
  ]),
])('%s has a contrast ratio of at least 4.5', (_name, foreground, background) => {
  const [darker, lighter] = [foreground, background].map(computeLuminance).sort((a, b) => a - b)

  expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5)
})
