import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildCall } from '@/test/fixtures/calls'
import { buildCompletePath, buildDailyPath } from '@/test/fixtures/dailyPath'
import { respondWithCalls } from '@/test/fixtures/routes'

import { goOfflineAfter, waitForText, type GalleryState } from '../galleryState'
import { denyMicrophone, grantMicrophone } from '../voice'

const microphone = { url: '/microphone', hasSeenMicrophoneIntro: false }
const preCall = {
  url: '/pre-call',
  routes: { 'GET /daily-path': respondWith(buildDailyPath(3)) },
  prepare: grantMicrophone,
}

export const states: GalleryState[] = [
  {
    ...microphone,
    name: 'microphone-intro',
    prepare: grantMicrophone,
    expectedText: 'Never stored',
  },
  {
    ...microphone,
    name: 'microphone-denied',
    prepare: denyMicrophone,
    expectedText: 'Open Settings',
  },
  { ...preCall, name: 'pre-call-first', expectedText: 'How a call works' },
  {
    ...preCall,
    name: 'pre-call-ready',
    routes: { ...preCall.routes, 'GET /calls/changes': respondWithCalls([buildCall()]) },
    async interact(page) {
      await page.evaluate(() => localStorage.setItem('audioRoute', 'wired'))
      await waitForText(page, 'Audio: Headphones')
    },
    expectedText: 'Dana Okafor',
  },
  { ...preCall, name: 'pre-call-denied', prepare: denyMicrophone, expectedText: 'Open Settings' },
  {
    ...preCall,
    name: 'pre-call-offline',
    interact: (page) => goOfflineAfter(page, 'Dana Okafor'),
    expectedText: 'Needs a connection.',
  },
  {
    ...preCall,
    name: 'pre-call-drills-required',
    routes: { 'GET /daily-path': respondWith(buildDailyPath(1)) },
    expectedText: 'Warm up first',
  },
  {
    ...preCall,
    name: 'pre-call-limit-reached',
    routes: { 'GET /daily-path': respondWith(buildCompletePath()) },
    expectedText: 'You’ve had today’s call',
  },
  {
    ...preCall,
    name: 'pre-call-loading',
    routes: { 'GET /daily-path': 'pending' },
    expectedText: 'Loading your next call',
  },
  {
    ...preCall,
    name: 'pre-call-error',
    routes: { 'GET /daily-path': respondWithError(500, 'Something went wrong on our side.') },
    expectedText: 'Your next call didn’t load.',
  },
]
