"""The half-duplex exchange of turns: the buyer speaks, the app listens, the user speaks."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from calls.connections import ClaimedCall
from calls.limits import MAX_CALL_DURATION_SEC
from calls.live.buyer import Buyer
from calls.live.call_connection import CallConnection
from calls.live.concurrency import run_inference
from calls.live.event_builders import build_live_turns, build_negotiation
from calls.live.events import (
    LiveTurn,
    NegotiationEvent,
    SnapshotEvent,
    SpeechEvent,
    TranscriptEvent,
)
from calls.live.limits import SILENCE_PROMPT_TIMEOUT_MS
from calls.live.session_consumer import Socket
from calls.live.speech_clips import publish_clip, synthesize_clip
from calls.live.speech_models import get_voice_settings
from calls.live.turn_listener import TurnListener
from engine.buyer.turn import BuyerTurn
from engine.coaching.exchange import Exchange, UserTurn


class Dialogue:
    """Lives for one claim. A turn is stored before it is sent, so a new claim can continue."""

    listener_class = TurnListener

    def __init__(
        self,
        socket: Socket,
        connection: CallConnection,
        call: ClaimedCall,
        buyer: Buyer,
        auth_session_id: UUID,
    ) -> None:
        self._socket = socket
        self._connection = connection
        self._call = call
        self._buyer = buyer
        self._auth_session_id = auth_session_id
        self._voice = get_voice_settings(call.scenario.persona.voice)
        self._turns = build_live_turns(call.turns)
        self._buyer_turn: BuyerTurn
        # None while the buyer has the turn, so that its own voice is never recognized.
        self._listener: TurnListener | None = None
        self._listening_started = asyncio.Event()

    async def send_snapshot(self) -> None:
        """Opens the call first, if it has no turns."""
        if self._call.exchanges:
            self._buyer_turn = self._call.exchanges[-1].buyer_turn
        else:
            opening = await run_inference(
                self._buyer.start_conversation, self._call.scenario, self._call.seed
            )
            await self._store_exchange(Exchange(user_turn=None, buyer_turn=opening))
        await self._socket.send_event(
            SnapshotEvent(
                turns=self._turns,
                elapsed_sec=self._connection.elapsed_sec,
                max_duration_sec=MAX_CALL_DURATION_SEC,
                negotiation=build_negotiation(self._buyer_turn),
            )
        )

    async def exchange_turns(self) -> None:
        """Runs after `send_snapshot`, until the buyer ends the call."""
        while True:
            await self._send_speech()
            if self._buyer_turn.outcome:
                await self._connection.end_call(self._buyer_turn.outcome)
            exchange = await self._wait_for_exchange()
            for turn in await self._store_exchange(exchange):
                await self._socket.send_event(TranscriptEvent(turn=turn))
            await self._socket.send_event(
                NegotiationEvent(
                    negotiation=build_negotiation(self._buyer_turn), notice=self._buyer_turn.notice
                )
            )

    def start_listening(self, played_turn_index: int) -> None:
        if played_turn_index == self._turns[-1].index and self._listener is None:
            self._listener = self.listener_class(self._socket.send_event)
            self._listening_started.set()

    def add_audio(self, pcm16_audio: bytes) -> None:
        if self._listener:
            self._listener.add_audio(pcm16_audio)

    def end_user_turn(self) -> None:
        if self._listener:
            self._listener.end_audio()

    async def _wait_for_exchange(self) -> Exchange:
        while self._listener is None:
            self._listening_started.clear()
            await self._listening_started.wait()
        while True:
            turn = await self._listener.wait_for_turn(
                self._prepare_reply, SILENCE_PROMPT_TIMEOUT_MS
            )
            if turn:
                start_sec = self._connection.elapsed_sec - turn.sec_since_start
                user_turn = UserTurn(
                    turn_index=len(self._turns),
                    text=turn.text,
                    t_offset_sec=max(round(start_sec, 1), self._turns[-1].t_offset_sec),
                    duration_sec=turn.duration_sec,
                )
                return Exchange(user_turn=user_turn, buyer_turn=turn.reply)
            if not self._listener.is_audio_ended:
                return Exchange(user_turn=None, buyer_turn=await self._prepare_silence_prompt())
            # The user muted before saying anything.
            self._listener = self.listener_class(self._socket.send_event)

    async def _prepare_reply(self, text: str) -> BuyerTurn:
        reply = await run_inference(
            self._buyer.respond_to_utterance,
            self._call.scenario,
            self._buyer_turn.state,
            text,
            self._connection.elapsed_sec,
        )
        # Fills the clip cache for `_send_speech`.
        await run_inference(synthesize_clip, self._get_speech_texts(reply)[0], self._voice)
        return reply

    async def _prepare_silence_prompt(self) -> BuyerTurn:
        return await run_inference(
            self._buyer.respond_to_silence,
            self._call.scenario,
            self._buyer_turn.state,
            self._connection.elapsed_sec,
        )

    async def _store_exchange(self, exchange: Exchange) -> list[LiveTurn]:
        turn_index = len(self._turns)
        t_offset_sec = round(self._connection.elapsed_sec, 1)
        stored_turns = await self._connection.record_exchange(turn_index, exchange, t_offset_sec)
        new_turns = build_live_turns(stored_turns)
        self._turns += new_turns
        self._buyer_turn = exchange.buyer_turn
        self._listener = None
        return new_turns

    async def _send_speech(self) -> None:
        texts = self._get_speech_texts(self._buyer_turn)
        for sentence_index, text in enumerate(texts):
            clip = await run_inference(synthesize_clip, text, self._voice)
            await self._socket.send_event(
                SpeechEvent(
                    turn_index=self._turns[-1].index,
                    sentence_index=sentence_index,
                    sentence_count=len(texts),
                    url=await asyncio.to_thread(publish_clip, clip, self._auth_session_id),
                    duration_sec=clip.duration_sec,
                )
            )

    def _get_speech_texts(self, buyer_turn: BuyerTurn) -> Sequence[str]:
        return buyer_turn.sentences
