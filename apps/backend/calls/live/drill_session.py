"""One spoken drill answer."""

import asyncio

from accounts.models import User
from calls.live.concurrency import run_inference, run_transaction, run_until_first_completes
from calls.live.errors import SocketError
from calls.live.events import (
    DrillFeedbackEvent,
    FinishAnswerEvent,
    ReadyEvent,
    SocketErrorCode,
)
from calls.live.limits import DRILL_ANSWER_TIMEOUT_MS, MAX_DRILL_DURATION_SEC
from calls.live.session_consumer import Socket
from calls.live.turn_listener import TurnListener
from daily_paths.selectors import get_drill_definition
from daily_paths.services import record_drill_attempt
from engine.drills.drill import Drill, DrillFeedback
from engine.drills.grading import grade_answer


class DrillSession:
    def __init__(self, socket: Socket, user: User, drill_id: str) -> None:
        self._socket = socket
        self._user = user
        self._drill_id = drill_id
        self._listener = TurnListener(socket.send_event)

    async def run_drill(self) -> None:
        drill = await run_transaction(get_drill_definition, self._user, self._drill_id)
        await self._socket.send_event(ReadyEvent())
        timer = asyncio.get_running_loop().call_later(
            MAX_DRILL_DURATION_SEC, self._listener.end_audio
        )
        try:
            await run_until_first_completes(self._dispatch_frames(), self._send_feedback(drill))
        finally:
            timer.cancel()

    async def _dispatch_frames(self) -> None:
        while True:
            match await self._socket.receive_frame():
                case bytes() as audio:
                    self._listener.add_audio(audio)
                case FinishAnswerEvent():
                    self._listener.end_audio()

    async def _send_feedback(self, drill: Drill) -> None:
        async def prepare_feedback(text: str) -> DrillFeedback:
            return await run_inference(grade_answer, drill, text)

        turn = await self._listener.wait_for_turn(prepare_feedback, DRILL_ANSWER_TIMEOUT_MS)
        if turn is None:
            raise SocketError(SocketErrorCode.NO_SPEECH)
        result = await run_transaction(
            record_drill_attempt, self._user, drill.id, turn.text, turn.reply
        )
        await self._socket.send_event(
            DrillFeedbackEvent.model_validate(result, from_attributes=True)
        )
