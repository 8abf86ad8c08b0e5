import type { Page } from '@playwright/test'

import { respondWith, respondWithError } from '@/test/fakeServer'
import {
  buildExchange,
  buildNegotiation,
  buildSnapshot,
  buildSocketError,
  CALL_URL,
  LIVE_CALL,
} from '@/test/fixtures/liveCall'

import { pressButton, waitForText, type GalleryState } from '../galleryState'
import { answerSocket, denyMicrophone, grantMicrophone } from '../voice'

const CONVERSATION = [
  'I drive in for the night shift, so it has to start every time.',
  'What does that drive look like?',
  'Mostly highway. About an hour each way.',
  'What happened with your last car?',
  'It died on me at 3 a.m. I can’t go through that again.',
]
const OFFERS = { sellerOffer: 2_540_000, buyerOffer: 2_300_000, addOnIds: ['tires'] }
const MID_CALL = buildSnapshot(CONVERSATION, {
  elapsedSec: 222,
  negotiation: buildNegotiation({ ...OFFERS, mood: 'concerned' }),
})
const PARTIAL_TRANSCRIPT = { type: 'partialTranscript', text: 'So being stranded is the real' }

const ESTATE_CALL = {
  ...LIVE_CALL,
  persona: { ...LIVE_CALL.persona, publicName: 'Maximiliana Featherstonehaugh' },
  product: { ...LIVE_CALL.product, listPrice: 124_500_000 },
}

function buildCallState(
  name: string,
  events: unknown[],
  state: Pick<GalleryState, 'expectedText'> & Partial<GalleryState>
): GalleryState {
  return {
    name: `call-${name}`,
    url: CALL_URL,
    routes: { 'POST /calls': respondWith(LIVE_CALL, 201), 'POST /calls/*/end': 'pending' },
    async prepare(page) {
      await grantMicrophone(page)
      await answerSocket(page, events)
    },
    ...state,
  }
}

async function takeTurn(page: Page): Promise<void> {
  await waitForText(page, 'Tap to interrupt')
  await pressButton(page, /^Interrupt/)
  await waitForText(page, 'Your turn')
}

async function leaveApp(page: Page): Promise<void> {
  await waitForText(page, 'Tap to interrupt')
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
    document.dispatchEvent(new Event('visibilitychange'))
  })
}

export const states: GalleryState[] = [
  buildCallState('connecting', [], { expectedText: 'Calling Dana…' }),
  buildCallState('opening', [buildSnapshot()], { expectedText: 'Dana is speaking' }),
  buildCallState('buyer-speaking', [MID_CALL], {
    interact: (page) => page.evaluate(() => localStorage.setItem('audioRoute', 'wired')),
    expectedText: 'Headphones',
  }),
  buildCallState('user-turn', [MID_CALL, PARTIAL_TRANSCRIPT], {
    interact: takeTurn,
    expectedText: 'Your turn',
  }),
  buildCallState('muted', [MID_CALL], {
    async interact(page) {
      await takeTurn(page)
      await pressButton(page, 'Mute')
    },
    expectedText: 'You’re muted',
  }),
  buildCallState(
    'notice',
    [
      buildSnapshot(undefined, { elapsedSec: 428 }),
      ...buildExchange(
        'I could do twenty-two thousand.',
        '$22,000? Are you sure you can do that?',
        buildNegotiation({ mood: 'skeptical', buyerOffer: 2_150_000 }),
        'That’s below your lowest price, $22,500.'
      ).slice(0, -1),
    ],
    { expectedText: 'That’s below your lowest price' }
  ),
  buildCallState(
    'long-values',
    [
      buildSnapshot(CONVERSATION, {
        negotiation: buildNegotiation({
          mood: 'annoyed',
          sellerOffer: 121_950_000,
          buyerOffer: 108_000_000,
        }),
      }),
    ],
    { routes: { 'POST /calls': respondWith(ESTATE_CALL, 201) }, expectedText: '$1,219,500' }
  ),
  buildCallState('facts', [MID_CALL], {
    interact: (page) => pressButton(page, 'Facts'),
    expectedText: 'Your facts',
  }),
  buildCallState('end-confirmation', [MID_CALL], {
    interact: (page) => pressButton(page, 'End'),
    expectedText: 'End this call?',
  }),
  buildCallState('ending', [MID_CALL], {
    async interact(page) {
      await pressButton(page, 'End')
      await pressButton(page, 'End call')
    },
    expectedText: 'Wrapping up…',
  }),
  buildCallState('paused', [MID_CALL], { interact: leaveApp, expectedText: 'Call paused' }),
  buildCallState('reconnecting', [], {
    async prepare(page) {
      await grantMicrophone(page)
      await answerSocket(page, [MID_CALL, buildSocketError('unavailable', 'Try again.', true)], [])
    },
    expectedText: 'Reconnecting…',
  }),
  buildCallState(
    'busy',
    [
      buildSocketError(
        'serverBusy',
        'All our buyers are on other calls. Try again in a moment.',
        true
      ),
    ],
    { expectedText: 'The lines are busy.' }
  ),
  buildCallState('error', [], {
    routes: { 'POST /calls': 'networkError' },
    expectedText: 'The call didn’t go through.',
  }),
  buildCallState('retry-refused', [], {
    url: `/call?retryOf=${LIVE_CALL.id}`,
    routes: {
      'POST /calls/*/retry': respondWithError(
        403,
        'You get one retry a day, from that day’s call.',
        'retry_limit_reached'
      ),
    },
    expectedText: 'This call isn’t open.',
  }),
  buildCallState('microphone-denied', [], {
    prepare: denyMicrophone,
    expectedText: 'Calls need the microphone',
  }),
]
