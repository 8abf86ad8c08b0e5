"""A call socket from authentication to the outcome, through any pauses."""

import asyncio
from uuid import UUID

from accounts.models import Session
from calls.errors import CallEndedError, ConnectionSupersededError
from calls.live.call_connection import CallConnection
from calls.live.concurrency import run_until_first_completes
from calls.live.dialogue import Dialogue
from calls.live.errors import SocketError
from calls.live.event_builders import build_outcome_event
from calls.live.events import (
    EndEvent,
    ListenEvent,
    MuteEvent,
    PauseEvent,
    ResumeEvent,
    SocketErrorCode,
)
from calls.live.session_consumer import Frame, Socket
from config.services import get_services
from engine.labels import Outcome


class CallSession:
    dialogue_class = Dialogue

    def __init__(self, socket: Socket, auth_session: Session, call_id: UUID) -> None:
        self._socket = socket
        self._auth_session = auth_session
        self._call_id = call_id
        self._is_muted = False

    async def run_call(self) -> None:
        """Cancellation leaves the call live, so that the app can resume it on any worker."""
        try:
            while True:
                await self._run_until_resume()
        except CallEndedError as error:
            await self._socket.send_event(build_outcome_event(error.call))
        except ConnectionSupersededError:
            raise SocketError(SocketErrorCode.SUPERSEDED) from None

    async def _run_until_resume(self) -> None:
        # A new claim after each pause also rejects a write that the pause interrupted.
        connection = CallConnection(self._call_id)
        call = await connection.claim_call(self._auth_session.user)
        buyer = await asyncio.to_thread(get_services().get_buyer, self._auth_session.user_id)
        dialogue = self.dialogue_class(self._socket, connection, call, buyer, self._auth_session.id)
        await dialogue.send_snapshot()
        await run_until_first_completes(
            self._run_dialogue_and_pause(connection, dialogue), connection.maintain_claim()
        )

    async def _run_dialogue_and_pause(self, connection: CallConnection, dialogue: Dialogue) -> None:
        await run_until_first_completes(
            dialogue.exchange_turns(), self._dispatch_frames_until_pause(connection, dialogue)
        )
        await connection.pause_call()
        while not isinstance(await self._receive_frame(connection), ResumeEvent):
            pass

    async def _dispatch_frames_until_pause(
        self, connection: CallConnection, dialogue: Dialogue
    ) -> None:
        while True:
            match await self._receive_frame(connection):
                case bytes() as audio if not self._is_muted:
                    dialogue.add_audio(audio)
                case ListenEvent(turn_index=turn_index):
                    dialogue.start_listening(turn_index)
                case MuteEvent(is_muted=True):
                    dialogue.end_user_turn()
                case PauseEvent():
                    return

    async def _receive_frame(self, connection: CallConnection) -> Frame:
        """Also applies the events that a paused call accepts too."""
        frame = await self._socket.receive_frame()
        if isinstance(frame, EndEvent):
            await connection.end_call(Outcome.USER_ENDED)
        if isinstance(frame, MuteEvent):
            self._is_muted = frame.is_muted
        return frame
