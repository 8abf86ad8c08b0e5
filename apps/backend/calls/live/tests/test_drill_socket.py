import pytest

from calls.live.tests.audio import create_noise_burst
from daily_paths.models import DrillAttempt

ANSWER = "What are you looking for?"


@pytest.fixture
def drill_socket(open_socket, drill_path):
    return open_socket(drill_path)


def test_spoken_answer_gets_feedback_after_silence(drill_socket):
    drill_socket.stream_speech(ANSWER)
    drill_socket.stream_silence(2_000)

    expected_fields = {
        "type": "feedback",
        "transcript": ANSWER,
        "modelLine": "What's holding you back?",
        "drillsDone": 1,
    }
    assert drill_socket.is_closed
    assert drill_socket.events[-1].items() >= expected_fields.items()


def test_finish_answer_stores_attempt_without_silence(drill_socket):
    drill_socket.stream_speech(ANSWER)
    drill_socket.send_event("finishAnswer")

    assert DrillAttempt.objects.get().transcript == ANSWER


def test_answer_without_speech_stores_no_attempt(drill_socket):
    drill_socket.stream_silence(1_000)
    drill_socket.send_event("finishAnswer")

    assert drill_socket.get_error_code() == "noSpeech"
    assert not DrillAttempt.objects.exists()


def test_noise_stores_no_attempt(drill_socket):
    drill_socket.stream_audio(create_noise_burst(400, 8))
    drill_socket.stream_silence(2_000)
    drill_socket.send_event("finishAnswer")

    assert (drill_socket.get_error_code(), DrillAttempt.objects.count()) == ("noSpeech", 0)


def test_prepared_feedback_is_discarded_when_speech_resumes(drill_socket):
    drill_socket.stream_speech("This car has a long warranty.")
    drill_socket.stream_silence(450)
    drill_socket.stream_speech(ANSWER)
    drill_socket.stream_silence(2_000)

    assert DrillAttempt.objects.get().transcript.lower().endswith("what are you looking for?")


def test_drill_without_audio_is_closed_after_three_minutes(drill_socket):
    drill_socket.send_pings(180)

    assert drill_socket.get_error_code() == "noSpeech"
