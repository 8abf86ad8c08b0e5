import structlog
from django.db import transaction

from calls.engine_records import Conversation
from calls.models import Call, Coaching, SkillRating
from engine.coaching.evaluation import evaluate_call
from engine.coaching.report import CoachingReport
from engine.labels import Outcome

logger = structlog.get_logger(__name__)


def create_coaching(call: Call, conversation: Conversation, outcome: Outcome) -> None:
    """Evaluate the call and store the report. A failure leaves the call without coaching."""
    try:
        # The savepoint keeps a failed insert from rolling back the deal and its commission.
        with transaction.atomic():
            report = evaluate_call(conversation.scenario, conversation.exchanges, outcome)
            if report:
                store_coaching(call, report)
    except Exception:
        logger.exception("coaching_failed", call_id=str(call.id))


def store_coaching(call: Call, report: CoachingReport) -> None:
    fields = report.model_dump(mode="json")
    skills = fields.pop("skills")
    coaching = Coaching.objects.create(call_id=call.id, **fields)
    SkillRating.objects.bulk_create(SkillRating(coaching=coaching, **skill) for skill in skills)
