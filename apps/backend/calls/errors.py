from calls.models import Call
from config.errors import ApiError


class CallNotFoundError(ApiError):
    """Also raised for another user's call, so that its existence is not disclosed."""

    def __init__(self) -> None:
        super().__init__("call_not_found", "That call doesn't exist.", 404)


class CallEndedError(Exception):
    def __init__(self, call: Call) -> None:
        super().__init__(f"Call {call.id} has ended with outcome {call.outcome}")
        self.call = call


class ConnectionSupersededError(Exception):
    """A newer connection has claimed the call."""


class EngineFormatError(Exception):
    """The call's stored engine records cannot be read by this release."""
