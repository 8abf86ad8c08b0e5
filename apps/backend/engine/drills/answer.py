"""An answer to a drill, analyzed as a whole and sentence by sentence."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from engine.drills.drill import Drill
from engine.drills.vocabulary import select_content_stems
from engine.labels import DialogueAct, Topic
from engine.nlu.analysis import AnalysisContext, UtteranceAnalysis
from engine.nlu.analyzer import analyze_utterance
from engine.nlu.phrase_matching import find_phrase
from engine.nlu.tokens import Tokens, remove_punctuation, stem_word, tokenize_text

_SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!])\s+")
_MAX_QUOTE_WORD_COUNT = 22


@dataclass(frozen=True)
class Passage:
    """The whole answer or one sentence of it. `words` are normalized by `tokenize_text`."""

    text: str
    words: Tokens
    stems: Tokens
    analysis: UtteranceAnalysis

    @property
    def quote(self) -> str:
        words = self.text.split()
        shown_text = " ".join(words[:_MAX_QUOTE_WORD_COUNT]).rstrip(".,")
        return f"“{shown_text}…”" if len(words) > _MAX_QUOTE_WORD_COUNT else f"“{shown_text}”"

    def has_act(self, *acts: DialogueAct) -> bool:
        return any(act in self.analysis.acts for act in acts)

    def get_probability(self, act: DialogueAct) -> float:
        return self.analysis.act_probabilities[act]

    def has_cue(self, pattern: re.Pattern[str]) -> bool:
        return pattern.search(" ".join(self.words)) is not None

    def find_keywords(self, keywords: Iterable[str]) -> list[str]:
        return [keyword for keyword in keywords if find_phrase(self.stems, keyword)]

    def find_shared_words(self, stems: Tokens) -> list[str]:
        """Return the content words of this passage whose stem is in `stems`."""
        shared_stems = set(select_content_stems(stems))
        return list(dict.fromkeys(word for word in self.words if stem_word(word) in shared_stems))


@dataclass(frozen=True)
class Answer:
    drill: Drill
    whole: Passage
    sentences: tuple[Passage, ...]
    # The topics of the buyer's line, the model line and the rubric's keywords.
    subject_topics: frozenset[Topic]


def analyze_answer(drill: Drill, text: str) -> Answer:
    rubric = drill.rubric
    context = AnalysisContext(
        list_price=rubric.asking_price,
        seller_offer=rubric.asking_price,
        buyer_offer=rubric.buyer_offer,
    )
    sentences = _SENTENCE_BOUNDARY_PATTERN.split(text.strip())
    subject_topics = set[Topic]()
    for line in (drill.buyer_line, drill.model_line, *rubric.keywords):
        analysis = analyze_utterance(line, context)
        subject_topics.update(analysis.question_topics, analysis.statement_topics)
    return Answer(
        drill,
        _analyze_passage(text, context),
        tuple(_analyze_passage(sentence, context) for sentence in sentences),
        frozenset(subject_topics),
    )


def _analyze_passage(text: str, context: AnalysisContext) -> Passage:
    words = remove_punctuation(tokenize_text(text))
    return Passage(text, words, tuple(map(stem_word, words)), analyze_utterance(text, context))
