from calls.live.events import SocketErrorCode, SocketErrorEvent
from config.errors import UNAUTHENTICATED_MESSAGE, UNAVAILABLE_MESSAGE, ApiError

MESSAGES_BY_CODE = {
    SocketErrorCode.UNAUTHENTICATED: UNAUTHENTICATED_MESSAGE,
    SocketErrorCode.SUPERSEDED: "This call continued somewhere else.",
    SocketErrorCode.SERVER_BUSY: "All our buyers are on other calls. Try again in a moment.",
    SocketErrorCode.UNAVAILABLE: UNAVAILABLE_MESSAGE,
    SocketErrorCode.CONNECTION_TIMEOUT: "The connection was lost.",
    SocketErrorCode.INVALID_FRAME: "The app sent something we couldn't read. Try updating it.",
    SocketErrorCode.RATE_LIMITED: "The app sent too much at once. Try again.",
    SocketErrorCode.NO_SPEECH: "We didn't hear anything. Try again a little closer to the phone.",
}
RECONNECTABLE_CODES = {
    SocketErrorCode.UNAUTHENTICATED,
    SocketErrorCode.SERVER_BUSY,
    SocketErrorCode.UNAVAILABLE,
    SocketErrorCode.CONNECTION_TIMEOUT,
    SocketErrorCode.PAUSE_LIMIT_REACHED,
}


class SocketError(Exception):
    """Closes the socket with an `error` event."""

    def __init__(self, code: SocketErrorCode, message: str | None = None) -> None:
        super().__init__(code)
        self.event = SocketErrorEvent(
            code=code,
            message=message or MESSAGES_BY_CODE[code],
            can_reconnect=code in RECONNECTABLE_CODES,
        )


def convert_api_error(error: ApiError) -> SocketError:
    if error.status_code == 401:
        return SocketError(SocketErrorCode.UNAUTHENTICATED)
    if error.code == "pause_limit_reached":
        return SocketError(SocketErrorCode.PAUSE_LIMIT_REACHED, error.message)
    return SocketError(SocketErrorCode.REFUSED, error.message)
