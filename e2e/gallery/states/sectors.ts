import type { Page } from '@playwright/test'

import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { UNLOCKED_SECTORS } from '@/test/fixtures/content'

import { goOfflineAfter, pressButton, type GalleryState } from '../galleryState'

const url = '/sectors'
const AFFORDABLE = { 'GET /me': respondWith(buildUser({ commissionBalance: 5_120_000 })) }

async function confirmUnlock(page: Page): Promise<void> {
  await pressButton(page, 'Unlock for $50,000')
  await pressButton(page, 'Unlock')
}

export const states: GalleryState[] = [
  {
    name: 'sectors-shortfall',
    url,
    routes: { 'GET /me': respondWith(buildUser({ commissionBalance: 4_000_000 })) },
    expectedText: '$10,000 short',
  },
  { name: 'sectors-affordable', url, routes: AFFORDABLE, expectedText: 'You’ve earned it' },
  {
    name: 'sectors-unlock-confirmation',
    url,
    routes: AFFORDABLE,
    interact: (page) => pressButton(page, 'Unlock for $50,000'),
    expectedText: 'Left over',
  },
  {
    name: 'sectors-unlock-error',
    url,
    routes: { ...AFFORDABLE, 'POST /sectors/*/unlock': 'networkError' },
    interact: confirmUnlock,
    expectedText: 'We couldn’t reach Full Ask.',
  },
  {
    name: 'sectors-unlock-reward',
    url,
    routes: { ...AFFORDABLE, 'POST /sectors/*/unlock': respondWith(UNLOCKED_SECTORS[1]) },
    interact: confirmUnlock,
    expectedText: 'Later',
  },
  {
    name: 'sectors-unlocked',
    url,
    routes: { 'GET /sectors': respondWith(UNLOCKED_SECTORS) },
    expectedText: 'Switch to Real Estate',
  },
  {
    name: 'sectors-loading',
    url,
    routes: { 'GET /sectors': 'pending' },
    expectedText: 'Loading the sectors',
  },
  {
    name: 'sectors-error',
    url,
    routes: { 'GET /sectors': respondWithError(503, 'Please try again in a minute.') },
    expectedText: 'Try again',
  },
  {
    name: 'sectors-offline',
    url,
    interact: (page) => goOfflineAfter(page, 'Locked'),
    expectedText: 'Needs a connection.',
  },
]
