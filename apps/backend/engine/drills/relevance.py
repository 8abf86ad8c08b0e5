"""Whether an answer belongs to the sales conversation at all."""

from typing import NamedTuple

from engine.drills import cues
from engine.drills.answer import Answer
from engine.drills.vocabulary import (
    SECTOR_STEMS,
    SMALL_TALK_STEMS,
    load_sales_stems,
    select_content_stems,
)
from engine.labels import DialogueAct as Act
from engine.nlu.tokens import stem_phrase

_OFF_TOPIC_ACTS = (Act.OTHER, Act.SMALL_TALK, Act.ROLE_BREAK, Act.GREETING, Act.REPEAT_REQUEST)
_QUESTION_ACTS = (Act.OPEN_QUESTION, Act.CLOSED_QUESTION, Act.PRICE_REQUEST)
# The classifier reads many unrelated statements as one of these, so they are weak evidence.
_STATEMENT_ACTS = (Act.VALUE_CLAIM, Act.PRESSURE)
_SALES_ACTS = [
    act for act in Act if act not in (*_OFF_TOPIC_ACTS, *_QUESTION_ACTS, *_STATEMENT_ACTS)
]
_SALES_CUES = (
    cues.ACKNOWLEDGMENT,
    cues.CLOSE,
    cues.GUESS,
    cues.CONCESSION,
    cues.DISMISSAL,
    cues.DISPARAGEMENT,
    cues.PRESSURE,
    cues.DISENGAGEMENT,
)
_MAX_SHARED_WORD_COUNT = 3


class _Evidence(NamedTuple):
    sales_act: float
    statement_act: float
    open_question: float
    yes_no_answer: float
    off_topic_act: float
    sales_cue: float
    addresses_buyer: float
    product_reference: float
    anecdote: float
    shared_word_count: float
    sector_word: float
    small_talk_word: float
    unknown_word_count: float
    unknown_word_share: float


# These scores are constants, not the result of a fitting run. A positive score is evidence of a
# sales answer. Its size is relative: one small-talk word outweighs one word shared with the drill,
# but not two. After a change, run this package's tests and the `drills` benchmark.
_WEIGHTS = _Evidence(
    sales_act=3.2,
    statement_act=1.2,
    open_question=2.3,
    yes_no_answer=1.5,
    off_topic_act=-2.1,
    sales_cue=3.5,
    addresses_buyer=1.1,
    product_reference=1.8,
    anecdote=-3.1,
    shared_word_count=2.3,
    sector_word=2.2,
    small_talk_word=-4.1,
    unknown_word_count=-1.3,
    unknown_word_share=-1.3,
)
_BIAS = 0.2


def is_relevant(answer: Answer) -> bool:
    return bool(answer.whole.words) and compute_relevance(answer) > 0


def compute_relevance(answer: Answer) -> float:
    evidence = _collect_evidence(answer)
    return _BIAS + sum(weight * value for weight, value in zip(_WEIGHTS, evidence, strict=True))


def _collect_evidence(answer: Answer) -> _Evidence:
    whole, drill, rubric = answer.whole, answer.drill, answer.drill.rubric
    drill_texts = (drill.buyer_line, drill.model_line, *drill.facts, *rubric.keywords)
    drill_stems = set(stem_phrase(" ".join((*drill_texts, *rubric.fact_keywords))))
    content_stems = set(select_content_stems(whole.stems))
    unknown_stems = content_stems - drill_stems - SECTOR_STEMS - load_sales_stems()
    addresses_buyer = whole.has_cue(cues.ADDRESSES_BUYER)
    return _Evidence(
        sales_act=max(map(whole.get_probability, _SALES_ACTS)),
        statement_act=max(map(whole.get_probability, _STATEMENT_ACTS)),
        open_question=addresses_buyer * whole.get_probability(Act.OPEN_QUESTION),
        yes_no_answer=whole.analysis.yes_no_answer is not None,
        off_topic_act=min(
            max(map(sentence.get_probability, _OFF_TOPIC_ACTS)) for sentence in answer.sentences
        ),
        sales_cue=any(map(whole.has_cue, _SALES_CUES)),
        addresses_buyer=addresses_buyer,
        product_reference=whole.has_cue(cues.PRODUCT_REFERENCE),
        anecdote=whole.has_cue(cues.ANECDOTE) and not addresses_buyer,
        shared_word_count=min(len(content_stems & drill_stems), _MAX_SHARED_WORD_COUNT),
        sector_word=bool(content_stems & SECTOR_STEMS or whole.analysis.offer_price),
        small_talk_word=bool(content_stems & SMALL_TALK_STEMS - drill_stems),
        unknown_word_count=len(unknown_stems),
        unknown_word_share=len(unknown_stems) / max(len(content_stems), 1),
    )
