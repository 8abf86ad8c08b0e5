"""Transcribes a complete recording with the same steps as a live turn."""

from speech.audio import Samples
from speech.recognition import SpeechRecognizer
from speech.turn_buffer import TurnBuffer
from speech.voice_activity import VoiceActivityDetector


def transcribe_recording(samples: Samples, recognizer: SpeechRecognizer) -> str:
    turn = TurnBuffer()
    windows = VoiceActivityDetector().score_audio(samples)
    for window_number, window in enumerate(windows, 1):
        turn.add_window(window)
        while segment := turn.get_pending_segment(is_turn_over=window_number == len(windows)):
            turn.set_segment_text(segment, recognizer.transcribe_audio(segment.samples))
    return turn.text
