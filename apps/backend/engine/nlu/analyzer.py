"""The first step of a buyer's turn: what the seller's utterance means."""

from engine.labels import DialogueAct
from engine.nlu.act_selection import select_acts
from engine.nlu.amounts import find_amounts
from engine.nlu.analysis import Amount, AmountRole, AnalysisContext, UtteranceAnalysis
from engine.nlu.classifier import load_classifier
from engine.nlu.offers import resolve_offer_price
from engine.nlu.prediction import predict_labels
from engine.nlu.product_claims import ProductClaims, find_product_claims
from engine.nlu.tokens import tokenize_text
from engine.nlu.training import Classifier
from engine.nlu.yes_no import detect_yes_no

_PRICE_ACTS = (DialogueAct.PRICE_OFFER, DialogueAct.ACCEPT_OFFER)
# Without a list price, a rent looks like a monthly payment and a price like any other sum.
_POSSIBLE_PRICE_ROLES = (AmountRole.MONTHLY_PAYMENT, AmountRole.OTHER_MONEY)


def analyze_utterance(
    text: str, context: AnalysisContext, classifier: Classifier | None = None
) -> UtteranceAnalysis:
    """Analyze typed or recognized `text`. `classifier` defaults to the one for the whole corpus."""
    tokens = tokenize_text(text)
    sector_id = context.product.sector_id if context.product else None
    prediction = predict_labels(classifier or load_classifier(), tokens, sector_id)
    mentions = find_amounts(
        tokens, context, sum(prediction.act_probabilities[act] for act in _PRICE_ACTS)
    )
    roles = {mention.role for mention in mentions}
    offer_price = resolve_offer_price(tokens, mentions, context)
    claims = find_product_claims(tokens, context.product) if context.product else ProductClaims()
    return UtteranceAnalysis(
        text=text,
        word_count=len(text.split()),
        acts=select_acts(
            prediction.act_probabilities,
            names_price=offer_price is not None or AmountRole.DISCOUNT in roles,
            mentions_money=not roles.isdisjoint(_POSSIBLE_PRICE_ROLES),
        ),
        act_probabilities=prediction.act_probabilities,
        question_topics=prediction.question_topics,
        question_topic_probability=prediction.question_topic_probability,
        statement_topics=prediction.statement_topics,
        amounts=tuple(Amount(role=mention.role, cents=mention.cents) for mention in mentions),
        offer_price=offer_price,
        cited_fact_ids=claims.cited_fact_ids,
        contradicted_ids=claims.contradicted_ids,
        admitted_limitation_ids=claims.admitted_limitation_ids,
        add_on_ids=claims.add_on_ids,
        yes_no_answer=detect_yes_no(tokens),
    )
