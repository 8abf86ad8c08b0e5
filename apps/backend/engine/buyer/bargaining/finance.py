"""Replies to figures other than the price: monthly payments, trade-ins and financing."""

import re

from engine.buyer.action import Priority, SharedLine
from engine.buyer.context import TurnContext
from engine.buyer.state import FocusKind
from engine.labels import DialogueAct, Mood, Topic
from engine.nlu.analysis import AmountRole
from engine.product import Product

TRADE_IN_PATTERN = re.compile(r"\bgive you .+ for (?:the|your)\b")
SAVINGS_PATTERN = re.compile(
    r"\b(?:sav(?:e|es|ing|ings)|(?:stop|quit|already|no more) (?:\w+ )?(?:pay|spend)\w*)\b"
)
LOAN_TERMS_PATTERN = re.compile(r"\b(?:apr|interest rate|financ\w+|loan|lender|\w+ months)\b")
# A quote under this fraction of the lowest payment that the fact sheet allows is not believed.
MIN_PLAUSIBLE_PAYMENT_RATIO = 0.6
# Under this fraction, a figure is the gap between two prices: "that's only $8 a month".
MAX_PAYMENT_DIFFERENCE_RATIO = 0.1
MAX_PLAUSIBLE_TRADE_IN_RATIO = 1.2


def calculate_monthly_payment(product: Product, price: int) -> int:
    terms = product.financing
    monthly_rate = terms.annual_rate_percent / 100 / 12
    principal = price - terms.down_payment
    return round(principal * monthly_rate / (1 - (1 + monthly_rate) ** -terms.term_months))


def find_trade_in_quote(context: TurnContext) -> int | None:
    utterance = context.utterance
    amount = utterance.get_amount(AmountRole.TRADE_IN)
    is_about_trade = utterance.matches(TRADE_IN_PATTERN) or (
        context.get_focus_subject(FocusKind.TOPIC) == Topic.TRADE_IN
    )
    if amount is None and context.offer_price is None and is_about_trade:
        return utterance.get_amount(AmountRole.OTHER_MONEY)
    return amount


def explains_financing(context: TurnContext) -> bool:
    utterance = context.utterance
    if utterance.has_act(DialogueAct.REFLECTION):
        return False
    if utterance.get_amount(AmountRole.MONTHLY_PAYMENT) is not None:
        return True
    topics = set(utterance.analysis.statement_topics[:1])
    return not utterance.is_question and (
        bool(topics & {Topic.FINANCING, Topic.MONTHLY_PAYMENT})
        or (utterance.matches(LOAN_TERMS_PATTERN) and not utterance.analysis.cited_fact_ids)
    )


def check_quoted_figures(context: TurnContext) -> None:
    """A figure that the fact sheet cannot support is doubted, so promises buy nothing."""
    utterance, product, action = context.utterance, context.product, context.action
    if utterance.has_act(DialogueAct.REFLECTION) or utterance.analysis.cited_fact_ids:
        return
    payment = utterance.get_amount(AmountRole.MONTHLY_PAYMENT)
    trade_in_value = find_trade_in_quote(context)
    is_about_savings = utterance.matches(SAVINGS_PATTERN) or bool(
        {Topic.FUEL_ECONOMY, Topic.RUNNING_COSTS} & set(utterance.analysis.statement_topics)
    )
    if payment is not None and not is_about_savings:
        lowest_payment = calculate_monthly_payment(product, product.floor_price)
        has_bid = context.state.buyer_offer is not None
        if has_bid and payment < MAX_PAYMENT_DIFFERENCE_RATIO * lowest_payment:
            action.react(SharedLine("heard_reason"))
            return
        is_plausible = payment >= MIN_PLAUSIBLE_PAYMENT_RATIO * lowest_payment
        line = SharedLine("monthly_quote", {"amount": payment})
    elif trade_in_value is not None and product.trade_in_value is not None:
        is_plausible = trade_in_value <= MAX_PLAUSIBLE_TRADE_IN_RATIO * product.trade_in_value
        line = SharedLine("trade_in_quote", {"amount": trade_in_value})
    else:
        return
    if utterance.is_question and utterance.analysis.question_topics:
        return
    if is_plausible:
        action.react(line, Priority.MAJOR if payment is None else Priority.MINOR)
    else:
        action.react(SharedLine("implausible_figure", line.values), Priority.CRITICAL)
        action.mood = Mood.SKEPTICAL
        context.can_earn = False


def react_to_financing(context: TurnContext) -> None:
    """React to a statement about loans or trade-ins that no other rule answered."""
    utterance, action = context.utterance, context.action
    topics = set(utterance.analysis.statement_topics[:1])
    if action.reaction or action.has_content or utterance.is_question or context.is_price_talk:
        return
    if utterance.analysis.cited_fact_ids or utterance.has_act(DialogueAct.REFLECTION):
        return
    if utterance.matches(SAVINGS_PATTERN) and context.has_price_been_named:
        action.react(SharedLine("savings_noted"), Priority.MAJOR)
    elif explains_financing(context) and not utterance.has_act(DialogueAct.PRESSURE):
        action.react(SharedLine("financing_noted"), Priority.MAJOR)
    elif Topic.TRADE_IN in topics and context.product.trade_in_value is not None:
        action.react(SharedLine("trade_in_noted"), Priority.MAJOR)
