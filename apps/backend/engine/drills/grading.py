"""The grade of a drill answer, with one thing that worked and one to change."""

from collections.abc import Mapping

from engine.drills import cues
from engine.drills.answer import Answer, analyze_answer
from engine.drills.drill import Drill, DrillFeedback, DrillGrade, Move
from engine.drills.faults import find_selling_fault
from engine.drills.moves import find_acknowledgment, find_moves, find_subject_words, is_question
from engine.drills.relevance import is_relevant
from engine.drills.wording_faults import find_wording_fault
from engine.labels import Skill

_CONCISE_WORD_COUNT = 40
# Moves that deserve credit even where the rubric asks for another.
_UNIVERSAL_MOVES = (Move.REFLECT, Move.ASK_OPEN)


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
    fault = find_selling_fault(answer, moves)
    goal_praise = next((moves[move] for move in rubric.moves if move in moves), None)
    if goal_praise and not fault:
        return DrillGrade.STRONG, goal_praise, _suggest_refinement(answer, moves)
    problem = fault or f"{answer.whole.quote} doesn't move things forward."
    return DrillGrade.WEAK, _find_partial_credit(answer, moves), f"{problem} {rubric.tip}"


def _find_partial_credit(answer: Answer, moves: Mapping[Move, str]) -> str:
    if praise := next((moves[move] for move in _UNIVERSAL_MOVES if move in moves), None):
        return praise
    if sentence := find_acknowledgment(answer):
        return f"You acknowledged them with {sentence.quote}."
    if words := find_subject_words(answer, answer.whole):
        return f"You stayed on their subject when you said “{words[0]}”."
    word_count = answer.whole.analysis.word_count
    if word_count <= _CONCISE_WORD_COUNT:
        return "You kept it short, which leaves the buyer room to talk."
    return "You had plenty to say, so this is only a matter of choosing."


def _suggest_refinement(answer: Answer, moves: Mapping[Move, str]) -> str:
    whole, skill = answer.whole, answer.drill.skill
    if hedge := cues.HEDGE.search(" ".join(whole.words)):
        return f"Drop “{hedge.group().replace('i ', 'I ')}”. You sound surer without it."
    if whole.analysis.word_count > _CONCISE_WORD_COUNT:
        return f"That was {whole.analysis.word_count} words. Try it again in under 30."
    questions = [sentence for sentence in answer.sentences if is_question(sentence)]
    if len(questions) > 1:
        return f"Stop after {questions[0].quote} One question at a time gets a fuller answer."
    if skill is Skill.CLOSING and Move.CLOSE in moves:
        return "Now stay quiet. The next person to speak should be the buyer."
    if not questions:
        return "End on a short question, so the turn goes back to the buyer."
    if not find_acknowledgment(answer) and Move.REFLECT not in moves and len(answer.sentences) == 1:
        return f"Acknowledge them in a few words before {questions[0].quote} It lands softer."
    if not find_subject_words(answer, whole):
        return "Borrow one of the buyer's own words, so they hear that you were listening."
    return f"Keep it as it is. After {questions[0].quote} wait, and let them fill the silence."
