/** `1 day`, `6 days`, `5,000 calls`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`
}

export function formatQuote(text: string): string {
  return `“${text}”`
}

export function getFirstName(fullName: string): string {
  return fullName.split(' ')[0] ?? fullName
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** The display name of a skill identifier: `discovery` is `Discovery`. */
export function formatSkill(skill: string): string {
  return capitalizeText(skill)
}
