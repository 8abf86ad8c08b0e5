"""JSON events of the call and drill sockets. Prices are integer cents."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel

from engine.labels import Mood, Outcome


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        frozen=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


# Client events


class AuthenticateEvent(WireModel):
    """The first frame on every socket."""

    type: Literal["authenticate"] = "authenticate"
    access_token: str = Field(repr=False)


class ListenEvent(WireModel):
    """Playback of buyer turn `turnIndex` finished or was interrupted: the microphone is open."""

    type: Literal["listen"] = "listen"
    turn_index: int = Field(ge=0)


class MuteEvent(WireModel):
    type: Literal["mute"] = "mute"
    is_muted: bool


class PauseEvent(WireModel):
    """Stops the call's clock."""

    type: Literal["pause"] = "pause"


class ResumeEvent(WireModel):
    """Restarts the clock of a paused call. The server answers as it answers `authenticate`."""

    type: Literal["resume"] = "resume"


class EndEvent(WireModel):
    type: Literal["end"] = "end"


class FinishAnswerEvent(WireModel):
    """Ends a drill answer without waiting for the silence timeout."""

    type: Literal["finishAnswer"] = "finishAnswer"


class PingEvent(WireModel):
    type: Literal["ping"] = "ping"


# Server events


class LiveTurn(WireModel):
    index: int
    speaker: Literal["user", "buyer"]
    text: str
    t_offset_sec: float


class Negotiation(WireModel):
    """What both sides have put on the table, and the buyer's visible mood."""

    mood: Mood
    seller_offer: int | None
    buyer_offer: int | None
    add_on_ids: list[str]


class SnapshotEvent(WireModel):
    """The whole call so far, which replaces the client's copy."""

    type: Literal["snapshot"] = "snapshot"
    turns: list[LiveTurn]
    elapsed_sec: float
    max_duration_sec: int
    negotiation: Negotiation


class PartialTranscriptEvent(WireModel):
    """The user's unfinished turn so far, which replaces the previous partial transcript."""

    type: Literal["partialTranscript"] = "partialTranscript"
    text: str


class TranscriptEvent(WireModel):
    """A stored turn. The server ignores audio from here until the next `listen`."""

    type: Literal["transcript"] = "transcript"
    turn: LiveTurn


class NegotiationEvent(WireModel):
    """Follows each buyer turn. `notice` is shown to the user and not spoken."""

    type: Literal["negotiation"] = "negotiation"
    negotiation: Negotiation
    notice: str | None


class SpeechEvent(WireModel):
    """One sentence of a buyer turn. `url` is a signed path on the API's host."""

    type: Literal["speech"] = "speech"
    turn_index: int
    sentence_index: int
    sentence_count: int
    url: str
    duration_sec: float


class PriceBounds(WireModel):
    floor_price: int
    budget_max: int


class OutcomeEvent(WireModel):
    """The last event of a call. `price` and `priceBounds` are null unless it is a deal."""

    type: Literal["outcome"] = "outcome"
    outcome: Outcome
    price: int | None
    price_bounds: PriceBounds | None


class ReadyEvent(WireModel):
    """The drill socket accepts audio."""

    type: Literal["ready"] = "ready"


class DrillFeedbackEvent(WireModel):
    """The last event of a drill. The attempt is stored."""

    type: Literal["feedback"] = "feedback"
    transcript: str
    grade: Literal["strong", "weak", "irrelevant"]
    strength: str | None
    improvement: str
    model_line: str
    drills_done: int


class PongEvent(WireModel):
    type: Literal["pong"] = "pong"


class SocketErrorCode(StrEnum):
    UNAUTHENTICATED = "unauthenticated"
    REFUSED = "refused"
    SUPERSEDED = "superseded"
    SERVER_BUSY = "serverBusy"
    UNAVAILABLE = "unavailable"
    CONNECTION_TIMEOUT = "connectionTimeout"
    INVALID_FRAME = "invalidFrame"
    RATE_LIMITED = "rateLimited"
    PAUSE_LIMIT_REACHED = "pauseLimitReached"
    NO_SPEECH = "noSpeech"


class SocketErrorEvent(WireModel):
    """The server closes the socket after this event. `message` is fit for users."""

    type: Literal["error"] = "error"
    code: SocketErrorCode
    message: str
    can_reconnect: bool


CallClientPayload = (
    AuthenticateEvent | ListenEvent | MuteEvent | PauseEvent | ResumeEvent | EndEvent | PingEvent
)
CallServerPayload = (
    SnapshotEvent
    | PartialTranscriptEvent
    | TranscriptEvent
    | NegotiationEvent
    | SpeechEvent
    | OutcomeEvent
    | PongEvent
    | SocketErrorEvent
)
DrillClientPayload = AuthenticateEvent | FinishAnswerEvent | PingEvent
DrillServerPayload = (
    ReadyEvent | PartialTranscriptEvent | DrillFeedbackEvent | PongEvent | SocketErrorEvent
)


class CallClientEvent(RootModel[Annotated[CallClientPayload, Field(discriminator="type")]]):
    pass


class CallServerEvent(RootModel[Annotated[CallServerPayload, Field(discriminator="type")]]):
    pass


class DrillClientEvent(RootModel[Annotated[DrillClientPayload, Field(discriminator="type")]]):
    pass


class DrillServerEvent(RootModel[Annotated[DrillServerPayload, Field(discriminator="type")]]):
    pass
