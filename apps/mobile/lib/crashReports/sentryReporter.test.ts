import * as Sentry from '@sentry/react-native'

import { createSentryReporter, SENTRY_OPTIONS } from '@/lib/crashReports/sentryReporter'

const TRANSCRIPT = 'my budget is tight this month'
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl'
const SIGNED_URL = 'https://api.test/speech/c2VudGVuY2U:1tZ:signature'
const AUDIO = 'UklGRiQAAABXQVZFZm10'.repeat(8)

/** Runs the real SDK and returns what reaches its transport. */
async function captureOutgoingEvent(error, send = jest.fn(async () => ({}))) {
  const transport = () => ({ send, flush: async () => true })
  Sentry.init({ ...SENTRY_OPTIONS, dsn: 'https://key@sentry.test/1', transport })
  Sentry.addBreadcrumb({ category: 'console', message: TRANSCRIPT })
  Sentry.addBreadcrumb({ category: 'xhr', data: { method: 'GET', url: SIGNED_URL, body: AUDIO } })
  Sentry.setExtra('transcript', TRANSCRIPT)
  createSentryReporter(undefined).reportError(error)
  await Sentry.flush()
  return JSON.stringify(send.mock.calls)
}

afterEach(() => Sentry.close())

it('sends the error with its HTTP breadcrumbs', async () => {
  const payload = await captureOutgoingEvent(new TypeError('price is undefined'))
  expect(payload).toContain('"type":"TypeError","value":"price is undefined"')
  expect(payload).toContain('https://api.test/speech/[redacted]')
})

it.each([
  ['a transcript', `Unexpected text "${TRANSCRIPT}"`, TRANSCRIPT],
  ['a token', `Rejected Bearer ${TOKEN}`, TOKEN],
  ['a signed URL', `Cannot play ${SIGNED_URL}`, 'signature'],
  ['a query string', 'Cannot open fullask://auth-callback?id_token=secret-value', 'secret-value'],
  ['audio', `Bad frame ${AUDIO}`, 'UklGR'],
])('leaves %s out of the event', async (_name, message, secret) => {
  const payload = await captureOutgoingEvent(new Error(message))
  expect(payload).toContain('"type":"Error"')
  expect(payload).not.toContain(secret)
})

it('stays silent when the event cannot be sent', async () => {
  const send = jest.fn(() => Promise.reject(new Error('unreachable')))
  await expect(captureOutgoingEvent(new Error('first'), send)).resolves.toContain('first')
})
