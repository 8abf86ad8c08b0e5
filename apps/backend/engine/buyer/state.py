"""What the buyer remembers between turns. Prices are integer cents."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict

from engine.labels import Topic


class MutableModel(BaseModel):
    """A turn changes only its own deep copy, so the engine's entry points stay pure."""

    model_config = ConfigDict(extra="forbid")


class ConcernStatus(StrEnum):
    UNDISCLOSED = "undisclosed"
    DISCLOSED = "disclosed"
    ADDRESSED = "addressed"


class ConcernState(MutableModel):
    status: ConcernStatus = ConcernStatus.UNDISCLOSED
    disclosure_turn_number: int = 0
    # The buyer brought the concern up without being asked.
    is_volunteered: bool = False
    is_reflected: bool = False
    is_detailed: bool = False


class HiddenFactStatus(StrEnum):
    HIDDEN = "hidden"
    HINTED = "hinted"
    FOUND = "found"
    USED = "used"


class ObjectionStatus(StrEnum):
    RAISED = "raised"
    EXPLORED = "explored"
    RESOLVED = "resolved"
    DROPPED = "dropped"


class FocusKind(StrEnum):
    """The comment on a member names the focus's `subject`, where it has one."""

    TOPIC = "topic"  # Topic
    CONCERN = "concern"  # Concern id
    HINT = "hint"
    HIDDEN_FACT = "hidden_fact"
    OBJECTION = "objection"  # Objection kind
    PRICE_QUESTION = "price_question"
    BID = "bid"
    BUYING_SIGNAL = "buying_signal"
    CONFIRMATION = "confirmation"
    FAREWELL = "farewell"


# The seller can still respond to one of these after other lines have been exchanged.
LASTING_FOCUS_KINDS = (
    FocusKind.TOPIC,
    FocusKind.CONCERN,
    FocusKind.HINT,
    FocusKind.HIDDEN_FACT,
    FocusKind.OBJECTION,
)


class Focus(MutableModel):
    """The buyer's last remark or pending question, which the seller's next line responds to."""

    kind: FocusKind
    subject: str = ""
    # A fact, pitched before the concern came out, that the buyer has asked about.
    recalled_fact_id: str | None = None


class BuyerState(MutableModel):
    seed: int
    # Number of user turns so far.
    turn_number: int = 0
    trust: float
    # The most that the buyer would pay now.
    reservation_price: int

    concerns: dict[str, ConcernState]
    hidden_fact_status: HiddenFactStatus = HiddenFactStatus.HIDDEN
    objections: dict[str, ObjectionStatus] = {}
    # Number of lines given from each of persona.answers.
    answer_counts: dict[Topic, int] = {}
    asked_question_count: int = 0
    # Turn in which the last product question was asked. None once it is answered or dropped.
    pending_question_turn_number: int | None = None
    focus: Focus | None = None
    # The last turn in which the buyer spoke about each subject.
    subject_turn_numbers: dict[str, int] = {}
    last_initiative_turn_number: int = 0

    seller_offer: int | None = None
    buyer_offer: int | None = None
    bid_turn_number: int = 0
    add_on_ids: list[str] = []
    refusal_count: int = 0
    has_gain_since_refusal: bool = False
    refused_close_turn_number: int | None = None
    hard_push_count: int = 0
    # The seller has earned something since the last bid, so the next bid can be higher.
    has_reason_to_concede: bool = False

    cited_fact_ids: list[str] = []
    # Occurrences of each effect kind and one-time event, which caps what a repeated move earns.
    event_counts: dict[str, int] = {}
    # Normalized text of each user turn.
    user_lines: list[str] = []
    spoken_line_hashes: list[int] = []
    last_sentences: list[str] = []
    # The state before the last user turn, kept while a price in that turn can be corrected.
    restore_point: "BuyerState | None" = None

    @property
    def is_hidden_fact_found(self) -> bool:
        return self.hidden_fact_status in (HiddenFactStatus.FOUND, HiddenFactStatus.USED)

    @property
    def is_ready_to_buy(self) -> bool:
        """Price alone never closes: the buyer needs one concern addressed."""
        return bool(self.get_concern_ids(ConcernStatus.ADDRESSED))

    @property
    def open_objection_kind(self) -> str | None:
        open_statuses = (ObjectionStatus.RAISED, ObjectionStatus.EXPLORED)
        return next((kind for kind, item in self.objections.items() if item in open_statuses), None)

    def record_refusal(self) -> None:
        self.refusal_count += 1
        self.has_gain_since_refusal = False

    def count_event(self, name: str) -> int:
        """Record an occurrence of `name` and return how many there have been."""
        self.event_counts[name] = self.event_counts.get(name, 0) + 1
        return self.event_counts[name]

    def get_concern_ids(self, status: ConcernStatus) -> list[str]:
        return [concern_id for concern_id, item in self.concerns.items() if item.status == status]
