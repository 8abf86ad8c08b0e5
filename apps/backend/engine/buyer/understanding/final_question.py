"""Recovers a question at the end of a long line, which the rest of the line tends to outweigh."""

from engine.buyer.tuning import MIN_CONFIDENT_PROBABILITY
from engine.buyer.understanding.question_forms import QuestionForm, has_question_syntax
from engine.buyer.understanding.utterance import Utterance
from engine.labels import DialogueAct
from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance

QUESTION_ACTS = (DialogueAct.OPEN_QUESTION, DialogueAct.CLOSED_QUESTION)
# These acts take the form of a question, but ask for something other than information.
REQUEST_ACTS = (
    DialogueAct.CLOSE_ATTEMPT,
    DialogueAct.DEMO_OFFER,
    DialogueAct.DECISION_SUPPORT,
    DialogueAct.PRICE_REQUEST,
)


def add_final_question(utterance: Utterance) -> Utterance:
    """Classify the last question alone, and add its act and its topics to the analysis."""
    analysis, question = utterance.analysis, utterance.question
    if not has_question_syntax(question.text):
        return utterance
    final = analysis
    if question.text != utterance.normalized_text:
        final = analyze_utterance(f"{question.text}?", AnalysisContext())
    acts = [
        act
        for act in final.acts
        if act in QUESTION_ACTS
        or (act in REQUEST_ACTS and final.act_probabilities[act] >= MIN_CONFIDENT_PROBABILITY)
    ]
    if not acts and final.acts == (DialogueAct.OTHER,):
        is_closed = question.form in (QuestionForm.YES_NO, QuestionForm.CHOICE)
        acts = [DialogueAct.CLOSED_QUESTION if is_closed else DialogueAct.OPEN_QUESTION]
    if not acts:
        return utterance
    kept_acts = (act for act in analysis.acts if act != DialogueAct.OTHER)
    probabilities = {
        act: max(probability, final.act_probabilities[act]) if act in acts else probability
        for act, probability in analysis.act_probabilities.items()
    }
    best, other = sorted((final, analysis), key=lambda item: -item.question_topic_probability)
    changes = {
        "acts": tuple(dict.fromkeys((*kept_acts, *acts))),
        "act_probabilities": probabilities,
        "question_topics": tuple(dict.fromkeys(best.question_topics + other.question_topics)),
        "question_topic_probability": best.question_topic_probability,
    }
    return Utterance(analysis.model_copy(update=changes))
