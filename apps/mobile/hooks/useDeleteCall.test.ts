import { fireEvent, screen } from '@testing-library/react-native'

import { buildCall, CALL_ID } from '@/test/fixtures/calls'
import { createDatabaseWithCalls } from '@/test/memoryDatabase'
import { advanceTime, renderApp } from '@/test/renderApp'

async function deleteCallDuringFirstSync() {
  const app = await renderApp('/history', {
    routes: { 'GET /calls/changes': 'pending', 'DELETE /calls/*': { status: 204 } },
    services: { database: await createDatabaseWithCalls([buildCall()]) },
  })
  fireEvent(await screen.findByTestId('history-row'), 'longPress')
  fireEvent.press(await screen.findByRole('button', { name: 'Delete call' }))
  await advanceTime(100)
  return app
}

it('sends a deletion made while the first sync of the launch is running', async () => {
  const { server } = await deleteCallDuringFirstSync()

  expect(server.getRequests(`DELETE /calls/${CALL_ID}`)).toHaveLength(1)
})

it('removes the phone’s copy of the share image', async () => {
  const { services } = await deleteCallDuringFirstSync()

  expect(services.sharing.clearSharedImage).toHaveBeenCalledTimes(1)
})
