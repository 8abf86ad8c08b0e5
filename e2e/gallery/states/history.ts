import type { Page } from '@playwright/test'

import { respondWithError } from '@/test/fakeServer'
import {
  buildCallHistory,
  buildNoDealCall,
  buildRetryCall,
  getCallPosition,
} from '@/test/fixtures/calls'
import { respondWithCalls } from '@/test/fixtures/routes'

import { goOfflineAfter, pressButton, type GalleryState } from '../galleryState'

const url = '/history'
const routes = { 'GET /calls/changes': respondWithCalls(buildCallHistory(18)) }

async function swipeSecondRow(page: Page): Promise<void> {
  const row = page.getByTestId('history-row').nth(1)
  await row.waitFor()
  const { x, y, width, height } = (await row.boundingBox())!
  await page.mouse.move(x + width - 30, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 150, y + height / 2, { steps: 12 })
  await page.mouse.up()
}

export const states: GalleryState[] = [
  { name: 'history-filled', url, routes, expectedText: 'Lost deal' },
  {
    name: 'history-retry-and-unfinished',
    url,
    routes: {
      'GET /calls/changes': respondWithCalls([
        buildRetryCall(getCallPosition(0)),
        buildNoDealCall('userEnded', getCallPosition(1)),
        buildNoDealCall('error', getCallPosition(2)),
      ]),
    },
    expectedText: 'Call dropped',
  },
  { name: 'history-swiped', url, routes, interact: swipeSecondRow, expectedText: 'Lost deal' },
  {
    name: 'history-delete-confirmation',
    url,
    routes,
    async interact(page) {
      await swipeSecondRow(page)
      await pressButton(page, 'Delete call with Marcus Bell')
    },
    expectedText: 'Delete your call with Marcus?',
  },
  { name: 'history-empty', url, expectedText: 'No calls yet.' },
  {
    name: 'history-loading',
    url,
    routes: { 'GET /calls/changes': 'pending' },
    expectedText: 'Loading your calls',
  },
  {
    name: 'history-offline',
    url,
    routes,
    interact: (page) => goOfflineAfter(page, 'Lost deal'),
    expectedText: 'Offline.',
  },
  {
    name: 'history-offline-new-phone',
    url,
    isOnline: false,
    routes: { 'GET /calls/changes': 'networkError' },
    expectedText: 'Needs a connection.',
  },
  {
    name: 'history-error',
    url,
    routes: { 'GET /calls/changes': respondWithError(500, 'Something went wrong on our side.') },
    expectedText: 'Your calls didn’t load.',
  },
]
