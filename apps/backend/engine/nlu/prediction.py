"""Acts and topics of a turn, combined from its clauses."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from engine.labels import DialogueAct, Topic
from engine.nlu.clauses import split_clauses
from engine.nlu.features import extract_features, mask_amounts
from engine.nlu.linear_model import FloatArray
from engine.nlu.sector_prior import get_topic_prior
from engine.nlu.tokens import Tokens
from engine.nlu.training import ACTS, TOPICS, Classifier

# Chosen by cross-validation on the corpus.
TOPIC_THRESHOLD = 0.3
# A question is about something, so its best topic needs less support.
BEST_QUESTION_TOPIC_THRESHOLD = 0.1
_QUESTION_THRESHOLD = 0.45
_CLAUSE_WEIGHT = 0.5
# The subject of a question can be in another clause: "Two huskies! Do they come along?"
_TURN_TOPIC_WEIGHT = 0.25
_QUESTION_COLUMNS = [
    ACTS.index(act)
    for act in (DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION, DialogueAct.PRICE_REQUEST)
]


@dataclass(frozen=True)
class Prediction:
    act_probabilities: dict[DialogueAct, float]
    question_topics: tuple[Topic, ...]
    question_topic_probability: float
    statement_topics: tuple[Topic, ...]


def predict_labels(
    classifier: Classifier, tokens: Tokens, sector_id: str | None = None
) -> Prediction:
    masked_tokens = mask_amounts(tokens)
    clause_features = [extract_features(clause) for clause in split_clauses(masked_tokens) or [()]]
    clause_acts = np.array([classifier.act_model.predict_probabilities(f) for f in clause_features])
    turn_features = extract_features(masked_tokens)
    topic_prior = get_topic_prior(sector_id)
    clause_topics = topic_prior * np.array(
        [classifier.topic_model.predict_probabilities(f) for f in clause_features]
    )
    turn_topics = topic_prior * classifier.topic_model.predict_probabilities(turn_features)
    turn_acts = classifier.act_model.predict_probabilities(turn_features)
    acts = _CLAUSE_WEIGHT * clause_acts.max(axis=0) + (1 - _CLAUSE_WEIGHT) * turn_acts
    is_question = _find_question_clauses(clause_acts)
    mixed_topics = (1 - _TURN_TOPIC_WEIGHT) * clause_topics + _TURN_TOPIC_WEIGHT * turn_topics
    question_topics = mixed_topics[is_question]
    return Prediction(
        act_probabilities={
            act: round(probability, 3) for act, probability in zip(ACTS, acts.tolist(), strict=True)
        },
        question_topics=_select_topics(question_topics, BEST_QUESTION_TOPIC_THRESHOLD),
        question_topic_probability=round(float(question_topics.max(initial=0)), 3),
        statement_topics=_select_topics(clause_topics[~is_question], TOPIC_THRESHOLD),
    )


def _find_question_clauses(clause_acts: FloatArray) -> NDArray[np.bool_]:
    is_likely = clause_acts[:, _QUESTION_COLUMNS].sum(axis=1) >= _QUESTION_THRESHOLD
    is_most_likely = np.isin(clause_acts.argmax(axis=1), _QUESTION_COLUMNS)
    return np.asarray(is_likely | is_most_likely, dtype=np.bool_)


def _select_topics(clause_topics: FloatArray, best_topic_threshold: float) -> tuple[Topic, ...]:
    probabilities = clause_topics.max(axis=0, initial=0)
    ranked_indexes = np.argsort(-probabilities, kind="stable").tolist()
    return tuple(
        TOPICS[index]
        for rank, index in enumerate(ranked_indexes)
        if probabilities[index] >= (TOPIC_THRESHOLD if rank else best_topic_threshold)
    )
