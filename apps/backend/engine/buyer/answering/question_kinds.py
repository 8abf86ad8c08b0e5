"""Kinds of question that have a natural short answer whatever their subject."""

from engine.buyer.context import TurnContext
from engine.buyer.understanding.patterns import compile_patterns, find_first_match
from engine.buyer.understanding.utterance import get_content_stems

RELATIVE = (
    r"(?:he|she|(?:your|the) (?:wife|husband|partner|son|daughter|kids|children|girls|boys|family"
    r"|mom|mother|dad|father|parents|grand\w+|sister|brother))"
)
# The keys are intents. Matched against the last question of a line, in order.
QUESTION_KIND_PATTERNS = compile_patterns(
    {
        "answer_relative_feeling": rf"^(?:is|are|does|do) {RELATIVE} (?:\w+ )?(?:excited|happy"
        r"|nervous|worried|upset|pushing|looking forward|like|enjoy|mind|ready)",
        "answer_relative_habit": rf"^(?:does|do) {RELATIVE} (?!have|know|need|want|live|think)",
        "answer_relative_interest": rf"^what (?:is|are|does|do) {RELATIVE} "
        r"(?:into|like|do for fun)",
        "answer_feeling": r"^do you (?:still )?(?:enjoy|love|miss|like (?:your|the (?:work|job)"
        r"|\w+ing))",
        "answer_readiness": r"^are you (?:\w+ )?(?:ready|excited|nervous|looking forward|sure)",
        "answer_past_thought": r"^have you (?:ever )?(?:thought|considered|looked (?:into|at))",
        "answer_attempt": r"^(?:have|did) you (?:ever )?tr(?:y|ied)",
        "answer_experience": r"^have you (?:ever|actually|driven|seen|been (?:to|by|in)"
        r"|lived|owned)",
        "answer_plan": r"^(?:are you (?:going|planning|thinking|hoping)|do you (?:plan|think you)"
        r"|would you (?:ever|raise|keep|rent|change|add|redo))",
        "answer_self_reliance": r"^do you (?:\w+ ){1,4}yourself",
        "answer_habit": r"^(?:do )?you (?:ever|often|usually|sometimes|still|drive|go|get|take"
        r"|use|work|travel|cook|carry|haul|read|play|host|walk|run|ride|see|spend|do|bring)",
        "answer_open_plan": r"^(?:what|where) (?:would|will|are) you (?:going to )?(?:do with|put)",
        "answer_superlative": r"^what (?:is|was|would be|has been) (?:your |the )?(?:best|favorite"
        r"|most \w+|(?!bigg|hard|tough|wors|high|low|long|heav)\w+est)|^what .* hardest to",
        "answer_coping": r"^how (?:do|have|are) you (?:been )?"
        r"(?:stay|manag|cop|deal|handl|keep)\w*",
        "answer_chore": r"^who (?:\w+ly )?(?:does the|handles|takes care|drives|cooks)",
    }
)


def find_question_kind(context: TurnContext) -> str | None:
    """Return the intent that answers the last question, or None when it is of no known kind."""
    return find_first_match(QUESTION_KIND_PATTERNS, context.utterance.question.text)


def prefers_short_answer(context: TurnContext, written_line: str) -> bool:
    """Whether the answer for the question's kind fits better than `written_line`."""
    stems = context.utterance.question.stems
    return (
        context.repeated_turn_number is None
        and find_question_kind(context) is not None
        and stems.isdisjoint(get_content_stems(written_line))
    )


def asks_about_relative(context: TurnContext) -> bool:
    return (find_question_kind(context) or "").startswith("answer_relative")
