"""Words that settle the topic of a question, whichever topic the classifier preferred."""

from engine.buyer.understanding.patterns import compile_patterns, find_first_match
from engine.buyer.understanding.utterance import Utterance
from engine.labels import Topic

# Matched against the last question of a line. The first match wins.
TOPIC_CUE_PATTERNS = compile_patterns(
    {
        Topic.MONTHLY_PAYMENT: r"monthly (?:number|payment|budget|figure|amount)"
        r"|(?:afford|manage|comfortable|swing)(?: \w+){0,2} (?:a|per|each) month",
        Topic.BUDGET: r"budget|price range|(?:want|hoping|planning|looking) to (?:pay|spend)$",
        Topic.TIMELINE: r"timeline|time ?frame|your (?:date|deadline)",
        Topic.FINANCING: r"(?:pre ?)?approv(?:al|ed)|lender|why (?:\w+ ){1,5}not (?:buy|afford)",
        Topic.CONCERNS: r"what (?:\w+ ){0,4}(?:worries you|concerns you|scares you|worried about"
        r"|nervous about|(?:stopping|holding) you)|blockers?|(?:keep|stop) you from"
        r"|what is (?:left|missing|in the way)|what would make you feel",
        Topic.PRIORITIES: r"stand out|worth seeing|success look like|has to have|must haves?",
        Topic.MOTIVATION: r"why (?:do|would) you (?:want|need) (?:it|this|an?)",
        Topic.CURRENT_VEHICLE: r"your (?:current|present) (?:car|van|truck|vehicle|ride)",
        Topic.CURRENT_HOME: r"your (?:current|present) (?:place|home|house|apartment)",
        Topic.WORK: r"(?:what|which) (?:kind|sort|type) of \w+ do you (?:do|work (?:on|in|at))$"
        r"|are you working on|(?:normal|typical) (?:work ?)?day",
        Topic.FAMILY: r"who (?:\w+ ){1,3}(?:coming|living|moving)(?: \w+){0,2} with you",
    }
)


def apply_topic_cue(utterance: Utterance) -> Utterance:
    """Put the cued topic first, and drop the topics of a classifier that missed it."""
    analysis = utterance.analysis
    topic = find_first_match(TOPIC_CUE_PATTERNS, utterance.question.text)
    if topic is None or not utterance.is_question:
        return utterance
    # A question about worries can also name what they are about.
    keeps_topics = topic in (Topic.CONCERNS, *analysis.question_topics[:1])
    topics = (topic, *(analysis.question_topics if keeps_topics else ()))
    changes = {
        "question_topics": tuple(dict.fromkeys(topics)),
        "question_topic_probability": 1.0,
    }
    return Utterance(analysis.model_copy(update=changes))
