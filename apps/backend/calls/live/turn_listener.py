"""Turns streamed audio into one finished user turn, with its reply already prepared."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar

from calls.live.concurrency import run_inference, voice_activity_pool
from calls.live.events import PartialTranscriptEvent, WireModel
from calls.live.limits import MAX_TURN_DURATION_MS
from calls.live.speech_models import load_recognizer
from speech.audio import decode_pcm16
from speech.endpointing import choose_silence_timeout_ms
from speech.turn_buffer import Segment, TurnBuffer
from speech.voice_activity import VoiceActivityDetector

Reply = TypeVar("Reply")

# Preparation starts this long before the silence timeout. Earlier, most replies would be discarded.
REPLY_PREPARATION_LEAD_MS = 250


@dataclass(frozen=True)
class FinishedTurn(Generic[Reply]):
    text: str
    duration_sec: float
    # Audio time from the first word to the end of the silence timeout.
    sec_since_start: float
    reply: Reply


class TurnListener:
    """Silence is measured in audio time, so neither a network stall nor slow recognition ends a
    turn: all audio that has arrived is examined before each decision.
    """

    def __init__(self, send_event: Callable[[WireModel], Awaitable[None]]) -> None:
        self.is_audio_ended = False
        self._send_event = send_event
        self._detector = VoiceActivityDetector()
        self._turn = TurnBuffer()
        self._unscored_audio = bytearray()
        self._input_changed = asyncio.Event()

    def add_audio(self, pcm16_audio: bytes) -> None:
        if not self.is_audio_ended:
            self._unscored_audio += pcm16_audio
            self._input_changed.set()

    def end_audio(self) -> None:
        """Ends the turn with the audio so far, without a silence timeout."""
        self.is_audio_ended = True
        self._input_changed.set()

    async def wait_for_turn(
        self, prepare_reply: Callable[[str], Awaitable[Reply]], no_speech_timeout_ms: int
    ) -> FinishedTurn[Reply] | None:
        """Returns None if the audio ends, or `no_speech_timeout_ms` passes, without a word.

        `prepare_reply` must have no side effects: its result is discarded if the user goes on.
        """
        prepared_turn: tuple[str, Reply] | None = None
        while True:
            self._input_changed.clear()
            text = self._turn.text
            remaining_ms = self._get_remaining_silence_ms(no_speech_timeout_ms)
            is_prepared = prepared_turn is not None and prepared_turn[0] == text
            if self._unscored_audio:
                await self._score_audio()
            elif segment := self._turn.get_pending_segment(is_turn_over=self.is_audio_ended):
                await self._recognize_segment(segment)
            elif text and not is_prepared and remaining_ms <= REPLY_PREPARATION_LEAD_MS:
                prepared_turn = (text, await prepare_reply(text))
            elif remaining_ms > 0:
                await self._input_changed.wait()
            else:
                return self._build_turn(*prepared_turn) if text and prepared_turn else None

    def _get_remaining_silence_ms(self, no_speech_timeout_ms: int) -> float:
        if self.is_audio_ended:
            return 0
        if not self._turn.is_text_current:
            return float("inf")
        text = self._turn.text
        timeout_ms = choose_silence_timeout_ms(text) if text else no_speech_timeout_ms
        return timeout_ms - self._turn.silence_ms

    async def _score_audio(self) -> None:
        samples = decode_pcm16(bytes(self._unscored_audio))
        self._unscored_audio.clear()
        windows = await asyncio.get_running_loop().run_in_executor(
            voice_activity_pool, self._detector.score_audio, samples
        )
        for window in windows:
            self._turn.add_window(window)
        if self._turn.speech_duration_ms >= MAX_TURN_DURATION_MS:
            self.end_audio()

    async def _recognize_segment(self, segment: Segment) -> None:
        previous_text = self._turn.text
        text = await run_inference(load_recognizer().transcribe_audio, segment.samples)
        self._turn.set_segment_text(segment, text)
        if self._turn.text != previous_text:
            await self._send_event(PartialTranscriptEvent(text=self._turn.text))

    def _build_turn(self, text: str, reply: Reply) -> FinishedTurn[Reply]:
        duration_ms = self._turn.speech_duration_ms
        sec_since_start = (duration_ms + self._turn.silence_ms) / 1000
        return FinishedTurn(text, duration_ms / 1000, sec_since_start, reply)
