"""Chooses which of the persona's answers fits a question."""

import re

from engine.buyer.action import Line, Priority, SharedLine
from engine.buyer.answering.disclosure import leads_to_concern
from engine.buyer.context import TurnContext
from engine.buyer.effects import EffectKind
from engine.buyer.rendering.line_bank import has_intent
from engine.buyer.rendering.sentences import is_line_spoken
from engine.buyer.state import FocusKind
from engine.buyer.tuning import MIN_SHARED_STEM_COUNT, MIN_TRUST_TO_DISCLOSE
from engine.buyer.understanding.question_forms import QuestionForm, fits_form
from engine.buyer.understanding.utterance import get_content_stems
from engine.labels import Topic

STANDALONE_FORMS = (QuestionForm.TENURE, QuestionForm.NAME, QuestionForm.AGE)
THIRD_PARTY_OPINION_PATTERN = re.compile(
    r"^(?:what|how) (?:does|will|would) (?:your )?(?!it|that|this|you)\w+"
    r" (?:think|make of|feel about)"
)
# With no earlier subject to stay on, a weaker topic is still the best guess.
MIN_OPENING_TOPIC_PROBABILITY = 0.15
MIN_TOPIC_PROBABILITY = 0.25
# A question on the story that the buyer is telling rarely changes the subject.
MIN_SUBJECT_CHANGE_PROBABILITY = 0.6
# A topic's general answer rarely fits a question with this many words that it lacks.
MIN_NARROW_QUESTION_STEM_COUNT = 3
PAST_TENSE_PATTERN = re.compile(r"\b(?:did|was|were|have you tried)\b")
GENERAL_TOPICS = (Topic.FOLLOW_UP, Topic.CONCERNS, Topic.IMPRESSION)
# The classifier can return a topic of the other sector, which maps to its nearest equivalent.
EQUIVALENT_TOPICS = {
    Topic.CURRENT_VEHICLE: Topic.PARKING,
    Topic.CURRENT_HOME: Topic.CURRENT_VEHICLE,
    Topic.TRADE_IN: Topic.HOME_SALE,
    Topic.HOME_SALE: Topic.TRADE_IN,
    Topic.SEATING: Topic.LAYOUT,
    Topic.LAYOUT: Topic.SEATING,
    Topic.RELIABILITY: Topic.CONDITION,
    Topic.FUEL_ECONOMY: Topic.RUNNING_COSTS,
    Topic.SCHOOLS: Topic.FAMILY,
    Topic.NOISE: Topic.COMFORT,
    Topic.GUESTS: Topic.SEATING,
    Topic.HOME_OFFICE: Topic.WORK,
    Topic.NEIGHBORHOOD: Topic.COMMUTE,
}
# The persona's answers on these topics are opinions, so they also work as replies to a pitch.
OPINION_TOPICS = {
    Topic.SAFETY,
    Topic.CONDITION,
    Topic.WARRANTY,
    Topic.STYLE,
    Topic.RESALE_VALUE,
    Topic.RELIABILITY,
    Topic.FUEL_ECONOMY,
    Topic.TECHNOLOGY,
    Topic.COMFORT,
    Topic.PERFORMANCE,
    Topic.SCHOOLS,
    Topic.KITCHEN,
    Topic.OUTDOOR_SPACE,
    Topic.HOME_OFFICE,
    Topic.NOISE,
    Topic.RENOVATION,
    Topic.RENTAL_INCOME,
}


def can_answer(context: TurnContext, topic: Topic) -> bool:
    return (
        topic in GENERAL_TOPICS
        or topic in context.persona.answers
        or has_intent(context.scenario, f"topic_{topic}")
    )


def get_question_topics(context: TurnContext) -> list[Topic]:
    """Return the answerable topics of the question, the one to answer first."""
    if THIRD_PARTY_OPINION_PATTERN.search(context.utterance.question.text):
        return [Topic.DECISION_MAKERS]
    if is_topic_doubtful(context):
        return []
    probability = context.utterance.analysis.question_topic_probability
    is_confident = probability >= MIN_SUBJECT_CHANGE_PROBABILITY
    topics = []
    for topic in context.utterance.analysis.question_topics:
        candidates = (topic, EQUIVALENT_TOPICS.get(topic, topic) if is_confident else topic)
        topics += [item for item in candidates if can_answer(context, item)][:1]
    topics = [topic for topic in topics if not is_misplaced_opinion(context, topic)]
    specific_topics = [topic for topic in topics if topic not in GENERAL_TOPICS]
    if topics[:1] == [Topic.CONCERNS]:
        specific_topics = [item for item in specific_topics if leads_to_concern(context, [item])]
    return sorted(specific_topics, key=lambda topic: is_exhausted(context, topic)) or topics


def is_topic_doubtful(context: TurnContext) -> bool:
    """An unsure topic is used only when the question shares a word with the persona's lines."""
    utterance, persona = context.utterance, context.persona
    analysis = utterance.analysis
    if not analysis.question_topics or analysis.question_topics[0] in GENERAL_TOPICS:
        return False
    if context.previous_focus is None:
        return 0 < analysis.question_topic_probability < MIN_OPENING_TOPIC_PROBABILITY
    is_about_story = context.was_focus(FocusKind.CONCERN, FocusKind.HIDDEN_FACT) and (
        utterance.refers_back or PAST_TENSE_PATTERN.search(utterance.question.text) is not None
    )
    is_narrow = len(utterance.question.stems) >= MIN_NARROW_QUESTION_STEM_COUNT
    min_probability = (
        MIN_SUBJECT_CHANGE_PROBABILITY if is_about_story or is_narrow else MIN_TOPIC_PROBABILITY
    )
    if not 0 < analysis.question_topic_probability < min_probability:
        return False
    topic = analysis.question_topics[0]
    lines = [topic.replace("_", " "), *persona.answers.get(topic, ())]
    lines += [concern.question for concern in persona.concerns if topic in concern.topics]
    return utterance.question.stems.isdisjoint(get_content_stems(" ".join(lines)))


def is_misplaced_opinion(context: TurnContext, topic: Topic) -> bool:
    """A question about the buyer's story, "how old was it?", does not ask for a preference."""
    return (
        topic in (*OPINION_TOPICS, Topic.MAINTENANCE)
        and context.previous_focus is not None
        and context.utterance.refers_back
        and not context.utterance.has_keyword(topic.split("_"))
        and not context.utterance.count_shared_stems(
            " ".join(context.persona.answers.get(topic, ()))
        )
    )


def is_exhausted(context: TurnContext, topic: Topic) -> bool:
    line_count = len(context.persona.answers.get(topic, ())) or 1
    return context.state.answer_counts.get(topic, 0) >= line_count


def find_topic_by_words(context: TurnContext) -> Topic | None:
    """Return the topic whose name or answer shares the most words with the utterance."""
    scores = {
        topic: context.utterance.count_shared_stems(" ".join((topic.replace("_", " "), *lines)))
        for topic, lines in context.persona.answers.items()
        if not is_exhausted(context, topic)
    }
    best_topic = max(scores, key=lambda topic: scores[topic], default=None)
    if best_topic is None:
        return None
    is_named = context.utterance.has_keyword([best_topic.replace("_", " ")])
    is_sole_match = sum(scores.values()) == len(context.utterance.content_stems) == 1
    is_match = is_named or is_sole_match or scores[best_topic] >= MIN_SHARED_STEM_COUNT
    return best_topic if is_match else None


def select_answer(context: TurnContext, topic: Topic) -> Line:
    """Prefer the line with the kind of fact that was asked for, then an unspoken line."""
    lines = context.persona.answers.get(topic)
    if lines is None:
        return SharedLine(f"topic_{topic}")
    question = context.utterance.question
    is_follow_up = is_line_spoken(context.state, lines[0])

    def rank_line(line: str) -> tuple[bool, bool, int]:
        # A second line continues the first, so alone it suits only a question that it matches.
        shared_count = len(question.stems & get_content_stems(line))
        is_candidate = is_follow_up or line == lines[0] or question.form in STANDALONE_FORMS
        is_fit = fits_form(line, question.form) and (is_candidate or shared_count > 0)
        is_new = not is_line_spoken(context.state, line)
        return is_new, is_fit, 0 if is_new else shared_count

    return max(lines, key=rank_line)


def answer_topic(context: TurnContext, topic: Topic) -> None:
    state, action = context.state, context.action
    lines = context.persona.answers.get(topic) or (SharedLine(f"topic_{topic}"),)
    answer_count = state.answer_counts.get(topic, 0)
    context.set_focus(FocusKind.TOPIC, topic)
    if context.repeated_turn_number is not None:
        context.apply_effect(EffectKind.REPEATED_QUESTION, topic)
        action.react(SharedLine("repeated_question"), Priority.MAJOR)
        action.answer = lines[0]
        return
    if answer_count > 0 and state.trust < MIN_TRUST_TO_DISCLOSE:
        action.answer = SharedLine("guarded")
        return
    state.answer_counts[topic] = answer_count + 1
    action.answer = select_answer(context, topic)
    if answer_count == 0 and topic == Topic.BUDGET:
        context.apply_effect(EffectKind.BUDGET_FOUND)
    elif answer_count < len(lines):
        context.apply_effect(EffectKind.TOPIC_EXPLORED, topic)
