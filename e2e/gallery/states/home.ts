import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import { buildCompletePath, buildDailyPath } from '@/test/fixtures/dailyPath'

import { goOfflineAfter, type GalleryState } from '../galleryState'

export const states: GalleryState[] = [
  {
    name: 'home-first-run',
    url: '/',
    routes: {
      'GET /me': respondWith(buildUser({ commissionBalance: 0 })),
      'GET /daily-path': respondWith(buildDailyPath(0, { hasHistory: false, streakDays: 0 })),
    },
    expectedText: 'Your first path is ready.',
  },
]
