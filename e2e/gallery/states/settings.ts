import { respondWith } from '@/test/fakeServer'
import { buildUser, ENTITLEMENTS } from '@/test/fixtures/account'

import { pressButton, type GalleryState } from '../galleryState'

const url = '/settings'
const MEMBER = {
  'GET /entitlement': respondWith(ENTITLEMENTS.active),
  'GET /me': respondWith(
    buildUser({ email: 'k7x2m9q4tz8w5n3p@privaterelay.example.com', weeklySummaryEnabled: true })
  ),
}

export const states: GalleryState[] = [
  { name: 'settings', url, expectedText: 'Weekly summary' },
  { name: 'settings-member', url, routes: MEMBER, expectedText: 'Active' },
  {
    name: 'settings-privacy',
    url,
    interact: (page) => pressButton(page, /^Privacy/),
    expectedText: 'No recordings',
  },
  {
    name: 'settings-sign-out-confirmation',
    url,
    interact: (page) => pressButton(page, 'Sign out'),
    expectedText: 'Yes, sign out',
  },
  {
    name: 'settings-delete-confirmation',
    url,
    routes: MEMBER,
    interact: (page) => pressButton(page, 'Delete account'),
    expectedText: 'Delete everything',
  },
  { name: 'settings-error', url, routes: { 'GET /me': 'networkError' }, expectedText: 'Try again' },
  { name: 'settings-offline', url, isOnline: false, expectedText: 'Needs a connection.' },
]
