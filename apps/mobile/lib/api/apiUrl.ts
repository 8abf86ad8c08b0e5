/** Validates `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${value ?? ''}"`)
  }
  return value.replace(/\/+$/, '')
}
