import type { Breadcrumb, ErrorEvent } from '@sentry/react-native'

const REDACTED = '[redacted]'
const HTTP_CATEGORIES = ['xhr', 'fetch']

const SENSITIVE_PATTERNS = [
  // A signed speech path.
  /(?<=\/speech\/)[^\s"']+/g,
  // A query string or fragment.
  /(?<=\S[?#])[\w-]+=\S+/g,
  // A JSON Web Token, or a run of base64 such as audio.
  /eyJ[\w.-]+|[\w+=-]{64,}/g,
  // Quoted text of several words, which parsers and validators copy from their input.
  /"[^"]*\s[^"]*"|“[^”]*”/g,
]

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, REDACTED), text)
}

/** Keeps HTTP breadcrumbs only: console and touch breadcrumbs can hold what the user said. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { category, data, level, timestamp, type } = breadcrumb
  if (!category || !HTTP_CATEGORIES.includes(category)) return null
  return {
    category,
    level,
    timestamp,
    type,
    data: {
      method: String(data?.method),
      status_code: Number(data?.status_code),
      url: redactText(String(data?.url)),
    },
  }
}

/** Copies the allowed fields, so that a field added by a later SDK version is left out. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    exception: {
      values: event.exception?.values?.map(({ type, value, mechanism, stacktrace }) => ({
        type,
        value: value && redactText(value),
        mechanism,
        stacktrace,
      })),
    },
  }
}
