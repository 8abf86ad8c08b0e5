import { fireEvent, screen } from '@testing-library/react-native'

import { buildRatedCalls } from '@/test/fixtures/calls'
import { advanceTime, renderApp } from '@/test/renderApp'
import { renderOfflineApp } from '@/test/renderOfflineApp'

const CALLS = buildRatedCalls([
  { discovery: 3, negotiation: 3 },
  { discovery: 5, negotiation: 2, pitching: 3 },
])

it('shows each average with its call count and trend, offline', async () => {
  await renderOfflineApp('/skills', CALLS)

  expect(
    await screen.findByLabelText('Discovery, 4.0 out of 5, 2 rated calls, Up 1.0')
  ).toBeOnTheScreen()
  expect(
    screen.getByLabelText('Negotiation, 2.5 out of 5, 2 rated calls, Down 0.5')
  ).toBeOnTheScreen()
})

it('shows no trend after a single rating', async () => {
  await renderOfflineApp('/skills', CALLS)

  expect(await screen.findByLabelText('Pitching, 3.0 out of 5, 1 rated call')).toBeOnTheScreen()
})

it('shows a skill without a rating as unrated', async () => {
  await renderOfflineApp('/skills', CALLS)

  expect(await screen.findByTestId('skill-trend-closing')).toHaveTextContent(
    'ClosingNo rated calls yetUnrated'
  )
})

it('gives the radar chart a text equivalent', async () => {
  await renderOfflineApp('/skills', CALLS)

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Averages out of 5: Discovery 4.0, Listening Unrated, Pitching 3.0, Negotiation 2.5, Closing Unrated'
  )
})

it('names the weakest rated skill', async () => {
  await renderOfflineApp('/skills', CALLS)

  expect(await screen.findByText('Work on negotiation next')).toBeOnTheScreen()
})

it('names no weakest skill when all averages are equal', async () => {
  await renderOfflineApp('/skills', buildRatedCalls([{ discovery: 5, closing: 5 }]))
  await screen.findByRole('img')

  expect(screen.queryByText(/^Work on/)).toBeNull()
})

it('recomputes the averages when a call is deleted', async () => {
  await renderOfflineApp('/skills', CALLS)
  await screen.findByRole('img')

  fireEvent.press(screen.getByRole('tab', { name: 'History' }))
  fireEvent((await screen.findAllByTestId('history-row'))[0], 'longPress')
  fireEvent.press(screen.getByRole('button', { name: 'Delete call' }))
  await advanceTime(100)
  fireEvent.press(screen.getByRole('tab', { name: 'Skills' }))

  expect(await screen.findByLabelText('Discovery, 3.0 out of 5, 1 rated call')).toBeOnTheScreen()
})

it('shows an empty state before the first rating', async () => {
  await renderApp('/skills')

  expect(await screen.findByText('Nothing rated yet.')).toBeOnTheScreen()
})

it('shows a skeleton during the first sync', async () => {
  await renderApp('/skills', { routes: { 'GET /calls/changes': 'pending' } })
  await advanceTime(1_000)

  expect(screen.getByLabelText('Loading your skills')).toBeOnTheScreen()
})
