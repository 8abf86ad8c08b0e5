"""Training of the act and topic models from the corpus."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from engine.labels import DialogueAct, Topic
from engine.nlu.clauses import split_clauses
from engine.nlu.corpus_reader import CorpusLine
from engine.nlu.features import extract_features, mask_amounts
from engine.nlu.lexicon import read_lexicon
from engine.nlu.linear_model import LabelMatrix, LinearModel, TrainingSettings, fit_linear_model
from engine.nlu.tokens import Tokens, tokenize_text

ACTS = tuple(DialogueAct)
TOPICS = tuple(Topic)

# Chosen by cross-validation on the corpus.
ACT_SETTINGS = TrainingSettings(
    {"word": 1, "bigram": 1, "trigram": 0.6, "skip": 0.4, "concept": 2, "characters": 0.3}, 40
)
TOPIC_SETTINGS = TrainingSettings(
    {"word": 1, "bigram": 0.6, "skip": 0.4, "concept": 1.7, "characters": 0.5}, 50
)
_CLAUSE_LABEL_THRESHOLD = 0.5


@dataclass(frozen=True)
class Classifier:
    """The models' columns follow `ACTS` and `TOPICS`."""

    act_model: LinearModel
    topic_model: LinearModel


@dataclass(frozen=True)
class _Sample:
    features: set[str]
    clause_features: list[set[str]]


def train_classifier(lines: Sequence[CorpusLine]) -> Classifier:
    samples = [_build_sample(mask_amounts(tokenize_text(line.text))) for line in lines]
    act_labels = np.array([[act in line.acts for act in ACTS] for line in lines])
    # A topic's phrases in the lexicon are examples of that topic too.
    lexicon = read_lexicon()
    terms = [(phrase, topic) for topic in TOPICS for phrase in lexicon.get(topic, ())]
    topic_features = [sample.features for sample in samples]
    topic_features += [extract_features(tokenize_text(phrase)) for phrase, _ in terms]
    topic_sets = [line.topics for line in lines] + [(topic,) for _, topic in terms]
    topic_labels = np.array([[topic in topics for topic in TOPICS] for topics in topic_sets])
    return Classifier(
        act_model=_fit_with_clauses(samples, act_labels, ACT_SETTINGS),
        topic_model=fit_linear_model(topic_features, topic_labels, TOPIC_SETTINGS),
    )


def _build_sample(masked_tokens: Tokens) -> _Sample:
    clauses = split_clauses(masked_tokens)
    clause_features = [extract_features(clause) for clause in clauses] if len(clauses) > 1 else []
    return _Sample(extract_features(masked_tokens), clause_features)


def _fit_with_clauses(
    samples: Sequence[_Sample], labels: LabelMatrix, settings: TrainingSettings
) -> LinearModel:
    """Fit on whole lines, then again with their clauses added as samples.

    The corpus labels lines, not clauses. The first model gives each label of a line to the clause
    that most probably carries it.
    """
    features = [sample.features for sample in samples]
    line_model = fit_linear_model(features, labels, settings)
    label_blocks = [labels]
    for sample, line_labels in zip(samples, labels, strict=True):
        if sample.clause_features:
            scores = np.array([line_model.predict_probabilities(f) for f in sample.clause_features])
            is_carrier = (scores == scores.max(axis=0)) | (scores > _CLAUSE_LABEL_THRESHOLD)
            features.extend(sample.clause_features)
            label_blocks.append(is_carrier & line_labels)
    return fit_linear_model(features, np.vstack(label_blocks), settings)
