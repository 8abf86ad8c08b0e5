import type { Page } from '@playwright/test'

import type { Call } from '@/lib/api/generated/types.gen'
import { respondWith } from '@/test/fakeServer'
import {
  buildCall,
  buildCoaching,
  buildLargeCall,
  buildNoDealCall,
  buildRetryCall,
  buildWalkoutCall,
  CALL_ID,
  NO_MOMENTS,
} from '@/test/fixtures/calls'
import { buildCompletePath } from '@/test/fixtures/dailyPath'

import { goOfflineAfter, pressButton, type GalleryState } from '../galleryState'

function showCall(
  name: string,
  call: Call,
  expectedText: string,
  overrides: Partial<GalleryState> = {}
): GalleryState {
  return {
    name,
    url: `/calls/${CALL_ID}/${name.startsWith('transcript') ? 'transcript' : 'coaching'}`,
    expectedText,
    ...overrides,
    routes: {
      'GET /calls/*': respondWith(call),
      'GET /daily-path': respondWith(buildCompletePath({ retryableCallId: CALL_ID })),
      ...overrides.routes,
    },
  }
}

function scrollTo(text: string | RegExp): (page: Page) => Promise<void> {
  return (page) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '28px'
        element.scrollIntoView()
      })
}

const shortCall = buildNoDealCall('userEnded', {
  coaching: null,
  durationSec: 52,
  transcript: buildCall().transcript.slice(0, 3),
})

export const states: GalleryState[] = [
  showCall('coaching-deal', buildCall(), 'Best moment'),
  showCall('coaching-costliest-moment', buildCall(), 'Pick the call up', {
    interact: scrollTo('Costliest moment'),
  }),
  showCall('coaching-secrets', buildCall(), 'Missed', { interact: scrollTo('kept back') }),
  showCall('coaching-walkout', buildWalkoutCall(), 'Lost deal'),
  showCall('coaching-seven-figures', buildLargeCall(), '$1,320,000'),
  showCall('coaching-retry', buildRetryCall(), 'First try'),
  showCall(
    'coaching-no-moments',
    buildCall({ coaching: buildCoaching(NO_MOMENTS) }),
    'No clear moment.'
  ),
  showCall('coaching-retry-used', buildCall(), 'One retry a day', {
    routes: { 'GET /daily-path': respondWith(buildCompletePath()) },
    interact: scrollTo('Costliest moment'),
  }),
  showCall('coaching-offline', buildCall(), 'Needs a connection.', {
    async interact(page) {
      await goOfflineAfter(page, 'Pick the call up')
      await scrollTo('Costliest moment')(page)
    },
  }),
  showCall('coaching-too-short', shortCall, 'No coaching for this call'),
  showCall('coaching-after-error', buildNoDealCall('error'), 'No coaching for this call'),
  showCall('coaching-delete-confirmation', buildCall(), 'Delete your call with Dana?', {
    interact: (page) => pressButton(page, 'Delete this call'),
  }),
  {
    name: 'coaching-deleted',
    url: `/calls/${CALL_ID}/coaching`,
    expectedText: 'This call is gone.',
  },
  {
    name: 'coaching-not-downloaded',
    url: `/calls/${CALL_ID}/coaching`,
    isOnline: false,
    routes: { 'GET /calls/*': 'networkError' },
    expectedText: 'Needs a connection.',
  },
  showCall('transcript', buildCall(), 'Best moment'),
  showCall('transcript-retry', buildRetryCall(), 'Your retry starts here', {
    interact: scrollTo('Exactly.'),
  }),
]
