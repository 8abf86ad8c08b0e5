import { formatTime } from '@/lib/format'

/** The phone's IANA time zone, from which the server derives the local day. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone
}

export function getMsUntilNextDay(now = new Date()): number {
  const nextDay = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1)
  return nextDay.getTime() - now.getTime()
}

/** `at midnight`, or `at 3:00 AM` when the server's day ends in another time zone. */
export function formatOpeningTime(timestamp: string): string {
  const time = new Date(timestamp)
  const isMidnight = time.getHours() === 0 && time.getMinutes() === 0
  return `at ${isMidnight ? 'midnight' : formatTime(time)}`
}
