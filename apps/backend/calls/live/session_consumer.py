"""What the call and drill sockets share: authentication, limits, liveness and errors."""

import asyncio
from abc import ABC, abstractmethod
from contextlib import suppress
from typing import Any, ClassVar, Protocol

import structlog
from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from pydantic import RootModel, ValidationError

from accounts.models import Session
from accounts.sessions import authenticate_access_token
from calls.live.admission import reserve_worker_slot
from calls.live.concurrency import run_transaction, run_until_first_completes
from calls.live.errors import SocketError, convert_api_error
from calls.live.events import AuthenticateEvent, PingEvent, PongEvent, SocketErrorCode, WireModel
from calls.live.frame_limiter import FrameLimiter
from calls.live.limits import AUTHENTICATION_TIMEOUT_SEC, IDLE_TIMEOUT_SEC
from config.errors import ApiError

logger = structlog.get_logger(__name__)

# An event, or PCM16 audio.
Frame = WireModel | bytes


class Socket(Protocol):
    """A session's view of its connection."""

    async def receive_frame(self) -> Frame: ...

    async def send_event(self, event: WireModel) -> None: ...


class SessionConsumer(AsyncWebsocketConsumer, ABC):
    """Runs `run_session` as a task beside the frame handler, so pings are always answered."""

    client_event_model: ClassVar[type[RootModel[Any]]]
    # With a layer, Channels closes the socket when Redis is down. See `notifications` instead.
    channel_layer_alias = "none"

    @abstractmethod
    async def run_session(self, auth_session: Session) -> None:
        """The socket closes when this returns or raises."""

    async def receive_frame(self) -> Frame:
        return await self._frames.get()

    async def send_event(self, event: WireModel) -> None:
        # An ASGI server raises OSError once the peer is gone; `disconnect` follows.
        with suppress(OSError):
            await self.send(text_data=event.model_dump_json())

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Channels would first close old database connections, on one thread that every socket
        shares, for every audio frame. `run_transaction` already does that.
        """
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self._frames: asyncio.Queue[Frame] = asyncio.Queue()
        self._frame_limiter = FrameLimiter()
        self._frame_error: SocketError | None = None
        self._frame_received = asyncio.Event()
        await self.accept()
        self._task = asyncio.create_task(self._serve_socket())

    async def disconnect(self, code: int) -> None:
        self._task.cancel()
        await asyncio.wait([self._task])

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self._frame_error or self._task.done():
            return
        self._frame_received.set()
        try:
            frame = self._parse_frame(text_data, bytes_data or b"")
        except SocketError as error:
            self._frame_error = error
            return
        if isinstance(frame, PingEvent):
            await self.send_event(PongEvent())
        else:
            self._frames.put_nowait(frame)

    def _parse_frame(self, text: str | None, audio: bytes) -> Frame:
        if text is None:
            self._frame_limiter.check_audio_frame(audio)
            return audio
        self._frame_limiter.check_text_frame(text)
        try:
            event: WireModel = self.client_event_model.model_validate_json(text).root
        except ValidationError:
            # The validation error quotes the frame, which can hold a token.
            raise SocketError(SocketErrorCode.INVALID_FRAME) from None
        return event

    async def _serve_socket(self) -> None:
        try:
            await run_until_first_completes(self._run_authenticated_session(), self._watch_frames())
        except Exception as error:
            socket_error = self._convert_error(error)
            logger.info("socket_closed_with_error", code=socket_error.event.code.value)
            await self.send_event(socket_error.event)
        with suppress(OSError):
            await self.close()

    def _convert_error(self, error: Exception) -> SocketError:
        if isinstance(error, SocketError):
            return error
        if isinstance(error, ApiError):
            return convert_api_error(error)
        logger.error("socket_failed", exc_info=error)
        return SocketError(SocketErrorCode.UNAVAILABLE)

    async def _run_authenticated_session(self) -> None:
        first_frame = None
        with suppress(TimeoutError):
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SEC):
                first_frame = await self.receive_frame()
        if not isinstance(first_frame, AuthenticateEvent):
            raise SocketError(SocketErrorCode.UNAUTHENTICATED)
        auth_session = await run_transaction(authenticate_access_token, first_frame.access_token)
        with reserve_worker_slot(auth_session.user_id):
            await self.run_session(auth_session)

    async def _watch_frames(self) -> None:
        """Raises when a frame is refused or when none arrives."""
        while self._frame_error is None:
            try:
                async with asyncio.timeout(IDLE_TIMEOUT_SEC):
                    await self._frame_received.wait()
            except TimeoutError:
                raise SocketError(SocketErrorCode.CONNECTION_TIMEOUT) from None
            self._frame_received.clear()
        raise self._frame_error
