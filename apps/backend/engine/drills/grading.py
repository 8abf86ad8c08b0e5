"""The grade of a drill answer, with one thing that worked and one to change."""

from collections.abc import Mapping

from engine.drills import cues
from engine.drills.answer import Answer, analyze_answer
from engine.drills.drill import Drill, DrillFeedback, DrillGrade, Move
from engine.drills.faults import find_selling_fault
from engine.drills.moves import find_acknowledgment, find_moves, find_subject_words, is_question
from engine.drills.relevance import is_relevant
from engine.drills.wording_faults import find_wording_fault
from engine.labels import DialogueAct
from engine.nlu.tokens import stem_phrase

_CONCISE_WORD_COUNT = 40
# Moves that deserve credit even where the rubric asks for another.
_UNIVERSAL_MOVES = (Move.ASK_OPEN, Move.STATE_FACT)
# Praise for these would contradict a fault about the price.
_PRICE_MOVES = (Move.HOLD, Move.TRADE)
_CHECKING_QUESTIONS = {
    Move.REFLECT: "Did I get that right?",
    Move.LINK_FACT: "Would that help?",
    Move.ADMIT: "What do you need it for?",
    Move.TRADE: "Would that work?",
    Move.NEXT_STEP: "Does that time work?",
    Move.EASE_OFF: "What would help?",
}
_DEFAULT_CHECKING_QUESTION = "How does that sound?"


def grade_answer(drill: Drill, text: str) -> DrillFeedback:
    grade, strength, improvement = _assess_answer(analyze_answer(drill, text))
    return DrillFeedback(
        grade=grade, strength=strength, improvement=improvement, model_line=drill.model_line
    )


def _assess_answer(answer: Answer) -> tuple[DrillGrade, str | None, str]:
    rubric = answer.drill.rubric
    if not is_relevant(answer):
        problem = f"{answer.whole.quote} doesn't answer the buyer."
        return DrillGrade.IRRELEVANT, None, f"{problem} {rubric.tip}"
    if wording_fault := find_wording_fault(answer):
        return DrillGrade.WEAK, None, f"{wording_fault} {rubric.tip}"

    moves = find_moves(answer)
    if fault := find_selling_fault(answer, moves):
        return DrillGrade.WEAK, _find_partial_credit(answer, moves, fault), f"{fault} {rubric.tip}"
    move = next(move for move in rubric.moves if move in moves)
    return DrillGrade.STRONG, moves[move], _suggest_refinement(answer, move)


def _find_partial_credit(answer: Answer, moves: Mapping[Move, str], fault: str) -> str:
    """Find something that worked, outside the sentence that `fault` quotes."""
    whole, rubric = answer.whole, answer.drill.rubric
    faulty_quotes = [sentence.quote for sentence in answer.sentences if sentence.quote in fault]
    for move in (*rubric.moves, *_UNIVERSAL_MOVES):
        if move in moves and move not in _PRICE_MOVES:
            is_same_sentence = any(quote in moves[move] for quote in faulty_quotes)
            if not is_same_sentence:
                return moves[move]
    sentence = find_acknowledgment(answer)
    if sentence and sentence.quote not in faulty_quotes:
        return f"You acknowledged them with {sentence.quote}."
    if rubric.asking_price and whole.has_act(DialogueAct.PRICE_HOLD) and not whole.analysis.amounts:
        return "You didn't give up any of your price."
    if words := whole.find_shared_words(stem_phrase(answer.drill.buyer_line)):
        return f"You picked up their word “{words[0]}”, so you were listening."
    if whole.analysis.word_count <= _CONCISE_WORD_COUNT:
        return "You kept it short, which leaves the buyer room to talk."
    return "You had plenty to say, so this is only a matter of choosing."


def _suggest_refinement(answer: Answer, move: Move) -> str:
    whole = answer.whole
    if hedge := cues.HEDGE.search(" ".join(whole.words)):
        return f"Drop “{hedge.group().replace('i ', 'I ')}”. You sound surer without it."
    if whole.analysis.word_count > _CONCISE_WORD_COUNT:
        return f"That was {whole.analysis.word_count} words. Try it again in under 30."
    if move is Move.CLOSE:
        return "Now stay quiet. The next person to speak should be the buyer."
    questions = [sentence for sentence in answer.sentences if is_question(sentence)]
    if not questions:
        question = _CHECKING_QUESTIONS.get(move, _DEFAULT_CHECKING_QUESTION)
        return f"Hand the turn back with a short question, such as “{question}”"
    if len(questions) > 1:
        return "Ask one question at a time. You'll get a fuller answer."
    if len(answer.sentences) == 1 and move is not Move.REFLECT and not find_acknowledgment(answer):
        return "Acknowledge what they said in a few words first, so the question lands softer."
    if not find_subject_words(answer, whole):
        return "Borrow one of the buyer's own words, so they hear that you were listening."
    return "The words are right. Now pause after the question, and let them fill the silence."
