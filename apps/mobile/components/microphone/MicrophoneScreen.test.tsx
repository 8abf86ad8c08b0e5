import { screen } from '@testing-library/react-native'

import { changeAppState, pressAndSettle, renderVoiceScreen } from '@/test/renderVoiceScreen'

function renderMicrophone(promptAnswer) {
  const phoneState = { permission: 'undetermined', promptAnswer }
  return renderVoiceScreen('/microphone', { hasSeenMicrophoneIntro: false, phoneState })
}

it('explains that audio is never stored before it prompts', async () => {
  const { phone } = await renderMicrophone('granted')

  expect(await screen.findByText('Never stored')).toBeOnTheScreen()
  expect(phone.permission).toBe('undetermined')
})

it('continues to Home once the microphone is granted', async () => {
  const { getPathname } = await renderMicrophone('granted')
  await pressAndSettle('Continue')

  expect(getPathname()).toBe('/')
})

it('offers Settings after a denial', async () => {
  const { phone } = await renderMicrophone('denied')
  await pressAndSettle('Continue')
  await pressAndSettle('Open Settings')

  expect(screen.getByText('Calls need the microphone')).toBeOnTheScreen()
  expect(phone.settingsOpenCount).toBe(1)
})

it('continues to Home without the microphone', async () => {
  const { getPathname } = await renderMicrophone('denied')
  await pressAndSettle('Continue')
  await pressAndSettle('Continue without it')

  expect(getPathname()).toBe('/')
})

it('continues to Home after the microphone is granted in Settings', async () => {
  const { phone, getPathname } = await renderMicrophone('denied')
  await pressAndSettle('Continue')
  await changeAppState('background')
  phone.permission = 'granted'
  await changeAppState('active')

  expect(getPathname()).toBe('/')
})
