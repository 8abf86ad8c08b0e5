import type { Page } from '@playwright/test'

export function grantMicrophone(page: Page): Promise<void> {
  return page.context().grantPermissions(['microphone'])
}

/** Granting a list of permissions denies every other one. */
export function denyMicrophone(page: Page): Promise<void> {
  return page.context().grantPermissions([])
}

/** Answers `authenticate` with `events` on the first socket, and with `laterEvents` on the others. */
export async function answerSocket(
  page: Page,
  events: unknown[],
  laterEvents = events
): Promise<void> {
  let socketCount = 0
  await page.routeWebSocket(/\/ws\//, (socket) => {
    const greeting = socketCount++ === 0 ? events : laterEvents
    socket.onMessage((frame) => {
      if (typeof frame !== 'string') return
      const { type } = JSON.parse(frame) as { type: string }
      if (type === 'ping') socket.send(JSON.stringify({ type: 'pong' }))
      if (type === 'authenticate') greeting.forEach((event) => socket.send(JSON.stringify(event)))
    })
  })
}
