import { screen } from '@testing-library/react-native'

import { respondWith, respondWithError } from '@/test/fakeServer'
import { buildCall } from '@/test/fixtures/calls'
import { buildCompletePath, buildDailyPath } from '@/test/fixtures/dailyPath'
import { LIVE_CALL } from '@/test/fixtures/liveCall'
import { respondWithCalls } from '@/test/fixtures/routes'
import { advanceTime } from '@/test/renderApp'
import { changeAppState, pressAndSettle, renderVoiceScreen } from '@/test/renderVoiceScreen'

function renderPreCall({ routes, ...options } = {}) {
  return renderVoiceScreen('/pre-call', {
    ...options,
    routes: {
      'GET /daily-path': respondWith(buildDailyPath(3)),
      'POST /calls': respondWith(LIVE_CALL, 201),
      ...routes,
    },
  })
}

const getStartButton = () => screen.getByRole('button', { name: 'Start' })

it('shows the buyer’s public profile and the sector', async () => {
  await renderPreCall()

  for (const text of ['Dana Okafor', 'Night-shift nurse', /something dependable/, 'Automotive']) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

it('shows the whole fact sheet', async () => {
  await renderPreCall()

  const texts = [
    '$26,000',
    '$22,500',
    '41 mpg',
    'Not rated for towing',
    'Winter tires',
    '5.9%, 60 months',
    '$4,200',
  ]
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen()
})

it('teaches how a call works before the first one', async () => {
  await renderPreCall()

  expect(await screen.findByText('Tap Dana to interrupt.')).toBeOnTheScreen()
})

it('leaves the lesson out after the first call', async () => {
  await renderPreCall({ routes: { 'GET /calls/changes': respondWithCalls([buildCall()]) } })
  await advanceTime(1_000)

  expect(screen.queryByText('How a call works')).toBeNull()
})

it('shows a headset within 1 s of its connection', async () => {
  const { phone } = await renderPreCall()
  phone.changeRoute('wired')
  await advanceTime(1_000)

  expect(screen.getByText('Audio: Headphones')).toBeOnTheScreen()
})

it('starts the call with the next buyer', async () => {
  const { server, getPathname } = await renderPreCall()
  await pressAndSettle('Start')

  expect(getPathname()).toBe('/call')
  expect(server.getRequests('POST /calls')[0].body).toEqual({
    personaId: 'dana-okafor',
    productId: 'corvane-trail-hybrid',
  })
})

it('disables Start when microphone permission is denied', async () => {
  await renderPreCall({ phoneState: { permission: 'denied' } })

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  expect(getStartButton()).toBeDisabled()
})

it('checks the permission again at Start', async () => {
  const { phone, getPathname } = await renderPreCall()
  phone.permission = 'denied'
  await pressAndSettle('Start')

  expect(screen.getByText('Calls need the microphone')).toBeOnTheScreen()
  expect(getPathname()).toBe('/pre-call')
})

it('enables Start on return from Settings', async () => {
  const { phone } = await renderPreCall({ phoneState: { permission: 'denied' } })
  await changeAppState('background')
  phone.permission = 'granted'
  await changeAppState('active')

  expect(getStartButton()).toBeEnabled()
})

it('needs a connection while offline', async () => {
  const { setIsOnline } = await renderPreCall()
  await setIsOnline(false)

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen()
  expect(getStartButton()).toBeDisabled()
})

it.each([
  [buildDailyPath(1), '2 drills to go, then this call opens.'],
  [buildCompletePath(), 'Your next free one opens at midnight.'],
])('explains why the call is closed (%#)', async (path, expectedText) => {
  await renderPreCall({ routes: { 'GET /daily-path': respondWith(path) } })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(getStartButton()).toBeDisabled()
})

it('shows a skeleton while loading', async () => {
  await renderPreCall({ routes: { 'GET /daily-path': 'pending' } })

  expect(screen.getByLabelText('Loading your next call')).toBeOnTheScreen()
})

it('shows an error when the path cannot be loaded', async () => {
  await renderPreCall({ routes: { 'GET /daily-path': respondWithError(500, 'Server error.') } })

  expect(await screen.findByText('Your next call didn’t load.')).toBeOnTheScreen()
})
