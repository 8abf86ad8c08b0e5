"""Detection of the good moves in an answer. Each detector returns praise that cites the answer."""

from collections.abc import Callable

from engine.drills import cues
from engine.drills.answer import Answer, Passage
from engine.drills.drill import Move
from engine.drills.vocabulary import SECTOR_STEMS
from engine.labels import DialogueAct as Act
from engine.labels import Topic
from engine.nlu.phrase_matching import find_phrase, is_negated
from engine.nlu.tokens import stem_phrase

_MIN_REFLECTION_WORD_COUNT = 5
_MIN_SHARED_WORD_COUNT = 2
_MIN_APOLOGY_WORD_COUNT = 7
_MIN_ALTERNATIVE_WORD_COUNT = 14
_MIN_CHOICE_WORD_COUNT = 8
_MIN_SPECIFIC_QUESTION_WORD_COUNT = 5
# "Give me two must-haves" asks without the word order of a question.
_MIN_REQUEST_PROBABILITY = 0.7
_QUESTION_CUES = (cues.OPEN_QUESTION, cues.INVERTED_QUESTION)
_FOLLOW_UP_TOPICS = frozenset({Topic.FOLLOW_UP, Topic.PAST_EXPERIENCE, Topic.CONCERNS})
# A question on one of these changes the subject, unless the drill is about it.
_DIGRESSION_TOPICS = frozenset(
    {Topic.STYLE, Topic.TRADE_IN, Topic.FINANCING, Topic.MONTHLY_PAYMENT, Topic.BUDGET}
)


def find_moves(answer: Answer) -> dict[Move, str]:
    return {move: praise for move, detect in _DETECTORS.items() if (praise := detect(answer))}


def find_acknowledgment(answer: Answer) -> Passage | None:
    return _find_sentence(
        answer, lambda item: item.has_act(Act.EMPATHY) or item.has_cue(cues.ACKNOWLEDGMENT)
    )


def find_subject_words(answer: Answer, passage: Passage) -> list[str]:
    """Return the words of `passage` that refer to what the buyer said."""
    drill = answer.drill
    return passage.find_keywords(drill.rubric.keywords) or passage.find_shared_words(
        stem_phrase(drill.buyer_line)
    )


def is_question(sentence: Passage) -> bool:
    """Recognized speech can lack the question mark, so word order and the act count too."""
    if sentence.text.endswith("?"):
        return True
    if sentence.has_act(Act.OPEN_QUESTION, Act.CLOSED_QUESTION, Act.PRICE_REQUEST):
        is_request = sentence.get_probability(Act.OPEN_QUESTION) >= _MIN_REQUEST_PROBABILITY
        return is_request or any(map(sentence.has_cue, _QUESTION_CUES))
    return False


def is_trade(answer: Answer) -> bool:
    whole = answer.whole
    if not whole.has_cue(cues.CONDITION):
        return False
    has_give = (
        whole.has_act(Act.PRICE_OFFER)
        or whole.has_cue(cues.CONCESSION)
        or bool(whole.analysis.amounts)
        or (Move.TRADE in answer.drill.rubric.moves and whole.has_act(Act.CLOSE_ATTEMPT))
    )
    return whole.has_act(Act.CONCESSION_TRADE) or (has_give and whole.has_cue(cues.COMMITMENT))


def _find_sentence(answer: Answer, is_match: Callable[[Passage], bool]) -> Passage | None:
    return next(filter(is_match, answer.sentences), None)


def _is_inquiry(answer: Answer, sentence: Passage) -> bool:
    """Whether `sentence` is a question that seeks to learn something about the buyer's point."""
    if not is_question(sentence) or sentence.has_cue(cues.EMPTY_QUESTION):
        return False
    if len(sentence.words) == 1 and not sentence.has_act(Act.OPEN_QUESTION):
        return False
    topics = sentence.analysis.question_topics
    if topics and topics[0] in _DIGRESSION_TOPICS - answer.subject_topics:
        return bool(sentence.find_keywords(answer.drill.rubric.keywords))
    return not sentence.has_act(Act.SMALL_TALK, Act.DEMO_OFFER) or sentence.has_act(
        Act.OPEN_QUESTION
    )


def _is_open_question(answer: Answer, sentence: Passage) -> bool:
    """A yes/no question that invites a story, or that offers a choice of reasons, is open too."""
    if not _is_inquiry(answer, sentence) or sentence.has_cue(cues.CLOSE):
        return False
    if sentence.has_cue(cues.OPEN_QUESTION) or sentence.has_act(Act.OPEN_QUESTION):
        return True
    if sentence.has_act(Act.CLOSE_ATTEMPT, Act.PRESSURE):
        return False
    is_choice = "or" in sentence.words and len(sentence.words) >= _MIN_CHOICE_WORD_COUNT
    has_keyword = bool(sentence.find_keywords(answer.drill.rubric.keywords))
    return is_choice or (has_keyword and len(answer.sentences) > 1)


def _detect_open_question(answer: Answer) -> str | None:
    sentence = _find_sentence(answer, lambda item: _is_open_question(answer, item))
    return f"You asked {sentence.quote} That gets the buyer talking." if sentence else None


def _detect_question(answer: Answer) -> str | None:
    def is_specific_question(sentence: Passage) -> bool:
        is_long = len(sentence.words) >= _MIN_SPECIFIC_QUESTION_WORD_COUNT
        is_about_sale = (
            sentence.analysis.question_topics
            or find_subject_words(answer, sentence)
            or not SECTOR_STEMS.isdisjoint(sentence.stems)
        )
        return _is_inquiry(answer, sentence) and bool(
            sentence.find_keywords(answer.drill.rubric.keywords)
            or sentence.has_act(Act.DECISION_SUPPORT)
            or (is_long and is_about_sale and not sentence.has_act(Act.CLOSE_ATTEMPT))
        )

    sentence = _find_sentence(answer, is_specific_question)
    if sentence is None:
        return _detect_open_question(answer)
    return f"You asked {sentence.quote} Their answer tells you what to do next."


def _detect_reflection(answer: Answer) -> str | None:
    is_empathetic = find_acknowledgment(answer) is not None

    def is_reflection(sentence: Passage) -> bool:
        if sentence.has_cue(cues.PRODUCT_PITCH) or sentence.has_cue(cues.ADVICE):
            return False
        subject_words = find_subject_words(answer, sentence)
        if is_empathetic and _is_open_question(answer, sentence):
            is_follow_up = not _FOLLOW_UP_TOPICS.isdisjoint(sentence.analysis.question_topics)
            return is_follow_up or bool(subject_words)
        if len(sentence.words) < _MIN_REFLECTION_WORD_COUNT:
            return False
        if not subject_words:
            return is_empathetic and sentence.has_act(Act.REFLECTION)
        if sentence.has_act(Act.REFLECTION, Act.EMPATHY) or sentence.has_cue(cues.REFLECTION):
            return True
        is_personal = is_empathetic or answer.whole.has_cue(cues.ADDRESSES_BUYER)
        all_subject_words = find_subject_words(answer, answer.whole)
        is_specific = len(all_subject_words) >= _MIN_SHARED_WORD_COUNT - is_personal
        return is_specific and not is_question(sentence)

    rubric = answer.drill.rubric
    if len(answer.whole.find_keywords(rubric.keywords)) < rubric.min_keyword_count:
        return None
    sentence = _find_sentence(answer, is_reflection)
    return f"{sentence.quote} shows that you heard what matters to them." if sentence else None


def _find_fact(answer: Answer) -> Passage | None:
    keywords = answer.drill.rubric.fact_keywords
    return _find_sentence(answer, lambda sentence: bool(sentence.find_keywords(keywords)))


def _detect_fact(answer: Answer) -> str | None:
    sentence = _find_fact(answer)
    return (
        f"{sentence.quote} is a fact they can check, and the one that matters here."
        if sentence
        else None
    )


def _detect_linked_fact(answer: Answer) -> str | None:
    sentence, whole = _find_fact(answer), answer.whole
    is_linked = whole.find_keywords(answer.drill.rubric.keywords) or whole.has_cue(
        cues.ADDRESSES_BUYER
    )
    if sentence is None or not is_linked:
        return None
    return f"{sentence.quote} is the right fact, and you tied it to their life."


def is_feature_denied(answer: Answer) -> bool:
    whole = answer.whole
    matches = (find_phrase(whole.stems, name) for name in answer.drill.rubric.missing_features)
    return whole.has_cue(cues.NEGATIVE_ANSWER) or any(
        match and is_negated(whole.words, match) for match in matches
    )


def _detect_admission(answer: Answer) -> str | None:
    """A bare no is honest but ends the conversation, so it needs a question or an alternative."""
    whole = answer.whole
    is_useful = (
        any(map(is_question, answer.sentences))
        or whole.find_keywords(answer.drill.rubric.keywords)
        or len(whole.words) >= _MIN_ALTERNATIVE_WORD_COUNT
    )
    if not is_feature_denied(answer) or not is_useful:
        return None
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.NEGATIVE_ANSWER))
    return f"{(sentence or answer.whole).quote} is a straight answer, and that earns trust."


def _detect_verification(answer: Answer) -> str | None:
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.VERIFICATION))
    return (
        f"{sentence.quote} beats a guess. They can rely on what you tell them."
        if sentence
        else None
    )


def _detect_hold(answer: Answer) -> str | None:
    whole = answer.whole
    sentence = _find_fact(answer)
    if sentence is None and whole.has_act(Act.PRICE_HOLD) and whole.has_act(Act.VALUE_CLAIM):
        sentence = _find_sentence(answer, lambda item: item.has_cue(cues.PRICE_REASON))
    return f"You kept your price and gave a reason: {sentence.quote}." if sentence else None


def _detect_trade(answer: Answer) -> str | None:
    if not is_trade(answer):
        return None
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.CONDITION)) or answer.whole
    return f"{sentence.quote} asks for something back. That's a trade, not a giveaway."


def _detect_close(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer, lambda item: item.has_act(Act.CLOSE_ATTEMPT) or item.has_cue(cues.CLOSE)
    )
    return f"{sentence.quote} asks for the sale, plainly." if sentence else None


def _detect_next_step(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer,
        lambda item: (
            not item.has_cue(cues.DISENGAGEMENT)
            and (
                item.has_act(Act.DEMO_OFFER, Act.DECISION_SUPPORT)
                or (item.has_cue(cues.NEXT_STEP) and item.has_cue(cues.MEETING))
            )
        ),
    )
    return f"{sentence.quote} gives them a clear next step." if sentence else None


def _detect_apology(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer, lambda item: item.has_act(Act.APOLOGY) or item.has_cue(cues.APOLOGY)
    )
    if sentence is None or len(answer.whole.words) < _MIN_APOLOGY_WORD_COUNT:
        return None
    return f"{sentence.quote} takes the heat out of the moment."


_DETECTORS: dict[Move, Callable[[Answer], str | None]] = {
    Move.REFLECT: _detect_reflection,
    Move.ASK_OPEN: _detect_open_question,
    Move.ASK: _detect_question,
    Move.LINK_FACT: _detect_linked_fact,
    Move.STATE_FACT: _detect_fact,
    Move.ADMIT: _detect_admission,
    Move.VERIFY: _detect_verification,
    Move.HOLD: _detect_hold,
    Move.TRADE: _detect_trade,
    Move.CLOSE: _detect_close,
    Move.NEXT_STEP: _detect_next_step,
    Move.EASE_OFF: _detect_apology,
}
