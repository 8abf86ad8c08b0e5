import type { Page } from '@playwright/test'

import type { DailyPath } from '@/lib/api/generated/types.gen'
import { respondWith, respondWithError, type FakeRoutes } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { buildCall, buildCallHistory, CALL_ID } from '@/test/fixtures/calls'
import { REAL_ESTATE, UNLOCKED_SECTORS } from '@/test/fixtures/content'
import { buildCompletePath, buildDailyPath } from '@/test/fixtures/dailyPath'
import { respondWithCalls } from '@/test/fixtures/routes'

import { goOfflineAfter, waitForText, type GalleryState } from '../galleryState'

const MEMBER_PATH = { callAvailability: 'available', nextFreeCallAt: null } as const

const waitForSync = (page: Page) => waitForText(page, 'Personal best')

function createRoutes(path: DailyPath, commissionBalance = 1_148_000): FakeRoutes {
  return {
    'GET /me': respondWith(buildUser({ commissionBalance })),
    'GET /daily-path': respondWith(path),
    'GET /calls/changes': respondWithCalls(path.hasHistory ? [buildCall()] : []),
  }
}

function buildFirstPath(): DailyPath {
  const path = buildDailyPath(0, { hasHistory: false, streakDays: 0 })
  return { ...path, drills: path.drills.map((drill) => ({ ...drill, reason: null })) }
}

function buildRealEstatePath(): DailyPath {
  const path = buildDailyPath(3, { streakDays: 365 })
  const { persona, product } = path.nextCall
  const nextCall = {
    persona: { ...persona, publicName: 'Maximiliana Featherstonehaugh' },
    product: { ...product, listPrice: 139_500_000 },
    sector: REAL_ESTATE,
  }
  return { ...path, nextCall }
}

export const states: GalleryState[] = [
  {
    name: 'home-first-run',
    url: '/',
    routes: createRoutes(buildFirstPath(), 0),
    expectedText: 'Your first path is ready.',
  },
  {
    name: 'home-in-progress',
    url: '/',
    routes: createRoutes(buildDailyPath(2)),
    expectedText: 'Personal best',
  },
  {
    name: 'home-call-ready',
    url: '/',
    routes: createRoutes(buildDailyPath(3), 5_120_000),
    interact: waitForSync,
    expectedText: 'Real Estate is ready to unlock',
  },
  {
    name: 'home-complete',
    url: '/',
    routes: createRoutes(buildCompletePath({ callId: CALL_ID })),
    interact: waitForSync,
    expectedText: 'Next free call at midnight',
  },
  {
    name: 'home-complete-member',
    url: '/',
    routes: createRoutes(buildCompletePath({ callId: CALL_ID, ...MEMBER_PATH })),
    interact: waitForSync,
    expectedText: 'Take an extra call',
  },
  {
    name: 'home-personal-bests',
    url: '/',
    routes: {
      'GET /calls/changes': respondWithCalls([
        buildCall({ marginKeptPercent: 71 }),
        ...buildCallHistory(12).slice(1),
      ]),
    },
    scrollToText: 'Personal best',
    expectedText: 'Personal best',
  },
  {
    name: 'home-long-content',
    url: '/',
    routes: {
      ...createRoutes(buildRealEstatePath(), 124_837_550),
      'GET /sectors': respondWith(UNLOCKED_SECTORS),
    },
    interact: waitForSync,
    expectedText: '$1,248,375.50',
  },
  {
    name: 'home-loading',
    url: '/',
    routes: { 'GET /daily-path': 'pending', 'GET /me': 'pending' },
    expectedText: 'Loading today’s path',
  },
  {
    name: 'home-error',
    url: '/',
    routes: { 'GET /daily-path': respondWithError(503, 'Please try again in a minute.') },
    expectedText: 'Try again',
  },
  {
    name: 'home-offline',
    url: '/',
    interact: (page) => goOfflineAfter(page, 'Start path'),
    expectedText: 'Needs a connection.',
  },
  { name: 'home-offline-empty', url: '/', isOnline: false, expectedText: 'Needs a connection.' },
]
