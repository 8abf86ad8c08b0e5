import type { Call } from '@/lib/api/generated/types.gen'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildUser } from '@/test/fixtures/account'
import {
  buildCall,
  buildLargeCall,
  buildNoDealCall,
  buildRetryCall,
  buildWalkoutCall,
  CALL_ID,
  getCallPosition,
} from '@/test/fixtures/calls'
import { respondWithCalls } from '@/test/fixtures/routes'

import { pressButton, type GalleryState } from '../galleryState'

const url = `/calls/${CALL_ID}/result`

function showResult(name: string, call: Call, expectedText: string): GalleryState {
  return {
    name: `result-${name}`,
    url,
    routes: { 'GET /calls/*': respondWith(call) },
    expectedText,
  }
}

export const states: GalleryState[] = [
  showResult('deal', buildCall(), '$11,480'),
  showResult('walkout', buildWalkoutCall(), 'Marcus left.'),
  showResult('timeout', buildNoDealCall('timeout'), 'Out of time'),
  showResult('user-ended', buildNoDealCall('userEnded'), 'You ended the call.'),
  showResult('error', buildNoDealCall('error'), 'The call dropped.'),
  showResult('retry', buildRetryCall(), '$850 more than your first try.'),
  {
    name: 'result-seven-figures',
    url,
    routes: {
      'GET /calls/*': respondWith(buildLargeCall()),
      'GET /calls/changes': respondWithCalls([
        buildCall({ ...getCallPosition(1), marginKeptPercent: 20 }),
      ]),
      'GET /me': respondWith(buildUser({ commissionBalance: 104_820_050 })),
    },
    expectedText: 'Personal best',
  },
  {
    name: 'result-share-failed',
    url,
    routes: {
      'GET /calls/*': respondWith(buildCall()),
      'POST /calls/*/share-image': 'networkError',
    },
    interact: (page) => pressButton(page, 'Share this deal'),
    expectedText: 'Check your connection.',
  },
  {
    name: 'result-loading',
    url,
    routes: { 'GET /calls/*': 'pending' },
    expectedText: 'Loading the call',
  },
  {
    name: 'result-load-failed',
    url,
    routes: { 'GET /calls/*': respondWithError(500, 'Something went wrong on our side.') },
    expectedText: 'This call didn’t load.',
  },
]
