// What the tests say. Each line is one sentence, because a pause between two can end the turn.
// The recognizer mishears some of flite's words, so check a new line with `--repeat-each`.

/** Lists at $26,000, and worries about breaking down. */
export const DANA_ID = 'dana-okafor'
/** Tolerates three hard pushes. */
export const MARCUS_ID = 'marcus-bell'

/** Relevant to every drill. */
export const DRILL_ANSWER = 'What matters most to you here?'

export const LAST_CAR_QUESTION = 'What happened with your last car?'
export const WINTER_QUESTION = 'What are the roads like in winter?'

/** Uncovers and answers two of Dana's concerns, which takes her well past $24,000. */
export const VALUE_LINES = [
  LAST_CAR_QUESTION,
  'It sounds like you are afraid of getting stranded.',
  'It has a five year warranty.',
  WINTER_QUESTION,
  'It has a top safety rating.',
]
/** An unearned discount, and so the costliest moment of the call. */
export const OFFER_LINE = 'I can do twenty four thousand dollars.'
export const CLOSING_LINE = 'Do we have a deal at twenty four thousand dollars?'
export const CONFIRMATION_LINE = 'Yes, we have a deal at twenty four thousand dollars.'

export const DEAL_LINES = [...VALUE_LINES, OFFER_LINE, CLOSING_LINE, CONFIRMATION_LINE]
export const DISCOVERY_ONLY_LINES = [LAST_CAR_QUESTION, WINTER_QUESTION]

export const LIST_PRICE_LINE = 'The price is thirty eight thousand five hundred dollars.'
export const PUSH_LINES = [
  'You can take it or leave it.',
  'You have to decide right now.',
  'It is now or never.',
  'If you walk away it will be gone.',
]
