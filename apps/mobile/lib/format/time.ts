const MS_PER_DAY = 86_400_000

/** `5:18`. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec))
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}

/** `January 8, 2027`. */
export function formatDate(timestamp: string | Date): string {
  return new Date(timestamp).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    year: 'numeric',
  })
}

/** `3:05 PM`. */
export function formatTime(timestamp: string | Date): string {
  return new Date(timestamp).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' })
}

/** Index of the local calendar day since the epoch, unaffected by daylight saving. */
export function getLocalDayIndex(timestamp: string | Date): number {
  const date = new Date(timestamp)
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY
}

/** `Today`, `Yesterday`, `Friday, January 8`, or the full date for another year. */
export function formatRelativeDay(
  timestamp: string | Date,
  todayIndex: number = getLocalDayIndex(new Date())
): string {
  const elapsedDays = todayIndex - getLocalDayIndex(timestamp)
  if (elapsedDays === 0) return 'Today'
  if (elapsedDays === 1) return 'Yesterday'
  const date = new Date(timestamp)
  const currentYear = new Date(todayIndex * MS_PER_DAY).getUTCFullYear()
  if (date.getFullYear() !== currentYear) return formatDate(date)
  return date.toLocaleDateString('en-US', { weekday: 'long', month: 'long', day: 'numeric' })
}
