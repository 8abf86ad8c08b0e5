import { screen } from '@testing-library/react-native'

import { renderApp } from '@/test/renderApp'

it('shows the balance', async () => {
  await renderApp('/')
  expect(await screen.findByText('$11,480')).toBeOnTheScreen()
})
