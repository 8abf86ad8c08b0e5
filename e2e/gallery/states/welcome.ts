import type { Page } from '@playwright/test'

import { respondWith, respondWithError } from '@/test/fakeServer'

import { pressButton, type GalleryState } from '../galleryState'

const SIGNED_OUT = { url: '/welcome', isSignedIn: false }
const ID_TOKEN_ROUTE = { 'POST /dev/id-token': respondWith({ idToken: 'id-token' }) }
const UNAUTHORIZED = respondWithError(401, 'Sign in again.')

async function signIn(page: Page): Promise<void> {
  await pressButton(page, 'Continue with Apple')
  await pressButton(page, 'New user')
}

/** Runs in the page, and makes a screen that shows a store price throw while rendering. */
function breakNumberFormatting(): void {
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      throw new RangeError('Simulated render error')
    },
  })
}

export const states: GalleryState[] = [
  { name: 'welcome', ...SIGNED_OUT, expectedText: 'Continue with Apple' },
  {
    name: 'welcome-signing-in',
    ...SIGNED_OUT,
    routes: { ...ID_TOKEN_ROUTE, 'POST /auth/session': 'pending' },
    interact: signIn,
    expectedText: 'Continue with Apple',
  },
  {
    name: 'welcome-error',
    ...SIGNED_OUT,
    routes: { ...ID_TOKEN_ROUTE, 'POST /auth/session': 'networkError' },
    interact: signIn,
    expectedText: 'Retry',
  },
  { name: 'welcome-offline', ...SIGNED_OUT, isOnline: false, expectedText: 'Needs a connection.' },
  {
    name: 'welcome-session-expired',
    url: '/',
    routes: { 'GET /me': UNAUTHORIZED, 'POST /auth/refresh': UNAUTHORIZED },
    expectedText: 'Your session has ended.',
  },
  { name: 'not-found', url: '/no-such-screen', expectedText: 'Wrong number.' },
  {
    name: 'crash',
    url: '/membership',
    prepare: (page) => page.addInitScript(breakNumberFormatting),
    expectedText: 'That one’s on us.',
  },
]
