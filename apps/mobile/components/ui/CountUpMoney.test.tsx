import { act, render, screen } from '@testing-library/react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { CountUpMoney } from './CountUpMoney'

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }))
jest.useFakeTimers()

it('counts from the initial amount to the exact amount', () => {
  useReducedMotion.mockReturnValue(false)
  render(<CountUpMoney cents={71_850} initialCents={10_000} />)
  expect(screen.getByText('$100')).toBeOnTheScreen()

  act(() => jest.advanceTimersByTime(700))

  expect(screen.getByText('$718.50')).toBeOnTheScreen()
})

it('shows the amount at once with reduced motion', () => {
  useReducedMotion.mockReturnValue(true)

  render(<CountUpMoney cents={72_000} isSigned />)

  expect(screen.getByText('+$720')).toBeOnTheScreen()
})
