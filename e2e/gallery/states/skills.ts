import { buildCallHistory, buildRatedCalls } from '@/test/fixtures/calls'
import { respondWithCalls } from '@/test/fixtures/routes'

import { goOfflineAfter, type GalleryState } from '../galleryState'

const url = '/skills'
const routes = { 'GET /calls/changes': respondWithCalls(buildCallHistory(18)) }

export const states: GalleryState[] = [
  { name: 'skills-filled', url, routes, expectedText: '18 rated calls' },
  {
    name: 'skills-partly-rated',
    url,
    routes: {
      'GET /calls/changes': respondWithCalls(
        buildRatedCalls([{ discovery: 5, listening: 4, negotiation: 2 }])
      ),
    },
    expectedText: 'No rated calls yet',
  },
  { name: 'skills-empty', url, expectedText: 'Nothing rated yet.' },
  {
    name: 'skills-loading',
    url,
    routes: { 'GET /calls/changes': 'pending' },
    expectedText: 'Loading your skills',
  },
  {
    name: 'skills-offline',
    url,
    routes,
    interact: (page) => goOfflineAfter(page, '18 rated calls'),
    expectedText: 'Offline.',
  },
]
