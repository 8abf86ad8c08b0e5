"""The explanation of a moment. Templates use the past tense, which agrees with every pronoun."""

from engine.buyer.effects import Effect
from engine.buyer.effects import EffectKind as Kind
from engine.buyer.state import ConcernStatus
from engine.coaching.timeline import ScoredTurn
from engine.coaching.wording import add_article, get_buyer_words, lower_first
from engine.labels import Outcome
from engine.money import format_dollars
from engine.scenario import Scenario

NO_MOMENT_NOTE = "No clear moment."

_TEMPLATES = {
    Kind.TOPIC_EXPLORED: "You asked about {them} instead of pitching, and {name} began to open up.",
    Kind.BUDGET_FOUND: "You asked about money, so you knew what {name} had in mind.",
    Kind.CONCERN_DISCLOSED: "This question brought out what worried {name}: {concern}. Once you "
    "knew that, you had something worth paying for.",
    Kind.HIDDEN_FACT_FOUND: "This question uncovered what {name} hadn't planned to tell you. "
    "{hidden_fact}",
    Kind.REFLECTION: "You said {name}'s point back in your own words, and {they} felt heard.",
    Kind.EMPATHY: "You stopped to acknowledge how {name} felt, and {they} trusted you more for it.",
    Kind.QUESTION_ANSWERED: "{name} asked “{subject}” and you gave {them} a straight answer.",
    Kind.LIMITATION_ADMITTED: "You were honest about the catch ({label}), which made {name} "
    "believe the rest.",
    Kind.CONCERN_ADDRESSED: "{name} had told you {their} worry: {concern}. You met it with the "
    "fact that answers it ({proof}), and that made the {noun} worth more to {them}.",
    Kind.HIDDEN_FACT_USED: "You solved the problem {name} had been keeping quiet. {hidden_fact}",
    Kind.DEMO_OFFERED: "You invited {name} to see the {noun} instead of taking your word for it.",
    Kind.OBJECTION_EXPLORED: "{name} said “{objection}” You got curious instead of arguing, and "
    "{they} told you what was behind it.",
    Kind.OBJECTION_RESOLVED: "{name} said “{objection}” You gave {them} a real answer, and {they} "
    "let it go.",
    Kind.PRICE_HELD: "You stood by your price and gave {name} a reason ({proof}), so {they} moved "
    "toward you.",
    Kind.CONCESSION_TRADED: "You offered {concession} and asked {name} for something back, so it "
    "felt earned.",
    Kind.REPEATED_QUESTION: "{name} had already answered this. Asking again told {them} that you "
    "hadn't been listening.",
    Kind.IGNORED_QUESTION: "{name} had just asked “{subject}” and didn't get an answer. Answer "
    "first, then go on.",
    Kind.IGNORED_CONCERN: "{name} had just told you {their} worry: {concern}. You moved on without "
    "a word about it, so {they} felt unheard.",
    Kind.IGNORED_OBJECTION: "{name} had just said “{objection}” You kept selling, and the doubt "
    "stayed with {them}.",
    Kind.MONOLOGUE: "You talked for {word_count} words without a break, and {name} stopped "
    "listening. Make one point, then hand the turn back.",
    Kind.REPEATED_LINE: "{name} had heard this already. Saying it again gave {them} nothing new.",
    Kind.GENERIC_PITCH: "{name} hadn't said that this mattered to {them}, so it sounded like a "
    "script. {open_need}",
    Kind.FEATURE_DUMP: "That was a list of features, and {name} couldn't tell which were for "
    "{them}. {open_need}",
    Kind.FALSE_CLAIM: "Your fact sheet says “{fact_sheet_label}”. {name} caught the difference and "
    "began to doubt everything else.",
    Kind.EXCESS_PROMISE: "You promised more than your add-on allowance covers ({label}), and "
    "{name} didn't believe it.",
    Kind.UNEARNED_DISCOUNT: "You gave away {concession} {timing}{return_remark}. {budget_remark}",
    Kind.EXCESS_DISCOUNT: "You came down {concession}, which was more than it took. {name} would "
    "have paid {reservation_price}.",
    Kind.WITHDRAWN_DISCOUNT: "You had already offered {name} {standing_price}. Going back up made "
    "{them} wonder what else might change.",
    Kind.PRESSURE: "{name} felt pushed, and pushed buyers pay less. {open_need}",
    Kind.HARD_PUSH: "{name} had already said no. You pushed again without a new reason, so {they} "
    "dug in. {open_need}",
    Kind.INSULT: "{name} took this personally, and it's hard to buy from someone after that.",
    Kind.PREMATURE_CLOSE: "You asked for the sale before {name} had a reason to say yes. "
    "{open_need}",
    Kind.MISSED_CLOSE: "{name} was ready to buy and would have paid {reservation_price}, but you "
    "said goodbye without a deal.",
}
_WALKOUT_TEMPLATES = {
    Kind.HARD_PUSH: "{name} had said no and warned you, and this push was one too many. {They} "
    "left, and the whole deal left with {them}. {open_need}",
    Kind.INSULT: "{name} took this personally and left. {They} would have paid "
    "{reservation_price}.",
}
_DEFAULT_TEMPLATE = "This line changed what {name} would have paid."
_UNUSED_VALUE_TEMPLATES = {
    Kind.CONCERN_DISCLOSED: "{name} still had a worry you hadn't found: {concern}.",
    Kind.CONCERN_ADDRESSED: "{name} was still waiting for an answer to {their} worry: {concern}.",
    Kind.HIDDEN_FACT_FOUND: "{name} was still keeping something back. {hidden_fact}",
    Kind.HIDDEN_FACT_USED: "you hadn't yet used what {name} confided. {hidden_fact}",
}


def describe_effect(scenario: Scenario, turn: ScoredTurn, effect: Effect) -> str:
    templates = _TEMPLATES
    if turn.after.outcome is Outcome.WALKOUT:
        templates = _TEMPLATES | _WALKOUT_TEMPLATES
    return _render_note(templates.get(effect.kind, _DEFAULT_TEMPLATE), scenario, turn, effect)


def describe_missed_close(scenario: Scenario, turn: ScoredTurn, outcome: Outcome) -> str:
    ending = "Time ran out" if outcome is Outcome.TIMEOUT else "The call ended"
    template = (
        f"{{name}} was ready to buy and would have paid {{reservation_price}}. {ending} before "
        "you asked {them} to."
    )
    return _render_note(template, scenario, turn, Effect(kind=Kind.MISSED_CLOSE))


def describe_early_settlement(
    scenario: Scenario, turn: ScoredTurn, missed_effect: Effect, loss: int
) -> str:
    """`missed_effect` is what a better line would have done, and `loss` its worth in cents."""
    reason = _UNUSED_VALUE_TEMPLATES.get(missed_effect.kind, "{name} had more to tell you.")
    amount = format_dollars(turn.concession_amount)
    template = (
        f"Coming down {amount} helped close the deal, but {reason} Dealing with that first would "
        f"have earned you about {format_dollars(loss)} more."
    )
    return _render_note(template, scenario, turn, missed_effect)


def _render_note(template: str, scenario: Scenario, turn: ScoredTurn, effect: Effect) -> str:
    persona, product, state = scenario.persona, scenario.product, turn.before.state
    words = get_buyer_words(persona)
    labels = {fact.id: fact.label for fact in product.facts}
    labels |= {limitation.id: limitation.label for limitation in product.limitations}
    labels |= {add_on.id: add_on.label for add_on in product.add_ons}
    concerns = {concern.id: lower_first(concern.description) for concern in persona.concerns}
    objections = {objection.kind.value: objection.line for objection in persona.objections}
    subject = effect.subject or ""
    label = labels.get(subject, "that")
    concession = format_dollars(effect.concession_amount or 0)
    return template.format(
        **words,
        noun=product.noun or "deal",
        subject=subject,
        concern=concerns.get(subject),
        objection=objections.get(subject),
        hidden_fact=persona.hidden_fact.description,
        label=lower_first(label),
        fact_sheet_label=label,
        proof=lower_first(labels.get(_get_proof_id(scenario, turn, subject), "the facts")),
        concession=f"{add_article(label)} ({concession})" if subject else concession,
        word_count=len(turn.user_turn.text.split()),
        standing_price=format_dollars(state.seller_offer or product.list_price),
        reservation_price=format_dollars(state.reservation_price),
        timing=_describe_timing(turn).format(**words),
        return_remark="" if turn.is_close_attempt else ", and got nothing in return",
        budget_remark=_describe_budget(scenario, turn, effect).format(**words),
        open_need=_describe_open_need(turn, concerns).format(**words),
    ).strip()


def _get_proof_id(scenario: Scenario, turn: ScoredTurn, subject: str) -> str:
    """Return the cited fact that answers the concern `subject`, or else `subject` itself."""
    cited_ids = turn.after.analysis.cited_fact_ids if turn.after.analysis else ()
    for concern in scenario.persona.concerns:
        if concern.id == subject:
            return next((item for item in concern.fact_ids if item in cited_ids), "")
    return subject


def _describe_timing(turn: ScoredTurn) -> str:
    state = turn.before.state
    if turn.follows_agreement:
        return "after {name} had already accepted your price"
    if state.refusal_count == 0:
        return "before {name} had even pushed back"
    if not state.is_ready_to_buy:
        return "before {name} had a reason to want it"
    return "as soon as {name} pushed back"


def _describe_budget(scenario: Scenario, turn: ScoredTurn, effect: Effect) -> str:
    if effect.subject:
        return "An extra is worth more to {them} when it's traded."
    ceiling = min(scenario.attainable_price, turn.before.seller_offer or scenario.attainable_price)
    offer = turn.after.seller_offer
    if offer is None or offer >= ceiling:
        return "That told {them} there was more to come."
    return (
        f"{{They}} could have gone to {format_dollars(ceiling)}, but from here the most you could "
        f"get was {format_dollars(offer)}."
    )


def _describe_open_need(turn: ScoredTurn, concerns: dict[str, str]) -> str:
    state = turn.before.state
    if concern_ids := state.get_concern_ids(ConcernStatus.DISCLOSED):
        return f"{{They}} {{were}} still thinking about {concerns[concern_ids[0]]}."
    if concern_ids := state.get_concern_ids(ConcernStatus.UNDISCLOSED):
        return f"A question could have found {{their}} worry: {concerns[concern_ids[0]]}."
    return ""
