import json
import threading

import numpy as np
import pytest

from calls.live import turn_listener
from calls.live.speech_models import load_recognizer
from calls.live.tests.audio import create_noise, create_noise_burst, split_frames, synthesize_speech
from calls.live.tests.socket_client import SocketClient
from speech.audio import create_silence

QUESTION = "What are you looking for?"


@pytest.fixture
def listening_socket(call_socket):
    call_socket.start_listening()
    call_socket.stream_silence(300)
    return call_socket


def test_question_is_answered_after_short_silence(listening_socket):
    listening_socket.stream_speech(QUESTION)
    listening_socket.stream_silence(400)

    assert listening_socket.get_texts("user") == [QUESTION]


def test_statement_is_not_answered_after_short_silence(listening_socket):
    listening_socket.stream_speech("This car has a long warranty.")
    listening_socket.stream_silence(400)

    assert listening_socket.get_texts("user") == []


def test_pause_inside_number_gives_one_offer(listening_socket):
    listening_socket.stream_speech("I could do twenty-four")
    listening_socket.stream_silence(1_000)
    listening_socket.stream_speech("five hundred")
    listening_socket.stream_silence(2_000)

    events = listening_socket.get_events("negotiation")
    assert [event["negotiation"]["sellerOffer"] for event in events] == [2_450_000]


def test_resumed_speech_after_number_joins_turn(listening_socket):
    listening_socket.stream_speech("It's twenty-six")
    listening_socket.stream_silence(600)
    listening_socket.stream_speech("with new tires")
    listening_socket.stream_silence(2_000)

    (text,) = listening_socket.get_texts("user")
    assert "tires" in text


def test_prepared_reply_is_discarded_when_speech_resumes(open_scripted_call, live_call):
    client = open_scripted_call(user_turn_count=2)
    client.start_listening()
    client.stream_speech("This car has a long warranty.")
    client.stream_silence(450)
    client.stream_speech(QUESTION)
    client.stream_silence(2_000)

    assert client.get_texts("buyer") == ["That's too expensive. I could do $22,500."]
    assert live_call.turns.count() == 3


def test_words_spoken_during_late_recognition_join_turn(listening_socket, loop, monkeypatch):
    recognition_released = threading.Event()

    class LateRecognizer:
        def transcribe_audio(self, samples):
            recognition_released.wait()
            return load_recognizer().transcribe_audio(samples)

    monkeypatch.setattr(turn_listener, "load_recognizer", LateRecognizer)
    parts = [synthesize_speech(QUESTION), create_silence(600), synthesize_speech("Is it a truck?")]
    for frame in split_frames(np.concatenate([*parts, create_silence(2_000)])):
        listening_socket.send_frame(frame, wait_for_threads=False)
    recognition_released.set()
    loop.run_until_idle()

    (text,) = listening_socket.get_texts("user")
    assert "truck" in text


def test_quiet_short_answer_is_answered_after_short_silence(listening_socket):
    listening_socket.stream_audio(synthesize_speech("Deal.") * np.float32(0.05))
    listening_socket.stream_silence(400)

    assert listening_socket.get_texts("user") == ["Deal."]


def test_network_stall_does_not_end_turn(listening_socket):
    listening_socket.stream_speech("This car has a long warranty.")
    listening_socket.send_pings(3)

    assert listening_socket.get_texts("user") == []


def test_partial_transcript_grows_while_user_speaks(listening_socket):
    listening_socket.stream_speech("This car has a long warranty and a full service history.")
    listening_socket.stream_silence(300)
    listening_socket.stream_speech(QUESTION)
    listening_socket.stream_silence(400)

    texts = [event["text"] for event in listening_socket.get_events("partialTranscript")]
    assert texts[-2].endswith("history.")
    assert texts[-1] == f"{texts[-2]} {QUESTION}"


@pytest.mark.parametrize(
    "noise",
    [create_noise_burst(400, 8), create_noise_burst(250, 120), create_noise(7_000, 0.02)],
    ids=["cough", "door", "room"],
)
def test_noise_makes_no_user_turn(listening_socket, noise):
    listening_socket.stream_audio(noise)
    listening_socket.stream_silence(2_000)

    assert listening_socket.get_texts("user") == []


def test_call_goes_on_after_thirty_seconds_of_room_noise(call_socket):
    for _ in range(3):
        call_socket.start_listening()
        call_socket.stream_audio(create_noise(10_000, 0.02))
    call_socket.speak_turn(QUESTION)

    assert call_socket.get_texts("user") == [QUESTION]


def test_buyer_prompts_after_eight_seconds_of_silence(open_scripted_call):
    client = open_scripted_call()
    client.start_listening()
    client.stream_silence(7_900)
    assert client.get_texts("buyer") == []

    client.stream_silence(200)
    assert client.get_texts("buyer") == ["Are you still there?"]


def test_buyer_does_not_prompt_while_muted(listening_socket):
    listening_socket.send_event("mute", isMuted=True)
    listening_socket.stream_silence(10_000)

    assert listening_socket.get_events("transcript") == []


def test_only_speech_after_unmuting_is_heard(listening_socket):
    listening_socket.send_event("mute", isMuted=True)
    listening_socket.stream_speech("This is private.")
    listening_socket.send_event("mute", isMuted=False)
    listening_socket.stream_speech(QUESTION)
    listening_socket.stream_silence(2_000)

    assert listening_socket.get_texts("user") == [QUESTION]


def test_muting_ends_turn_in_progress(listening_socket):
    listening_socket.stream_speech(QUESTION)
    listening_socket.send_event("mute", isMuted=True)

    assert listening_socket.get_texts("user") == [QUESTION]


def test_audio_during_playback_is_ignored(call_socket):
    call_socket.stream_speech("These are the words of the buyer.")
    call_socket.speak_turn(QUESTION)

    assert call_socket.get_texts("user") == [QUESTION]


def test_interruption_before_last_sentence_opens_microphone(loop, call_path, access_token):
    client = SocketClient(loop, call_path)
    for event in [
        {"type": "authenticate", "accessToken": access_token},
        {"type": "listen", "turnIndex": 0},
    ]:
        client.send_frame(json.dumps(event), wait_for_threads=False)

    client.stream_speech(QUESTION)
    client.stream_silence(2_000)

    assert client.get_texts("user") == [QUESTION]


def test_listen_for_earlier_turn_is_ignored(call_socket):
    call_socket.speak_turn(QUESTION)
    call_socket.send_event("listen", turnIndex=0)
    call_socket.stream_speech("These are the words of the buyer.")
    call_socket.stream_silence(2_000)

    assert call_socket.get_texts("user") == [QUESTION]


def test_turn_ends_at_maximum_duration(listening_socket, monkeypatch):
    monkeypatch.setattr(turn_listener, "MAX_TURN_DURATION_MS", 2_000)
    listening_socket.stream_speech("This car has a long warranty and a full service history.")

    (text,) = listening_socket.get_texts("user")
    assert "history" not in text
