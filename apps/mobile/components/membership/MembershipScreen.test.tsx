import { fireEvent, screen } from '@testing-library/react-native'

import { createBilling } from '@/lib/billing/billing'
import { UserFacingError } from '@/lib/errors'
import { respondWith, respondWithError } from '@/test/fakeServer'
import { createFakeStore } from '@/test/fakeServices'
import { ENTITLEMENTS } from '@/test/fixtures/account'
import { advanceTime, renderApp } from '@/test/renderApp'

const PURCHASE_ROUTE = 'POST /entitlement/purchases'

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

function renderMembership(store = {}, routes = {}) {
  return renderApp('/membership', {
    routes: { [PURCHASE_ROUTE]: respondWith(ENTITLEMENTS.active), ...routes },
    services: { billing: createBilling(createFakeStore(store)) },
  })
}

it('shows the prices of the store and the yearly saving', async () => {
  await renderMembership()
  expect(await screen.findByRole('radio', { name: /^Yearly, \$79\.99/ })).toBeChecked()
  expect(screen.getByRole('radio', { name: /^Weekly, \$4\.99/ })).not.toBeChecked()
  expect(screen.getByText('Save 69%')).toBeOnTheScreen()
})

it('states the renewal price beside Buy', async () => {
  await renderMembership()
  expect(await screen.findByText('Renews at $79.99 a year until you cancel.')).toBeOnTheScreen()
})

it.each([
  ['active', 'Active', 'Paid through January 11, 2028.'],
  ['grace', 'Payment due', /^Your payment was due on January 10, 2027\./],
  ['expired', 'Expired', 'Ended on January 4, 2027.'],
])('shows the %s status with its date', async (status, label, message) => {
  await renderMembership({}, { 'GET /entitlement': respondWith(ENTITLEMENTS[status]) })
  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(screen.getByText(label)).toBeOnTheScreen()
})

it('sends the proof for the selected plan and shows the new status', async () => {
  const { server } = await renderMembership()
  fireEvent.press(await screen.findByRole('radio', { name: /^Weekly/ }))
  await pressButton('Buy weekly')
  expect(await screen.findByText('Active')).toBeOnTheScreen()
  expect(server.getRequests(PURCHASE_ROUTE)[0].body).toEqual({ proof: 'weekly-proof' })
})

describe('a purchase that changes nothing', () => {
  async function buyAndExpect(message) {
    await pressButton('Buy yearly')
    await advanceTime(61_000)
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByText('Free plan')).toBeOnTheScreen()
  }

  it('says that it was cancelled', async () => {
    await renderMembership({ purchase: async () => null })
    await buyAndExpect('Purchase cancelled. You weren’t charged.')
  })

  it('says that the store refused it', async () => {
    await renderMembership({ purchase: () => Promise.reject(new UserFacingError('Declined.')) })
    await buyAndExpect('Declined.')
  })

  it('says that the store was too slow', async () => {
    await renderMembership({ purchase: () => new Promise(() => {}) })
    await buyAndExpect('The store is taking too long. If you were charged, tap Restore.')
  })

  it('says that the server refused the proof', async () => {
    await renderMembership({}, { [PURCHASE_ROUTE]: respondWithError(409, 'Already used.') })
    await buyAndExpect('Already used.')
  })
})

it('restores an earlier purchase', async () => {
  await renderMembership({ getLatestProof: async () => 'earlier-proof' })
  await pressButton('Restore')
  expect(await screen.findByText('Membership restored.')).toBeOnTheScreen()
})

it('says so when there is nothing to restore', async () => {
  await renderMembership()
  await pressButton('Restore')
  expect(await screen.findByText('We found no purchase to restore.')).toBeOnTheScreen()
})

it('offers nothing to buy without a store', async () => {
  await renderApp('/membership', { services: { billing: createBilling(null) } })
  expect(await screen.findByText('Membership isn’t available right now.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull()
})

it('offers Try again when the store has no prices to give', async () => {
  await renderMembership({ getPlans: () => Promise.reject(new UserFacingError('Store is down.')) })
  await screen.findByText('Store is down.')
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled()
})

it('asks for a connection when offline', async () => {
  await renderApp('/membership', { isOnline: false })
  expect(await screen.findByText('Needs a connection.')).toBeOnTheScreen()
})
