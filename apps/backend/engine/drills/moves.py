"""Detection of the good moves in an answer. Each detector returns praise that cites the answer."""

from collections.abc import Callable

from engine.drills import cues
from engine.drills.answer import Answer, Passage
from engine.drills.drill import Move
from engine.labels import DialogueAct as Act
from engine.nlu.phrase_matching import find_phrase, is_negated
from engine.nlu.tokens import stem_phrase

_MIN_REFLECTION_WORD_COUNT = 5
_MIN_SHARED_WORD_COUNT = 2
_MIN_ADMISSION_WORD_COUNT = 7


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
    has_act = sentence.has_act(Act.OPEN_QUESTION, Act.CLOSED_QUESTION, Act.PRICE_REQUEST)
    return has_act or sentence.text.endswith("?") or sentence.has_cue(cues.OPEN_QUESTION)


def is_trade(answer: Answer) -> bool:
    whole = answer.whole
    has_give = whole.has_act(Act.PRICE_OFFER, Act.CONCESSION_TRADE) or whole.has_cue(
        cues.CONCESSION
    )
    return has_give and whole.has_cue(cues.CONDITION) and whole.has_cue(cues.COMMITMENT)


def _find_sentence(answer: Answer, is_match: Callable[[Passage], bool]) -> Passage | None:
    return next(filter(is_match, answer.sentences), None)


def _is_sales_proposal(sentence: Passage) -> bool:
    return sentence.has_act(Act.CLOSE_ATTEMPT, Act.DEMO_OFFER, Act.SMALL_TALK, Act.PRESSURE)


def _is_open_question(sentence: Passage) -> bool:
    if sentence.has_cue(cues.WHY_NOT_QUESTION) or not is_question(sentence):
        return False
    if sentence.has_cue(cues.OPEN_QUESTION) and sentence.text.endswith("?"):
        return not sentence.has_act(Act.SMALL_TALK, Act.DEMO_OFFER)
    is_either_or = "or" in sentence.words and "not" not in sentence.words[-1:]
    is_open = sentence.has_act(Act.OPEN_QUESTION, Act.PRICE_REQUEST) or (
        is_either_or and sentence.has_act(Act.CLOSED_QUESTION)
    )
    return is_open and not _is_sales_proposal(sentence)


def _is_on_subject(answer: Answer, sentence: Passage) -> bool:
    """False for a question that changes the subject, such as one about color after a worry."""
    drill = answer.drill
    topics = set(sentence.analysis.question_topics)
    if not topics or not topics.isdisjoint(answer.subject_topics):
        return True
    return bool(
        find_subject_words(answer, sentence)
        or sentence.find_shared_words(stem_phrase(f"{drill.model_line} {drill.rubric.tip}"))
    )


def _detect_open_question(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer, lambda item: _is_open_question(item) and _is_on_subject(answer, item)
    )
    return sentence and f"You asked {sentence.quote} That gets the buyer talking."


def _detect_question(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer,
        lambda item: (
            is_question(item)
            and not _is_sales_proposal(item)
            and bool(item.find_keywords(answer.drill.rubric.keywords))
        ),
    )
    if sentence is None:
        return _detect_open_question(answer)
    return f"You asked {sentence.quote} That gets you the facts before you respond."


def _detect_reflection(answer: Answer) -> str | None:
    def is_reflection(sentence: Passage) -> bool:
        subject_words = find_subject_words(answer, sentence)
        if not subject_words or len(sentence.words) < _MIN_REFLECTION_WORD_COUNT:
            return False
        if sentence.has_act(Act.REFLECTION, Act.EMPATHY) or sentence.has_cue(cues.REFLECTION):
            return not sentence.has_act(Act.VALUE_CLAIM) or sentence.has_act(Act.REFLECTION)
        is_statement = not sentence.has_act(Act.VALUE_CLAIM) and not is_question(sentence)
        return is_statement and len(subject_words) >= _MIN_SHARED_WORD_COUNT

    sentence = _find_sentence(answer, is_reflection)
    return sentence and f"{sentence.quote} shows that you heard what matters to them."


def _find_fact(answer: Answer) -> Passage | None:
    keywords = answer.drill.rubric.fact_keywords
    return _find_sentence(answer, lambda sentence: bool(sentence.find_keywords(keywords)))


def _detect_fact(answer: Answer) -> str | None:
    sentence = _find_fact(answer)
    return sentence and f"{sentence.quote} is a fact they can check, and the one that matters here."


def _detect_linked_fact(answer: Answer) -> str | None:
    sentence = _find_fact(answer)
    whole, rubric = answer.whole, answer.drill.rubric
    fact_stems = set(stem_phrase(" ".join(whole.find_keywords(rubric.fact_keywords))))
    needs = [
        word
        for word in find_subject_words(answer, whole)
        if not fact_stems.issuperset(stem_phrase(word))
    ]
    is_linked = whole.has_cue(cues.ADDRESSES_BUYER) and whole.has_cue(cues.CONSEQUENCE)
    if sentence is None or not (needs or is_linked):
        return None
    return f"{sentence.quote} is the right fact, and you tied it to their life."


def is_feature_denied(answer: Answer) -> bool:
    whole = answer.whole
    matches = (find_phrase(whole.stems, name) for name in answer.drill.rubric.missing_features)
    return whole.has_cue(cues.NEGATIVE_ANSWER) or any(
        match and is_negated(whole.words, match) for match in matches
    )


def _detect_admission(answer: Answer) -> str | None:
    if not is_feature_denied(answer) or len(answer.whole.words) < _MIN_ADMISSION_WORD_COUNT:
        return None
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.NEGATIVE_ANSWER))
    return f"{(sentence or answer.whole).quote} is a straight answer, and that earns trust."


def _detect_verification(answer: Answer) -> str | None:
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.VERIFICATION))
    return sentence and f"{sentence.quote} beats a guess. They can rely on what you tell them."


def _detect_hold(answer: Answer) -> str | None:
    whole = answer.whole
    sentence = _find_fact(answer)
    if sentence is None and whole.has_act(Act.PRICE_HOLD) and whole.has_act(Act.VALUE_CLAIM):
        sentence = _find_sentence(answer, lambda item: item.has_cue(cues.PRICE_REASON))
    return sentence and f"You kept your price and gave a reason: {sentence.quote}."


def _detect_trade(answer: Answer) -> str | None:
    if not is_trade(answer):
        return None
    sentence = _find_sentence(answer, lambda item: item.has_cue(cues.CONDITION)) or answer.whole
    return f"{sentence.quote} asks for something back. That's a trade, not a giveaway."


def _detect_close(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer, lambda item: item.has_act(Act.CLOSE_ATTEMPT) or item.has_cue(cues.CLOSE)
    )
    return sentence and f"{sentence.quote} asks for the sale, plainly."


def _detect_next_step(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer,
        lambda item: (
            not item.has_cue(cues.RELEASE)
            and (
                item.has_act(Act.DEMO_OFFER, Act.DECISION_SUPPORT)
                or (item.has_cue(cues.NEXT_STEP) and item.has_cue(cues.MEETING))
            )
        ),
    )
    return sentence and f"{sentence.quote} gives them a clear next step."


def _detect_easing(answer: Answer) -> str | None:
    sentence = _find_sentence(
        answer, lambda item: item.has_act(Act.APOLOGY) or item.has_cue(cues.APOLOGY)
    )
    if sentence is None or len(answer.whole.words) < _MIN_ADMISSION_WORD_COUNT:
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
    Move.EASE_OFF: _detect_easing,
}
