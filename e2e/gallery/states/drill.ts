import type { Page } from '@playwright/test'

import type { DrillAttempt } from '@/lib/api/generated/types.gen'
import { respondWith, type FakeRoutes, type FakeServer } from '@/test/fakeServer'
import { buildDailyPath } from '@/test/fixtures/dailyPath'
import { buildSocketError, DRILL_ATTEMPT } from '@/test/fixtures/liveCall'

import { goOfflineAfter, pressButton, type GalleryState } from '../galleryState'
import { answerSocket, denyMicrophone, grantMicrophone } from '../voice'

const READY = { type: 'ready' }
const routes: FakeRoutes = {
  'GET /daily-path': respondWith(buildDailyPath(2)),
  'GET /drills/*/speech': 'pending',
}
const drill = { url: '/drill', routes, prepare: grantMicrophone }

function answerAloud(
  events: unknown[]
): Pick<GalleryState, 'url' | 'routes' | 'prepare' | 'interact'> {
  return {
    ...drill,
    async prepare(page) {
      await grantMicrophone(page)
      await answerSocket(page, events)
    },
    async interact(page: Page, server: FakeServer) {
      await page.getByRole('button', { name: 'Answer aloud' }).waitFor()
      server.setRoutes({ 'GET /daily-path': 'pending' })
      await pressButton(page, 'Answer aloud')
    },
  }
}

function receiveFeedback(overrides: Partial<DrillAttempt> = {}) {
  return answerAloud([{ type: 'feedback', ...DRILL_ATTEMPT, ...overrides }])
}

async function typeAnswer(page: Page): Promise<void> {
  await pressButton(page, 'Type instead')
  await page.getByRole('textbox').fill('That’s worth a look. What does their price include?')
}

export const states: GalleryState[] = [
  { ...drill, name: 'drill-prompt', expectedText: 'Answer aloud' },
  {
    ...answerAloud([READY, { type: 'partialTranscript', text: 'I hear you. I could probably' }]),
    name: 'drill-listening',
    expectedText: 'Listening.',
  },
  { ...receiveFeedback(), name: 'drill-feedback-weak', expectedText: 'Almost' },
  {
    ...receiveFeedback({
      transcript: 'Fair enough. What comes with their price?',
      grade: 'strong',
      strength: 'You asked what the other quote includes before touching your price.',
      improvement: 'Next, tie your warranty to what he tells you.',
    }),
    name: 'drill-feedback-strong',
    expectedText: 'Strong',
  },
  {
    ...receiveFeedback({
      transcript: 'Lovely weather today.',
      grade: 'irrelevant',
      strength: null,
      improvement: 'That didn’t answer him. Ask about the other quote.',
    }),
    name: 'drill-feedback-irrelevant',
    expectedText: 'Off target',
  },
  {
    ...answerAloud([
      buildSocketError(
        'noSpeech',
        'We didn’t hear anything. Try again a little closer to the phone.'
      ),
    ]),
    name: 'drill-silence',
    expectedText: 'We didn’t hear anything.',
  },
  { ...drill, name: 'drill-typing', interact: typeAnswer, expectedText: 'Speak instead' },
  {
    ...drill,
    name: 'drill-typing-error',
    routes: { ...routes, 'POST /daily-path/attempts': 'networkError' },
    async interact(page) {
      await typeAnswer(page)
      await pressButton(page, 'Send answer')
    },
    expectedText: 'We couldn’t reach Full Ask.',
  },
  {
    ...drill,
    name: 'drill-discard-confirmation',
    url: '/',
    async interact(page) {
      await pressButton(page, 'Continue path')
      await typeAnswer(page)
      await pressButton(page, 'Close')
    },
    expectedText: 'Leave this drill?',
  },
  {
    ...drill,
    name: 'drill-microphone-denied',
    prepare: denyMicrophone,
    expectedText: 'Turn on mic',
  },
  {
    ...drill,
    name: 'drill-offline',
    interact: (page) => goOfflineAfter(page, 'Answer aloud'),
    expectedText: 'Needs a connection.',
  },
  {
    ...drill,
    name: 'drill-all-done',
    routes: { 'GET /daily-path': respondWith(buildDailyPath(3)) },
    expectedText: 'Today’s drills are done.',
  },
  {
    ...drill,
    name: 'drill-loading',
    routes: { 'GET /daily-path': 'pending' },
    expectedText: 'Loading today’s drills',
  },
]
