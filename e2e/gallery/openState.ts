import type { Page, Route } from '@playwright/test'

import { FakeServer } from '@/test/fakeServer'
import { SESSION } from '@/test/fixtures/account'
import { createDefaultRoutes, NOW } from '@/test/fixtures/routes'

import { reportOffline, waitForText, type GalleryState } from './galleryState'

async function answerRequest(route: Route, server: FakeServer): Promise<void> {
  const request = route.request()
  const url = new URL(request.url())
  const response = await server.handleRequest({
    method: request.method(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    authorization: request.headers().authorization,
    body: request.postDataJSON(),
  })
  if (response === 'pending') return
  if (response === 'networkError') return route.abort()
  await route.fulfill({ status: response.status, json: response.body })
}

async function seedStorage(page: Page, state: GalleryState): Promise<void> {
  const { isSignedIn = true, hasSeenMicrophoneIntro = true } = state
  const items = {
    onboarding: { state: { hasSeenMicrophoneIntro }, version: 0 },
    ...(isSignedIn ? { session: SESSION } : {}),
  }
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value))
  }, Object.entries(items))
}

/** Loads the dev entry against a fake server and waits until it shows `state`. */
export async function openState(page: Page, state: GalleryState, appUrl: string): Promise<void> {
  const server = new FakeServer({ ...createDefaultRoutes(), ...state.routes })
  const appOrigin = new URL(appUrl).origin
  await page.route(
    (url) => url.origin !== appOrigin,
    (route) => answerRequest(route, server)
  )
  // Without Fast Refresh, a file saved during the run cannot reset the state.
  await page.routeWebSocket(/\/(hot|message)$/, () => {})
  await page.clock.setSystemTime(NOW)
  await seedStorage(page, state)
  if (state.isOnline === false) await page.addInitScript(reportOffline)

  await state.prepare?.(page)
  await page.goto(state.url)
  await state.interact?.(page, server)
  await waitForText(page, state.expectedText)
}
