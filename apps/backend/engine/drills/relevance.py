"""Whether an answer belongs to the sales conversation at all."""

from engine.drills import cues
from engine.drills.answer import Answer
from engine.drills.vocabulary import load_sales_stems, select_content_stems
from engine.labels import DialogueAct as Act
from engine.nlu.tokens import stem_phrase

_OFF_TOPIC_ACTS = (Act.OTHER, Act.SMALL_TALK, Act.ROLE_BREAK)
_QUESTION_ACTS = (Act.OPEN_QUESTION, Act.CLOSED_QUESTION, Act.PRICE_REQUEST)
_SALES_CUES = (
    cues.ACKNOWLEDGMENT,
    cues.CLOSE,
    cues.CONCESSION,
    cues.DISMISSAL,
    cues.DISPARAGEMENT,
    cues.PRESSURE,
    cues.RELEASE,
)
# Weights of the evidence. An answer is relevant when their sum is positive.
_SALES_ACT_WEIGHT = 2.0
_QUESTION_WEIGHT = 0.7
_OFF_TOPIC_ACT_WEIGHT = -2.0
_CUE_WEIGHT = 1.5
_TOPIC_WEIGHT = 0.5
_SHARED_WORD_WEIGHT = 0.8
_SALES_WORD_SHARE_WEIGHT = 1.0
_FOREIGN_WORD_WEIGHT = -0.7
_BIAS = -1.0


def is_relevant(answer: Answer) -> bool:
    return bool(answer.whole.words) and compute_relevance(answer) > 0


def compute_relevance(answer: Answer) -> float:
    whole, drill, rubric = answer.whole, answer.drill, answer.drill.rubric
    drill_texts = (drill.buyer_line, drill.model_line, *drill.facts, *rubric.keywords)
    drill_stems = set(stem_phrase(" ".join((*drill_texts, *rubric.fact_keywords))))
    content_stems = set(select_content_stems(whole.stems))
    foreign_stems = content_stems - drill_stems - load_sales_stems()
    sales_acts = [act for act in Act if act not in (*_OFF_TOPIC_ACTS, *_QUESTION_ACTS)]
    analysis = whole.analysis
    return (
        _BIAS
        + _SALES_ACT_WEIGHT * max(map(whole.get_probability, sales_acts))
        + _QUESTION_WEIGHT * max(map(whole.get_probability, _QUESTION_ACTS))
        + _OFF_TOPIC_ACT_WEIGHT * max(map(whole.get_probability, _OFF_TOPIC_ACTS))
        + _CUE_WEIGHT * any(map(whole.has_cue, _SALES_CUES))
        + _TOPIC_WEIGHT * bool(analysis.question_topics or analysis.statement_topics)
        + _SHARED_WORD_WEIGHT * len(content_stems & drill_stems)
        + _SALES_WORD_SHARE_WEIGHT * (1 - len(foreign_stems) / max(len(content_stems), 1))
        + _FOREIGN_WORD_WEIGHT * len(foreign_stems)
    )
