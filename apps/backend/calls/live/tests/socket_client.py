"""Drives the real consumers, with the real speech models, over an in-memory ASGI connection."""

import asyncio
import json

from channels.routing import URLRouter

from calls.live.routing import websocket_urlpatterns
from calls.live.tests.audio import FRAME_MS, split_frames, synthesize_speech
from speech.audio import create_silence

LONGEST_SILENCE_TIMEOUT_MS = 2_000


class SocketClient:
    """Each method returns once the server has nothing left to do."""

    def __init__(self, loop, path):
        self.events = []
        self.is_accepted = False
        self.is_closed = False
        self._loop = loop
        self._messages = asyncio.Queue()
        scope = {"type": "websocket", "path": path, "headers": []}
        application = URLRouter(websocket_urlpatterns)
        self.task = loop.create_task(application(scope, self._messages.get, self._record_message))
        self._send_message({"type": "websocket.connect"})

    def send_event(self, event_type, **fields):
        self.send_frame(json.dumps({"type": event_type, **fields}))

    def send_frame(self, frame, *, wait_for_threads=True):
        key = "text" if isinstance(frame, str) else "bytes"
        self._send_message({"type": "websocket.receive", key: frame}, wait_for_threads)

    def disconnect(self, code=1006):
        self._send_message({"type": "websocket.disconnect", "code": code})

    def stream_audio(self, samples):
        for frame in split_frames(samples):
            self.send_frame(frame)
            self._loop.advance_time(FRAME_MS / 1000)

    def stream_silence(self, duration_ms):
        self.stream_audio(create_silence(duration_ms))

    def stream_speech(self, text):
        self.stream_audio(synthesize_speech(text))

    def send_pings(self, duration_sec):
        for _ in range(duration_sec):
            self.send_event("ping")
            self._loop.advance_time(1)

    def start_listening(self):
        self.send_event("listen", turnIndex=self.get_events("speech")[-1]["turnIndex"])

    def speak_turn(self, text):
        self.start_listening()
        self.stream_speech(text)
        self.stream_silence(LONGEST_SILENCE_TIMEOUT_MS)

    def get_events(self, event_type):
        return [event for event in self.events if event["type"] == event_type]

    def get_texts(self, speaker):
        turns = [event["turn"] for event in self.get_events("transcript")]
        return [turn["text"] for turn in turns if turn["speaker"] == speaker]

    def get_error_code(self):
        """Returns the code of the error that closed the socket, if any."""
        errors = self.get_events("error")
        return errors[0]["code"] if errors and self.is_closed else None

    def _send_message(self, message, wait_for_threads=True):
        self._messages.put_nowait(message)
        self._loop.run_until_idle(wait_for_threads=wait_for_threads)

    async def _record_message(self, message):
        if message["type"] == "websocket.accept":
            self.is_accepted = True
        elif message["type"] == "websocket.close":
            self.is_closed = True
            self._messages.put_nowait({"type": "websocket.disconnect", "code": 1000})
        else:
            self.events.append(json.loads(message["text"]))
