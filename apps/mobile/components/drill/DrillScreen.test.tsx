import { fireEvent, screen } from '@testing-library/react-native'

import { respondWith } from '@/test/fakeServer'
import { buildDailyPath } from '@/test/fixtures/dailyPath'
import { buildSocketError, DRILL_ATTEMPT } from '@/test/fixtures/liveCall'
import { advanceTime } from '@/test/renderApp'
import {
  changeAppState,
  performAndSettle,
  pressAndSettle,
  renderVoiceScreen,
} from '@/test/renderVoiceScreen'

const DENIED = { permission: 'denied' }

function renderDrill({ url = '/drill', drillsDone = 2, routes, ...options } = {}) {
  return renderVoiceScreen(url, {
    ...options,
    routes: {
      'GET /daily-path': respondWith(buildDailyPath(drillsDone)),
      'GET /drills/*/speech': ({ query }) => respondWith({ url: `/speech/${query.line}.wav` }),
      'POST /daily-path/attempts': respondWith(DRILL_ATTEMPT),
      ...routes,
    },
  })
}

async function renderListening(options) {
  const drill = await renderDrill(options)
  await pressAndSettle('Answer aloud')
  await drill.emitEvents({ type: 'ready' })
  return drill
}

async function renderFeedback(drillsDone = 2) {
  const drill = await renderListening({ drillsDone })
  drill.server.setRoutes({ 'GET /daily-path': respondWith(buildDailyPath(drillsDone + 1)) })
  await drill.emitEvents({ type: 'feedback', ...DRILL_ATTEMPT, drillsDone: drillsDone + 1 })
  return drill
}

const getAnswerInput = () => screen.getByPlaceholderText('What would you say?')

describe('the prompt', () => {
  it('is the first drill not yet done, with its facts', async () => {
    await renderDrill()

    expect(screen.getByText('The buyer says the price is too high.')).toBeOnTheScreen()
    expect(screen.getByText('List price $38,500')).toBeOnTheScreen()
  })

  it('is spoken by the buyer', async () => {
    const { phone } = await renderDrill()
    await advanceTime(1_200)

    expect(phone.playedUrls).toEqual(['https://api.test/speech/buyer.wav'])
  })

  it('says so when the line cannot be played', async () => {
    await renderDrill({ routes: { 'GET /drills/*/speech': 'networkError' } })

    expect(await screen.findByText(/We couldn’t play the buyer’s line/)).toBeOnTheScreen()
  })

  it('needs a connection while offline', async () => {
    const { setIsOnline } = await renderDrill()
    await setIsOnline(false)

    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Answer aloud' })).toBeDisabled()
  })

  it('gives way to a message when all drills are done', async () => {
    await renderDrill({ drillsDone: 3 })

    expect(screen.getByText('Today’s drills are done.')).toBeOnTheScreen()
  })

  it('is a skeleton while loading', async () => {
    await renderDrill({ routes: { 'GET /daily-path': 'pending' } })

    expect(screen.getByLabelText('Loading today’s drills')).toBeOnTheScreen()
  })
})

describe('a spoken answer', () => {
  it('silences the buyer and streams the microphone', async () => {
    const { phone, socketServer } = await renderListening()
    await advanceTime(100)

    expect(phone.audibleUrls).toEqual([])
    expect(socketServer.latestSocket.audioFrames).toHaveLength(1)
  })

  it('shows the transcript as it grows', async () => {
    const { emitEvents } = await renderListening()
    await emitEvents({ type: 'partialTranscript', text: 'I hear you' })

    expect(screen.getByLabelText('You: I hear you')).toBeOnTheScreen()
  })

  it('ends at once on Done', async () => {
    const { phone, socketServer } = await renderListening()
    await pressAndSettle('Done')

    expect(socketServer.latestSocket.events.at(-1)).toEqual({ type: 'finishAnswer' })
    expect(phone.isMicrophoneOpen).toBe(false)
  })

  it('asks for another try after silence', async () => {
    const { emitEvents } = await renderListening()
    await emitEvents(buildSocketError('noSpeech', 'We didn’t hear anything.'))

    expect(screen.getByText('We didn’t hear anything.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Answer aloud' })).toBeEnabled()
  })

  it('asks for another try when the connection drops', async () => {
    const { socketServer } = await renderListening()
    await performAndSettle(() => socketServer.latestSocket.disconnect())

    expect(screen.getByText('The connection dropped. Give it another try.')).toBeOnTheScreen()
  })

  it.each([
    ['in the background', () => changeAppState('background')],
    ['on Cancel', () => pressAndSettle('Cancel answer')],
    ['on leaving the screen', () => pressAndSettle('Close')],
  ])('closes the microphone %s', async (_name, stopAnswer) => {
    const { phone } = await renderListening()
    await stopAnswer()

    expect(phone.isMicrophoneOpen).toBe(false)
  })
})

describe('feedback', () => {
  it('has the transcript, one strength, one change and the model line', async () => {
    await renderFeedback()

    const { transcript, strength, improvement, modelLine } = DRILL_ATTEMPT
    for (const text of [transcript, strength, improvement, `“${modelLine}”`]) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
  })

  it('plays the model line', async () => {
    const { phone } = await renderFeedback()
    await pressAndSettle('Play the model line')

    expect(phone.audibleUrls).toEqual(['https://api.test/speech/model.wav'])
  })

  it('listens to the same drill again on Try again', async () => {
    const { socketServer } = await renderFeedback(0)
    await pressAndSettle('Try again')

    expect(socketServer.sockets.map(({ url }) => url)).toEqual([
      'wss://api.test/ws/drills/real-worry',
      'wss://api.test/ws/drills/real-worry',
    ])
  })

  it('leads to the next drill', async () => {
    await renderFeedback(0)
    await pressAndSettle('Next')

    expect(screen.getByText('The buyer tells you about a bad experience.')).toBeOnTheScreen()
  })

  it('leads to Home after the third drill', async () => {
    const { getPathname } = await renderFeedback()
    await pressAndSettle('Next')

    expect(getPathname()).toBe('/')
  })
})

describe('a typed answer', () => {
  it('is sent in place of speech when the microphone is denied', async () => {
    const { server } = await renderDrill({ phoneState: DENIED })
    fireEvent.changeText(getAnswerInput(), 'What does it include?')
    await pressAndSettle('Send answer')

    expect(server.getRequests('POST /daily-path/attempts')[0].body).toEqual({
      drillId: 'price-too-high',
      text: 'What does it include?',
    })
    expect(screen.getByText('Almost')).toBeOnTheScreen()
  })

  it('cannot be blank', async () => {
    await renderDrill({ phoneState: DENIED })
    fireEvent.changeText(getAnswerInput(), '  ')

    expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled()
  })

  it('survives a failed request', async () => {
    await renderDrill({
      phoneState: DENIED,
      routes: { 'POST /daily-path/attempts': 'networkError' },
    })
    fireEvent.changeText(getAnswerInput(), 'My answer')
    await pressAndSettle('Send answer')

    expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t reach Full Ask/)
    expect(getAnswerInput()).toHaveDisplayValue('My answer')
  })

  it('survives a switch to speech and back', async () => {
    await renderDrill()
    await pressAndSettle('Type instead')
    fireEvent.changeText(getAnswerInput(), 'My answer')
    await pressAndSettle('Speak instead')
    await pressAndSettle('Type instead')

    expect(getAnswerInput()).toHaveDisplayValue('My answer')
  })

  it('is discarded only after a confirmation', async () => {
    const { getPathname } = await renderDrill({ url: '/', phoneState: DENIED })
    await pressAndSettle('Continue path')
    fireEvent.changeText(getAnswerInput(), 'My answer')
    await pressAndSettle('Close')
    expect(getPathname()).toBe('/drill')

    await pressAndSettle('Discard and leave')
    expect(getPathname()).toBe('/')
  })
})
