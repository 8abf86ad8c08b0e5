"""Updates the buyer's state for one seller line and picks the reply."""

from engine.buyer.answering.discovery import answer_question
from engine.buyer.bargaining.bidding import withdraw_excess_bid
from engine.buyer.bargaining.closing import handle_confirmation, handle_go_ahead
from engine.buyer.bargaining.concessions import assess_add_ons
from engine.buyer.bargaining.finance import check_quoted_figures, react_to_financing
from engine.buyer.bargaining.negotiation import negotiate_price
from engine.buyer.bargaining.objections import assess_objection_handling
from engine.buyer.context import TurnContext
from engine.buyer.dialogue.agenda import announce_time_limit, fill_empty_reply, take_initiative
from engine.buyer.dialogue.conduct import (
    assess_delivery,
    credit_apology,
    handle_farewell,
    handle_misconduct,
    notice_repetition,
)
from engine.buyer.dialogue.listening import assess_listening, notice_ignored_concern
from engine.buyer.dialogue.pitching import acknowledge_extra_fact, assess_claims, react_to_pitch
from engine.buyer.dialogue.product_questions import (
    check_product_answer,
    notice_ignored_question,
    repeat_pending_question,
)
from engine.buyer.dialogue.remarks import accept_proposal
from engine.buyer.dialogue.social import (
    acknowledge_remark,
    answer_routine_question,
    respond_to_invitation,
)
from engine.buyer.state import LASTING_FOCUS_KINDS, FocusKind

# The first of these that returns True is the only rule that runs.
EXCLUSIVE_RULES = (handle_misconduct, handle_confirmation, handle_go_ahead, handle_farewell)

# Claims are assessed before questions, so one line cannot both uncover a concern and address it.
# Penalties come before the negotiation, so the buyer never accepts a price and then drops below it.
RULES = (
    assess_delivery,
    credit_apology,
    check_quoted_figures,
    check_product_answer,
    assess_claims,
    assess_listening,
    assess_objection_handling,
    assess_add_ons,
    answer_routine_question,
    accept_proposal,
    respond_to_invitation,
    react_to_financing,
    react_to_pitch,
    notice_ignored_concern,
    notice_ignored_question,
    negotiate_price,
    answer_question,
    acknowledge_extra_fact,
    notice_repetition,
    acknowledge_remark,
    repeat_pending_question,
    take_initiative,
    fill_empty_reply,
)


def select_buyer_action(context: TurnContext) -> None:
    """Fill `context.action` and `context.effects`, and update `context.state`."""
    state, action = context.state, context.action
    state.turn_number += 1
    state.focus = None
    if not any(rule(context) for rule in EXCLUSIVE_RULES):
        for rule in RULES:
            if action.outcome is None:
                rule(context)
    state.user_lines.append(context.utterance.normalized_text)
    if action.outcome is not None:
        return
    withdraw_excess_bid(context)
    announce_time_limit(state, action, context.elapsed_sec)
    is_bid_open = context.was_focus(FocusKind.BID) and not context.effects
    if state.focus is None and (is_bid_open or context.was_focus(*LASTING_FOCUS_KINDS)):
        state.focus = context.previous_focus and context.previous_focus.model_copy(
            update={"recalled_fact_id": None}
        )
