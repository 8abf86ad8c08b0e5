import type { Page } from '@playwright/test'

import { respondWith } from '@/test/fakeServer'
import { ENTITLEMENTS } from '@/test/fixtures/account'

import { goOfflineAfter, pressButton, type GalleryState } from '../galleryState'

const url = '/membership'

function createStatusState(status: keyof typeof ENTITLEMENTS, expectedText: string): GalleryState {
  const routes = { 'GET /entitlement': respondWith(ENTITLEMENTS[status]) }
  return { name: `membership-${status}`, url, routes, expectedText }
}

function buyWithOutcome(outcomeLabel: string) {
  return async (page: Page) => {
    await pressButton(page, 'Buy yearly')
    await pressButton(page, outcomeLabel)
  }
}

export const states: GalleryState[] = [
  createStatusState('none', 'Buy yearly'),
  createStatusState('active', 'Paid through'),
  createStatusState('grace', 'Payment due'),
  createStatusState('expired', 'Ended on'),
  {
    name: 'membership-buying',
    url,
    routes: { 'POST /dev/store/purchases': 'pending' },
    interact: buyWithOutcome('Approve'),
    expectedText: 'Buy yearly',
  },
  {
    name: 'membership-declined',
    url,
    interact: buyWithOutcome('Decline the payment'),
    expectedText: 'The store declined the payment.',
  },
  {
    name: 'membership-cancelled',
    url,
    interact: buyWithOutcome('Cancel'),
    expectedText: 'Purchase cancelled.',
  },
  { name: 'membership-unavailable', url: `${url}?store=none`, expectedText: 'Go back' },
  {
    name: 'membership-loading',
    url,
    routes: { 'GET /entitlement': 'pending' },
    expectedText: 'Loading the plans',
  },
  {
    name: 'membership-error',
    url,
    routes: { 'GET /entitlement': 'networkError' },
    expectedText: 'Try again',
  },
  {
    name: 'membership-offline',
    url,
    interact: (page) => goOfflineAfter(page, 'Buy yearly'),
    expectedText: 'Needs a connection.',
  },
]
