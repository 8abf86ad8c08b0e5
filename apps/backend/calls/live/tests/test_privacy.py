import base64
import builtins
import io
import json
import logging
import os
from urllib.parse import urlparse

import psutil
import pytest
import redis
from django.apps import apps
from django.core import serializers
from django.db import connection

from calls.live.tests.audio import synthesize_speech
from speech.audio import decode_pcm16, encode_pcm16

QUESTION = "What are you looking for?"


@pytest.fixture
def speak_in_call_and_drill(open_socket, call_path, drill_path):
    def speak_question():
        call_socket = open_socket(call_path)
        call_socket.speak_turn(QUESTION)
        call_socket.send_event("end")
        drill_socket = open_socket(drill_path)
        drill_socket.stream_speech(QUESTION)
        drill_socket.send_event("finishAnswer")
        assert call_socket.get_texts("user") == [drill_socket.events[-1]["transcript"]]

    return speak_question


def contains_user_audio(data):
    """Looks for an excerpt as PCM16 or float32: raw, in hex, or in base64 at each alignment."""
    pcm16_excerpt = encode_pcm16(synthesize_speech(QUESTION)[4_000:4_048])
    for excerpt in (pcm16_excerpt, decode_pcm16(pcm16_excerpt).tobytes()):
        base64_forms = [base64.b64encode(excerpt[offset : offset + 90]) for offset in range(3)]
        if any(form in data for form in [excerpt, excerpt.hex().encode(), *base64_forms]):
            return True
    return False


def test_audio_search_finds_encoded_audio():
    assert contains_user_audio(base64.b64encode(encode_pcm16(synthesize_speech(QUESTION))))


def test_no_database_row_holds_user_audio(speak_in_call_and_drill):
    speak_in_call_and_drill()

    rows = [row for model in apps.get_models() for row in model.objects.all()]
    database_dump = serializers.serialize("json", rows)
    assert QUESTION in database_dump
    assert not contains_user_audio(database_dump.encode())


def test_no_redis_key_holds_user_audio(speak_in_call_and_drill, settings):
    speak_in_call_and_drill()

    key_prefix = settings.CACHES["default"]["KEY_PREFIX"]
    with redis.Redis.from_url(settings.REDIS_URL) as client:
        values = client.mget(client.keys(f"{key_prefix}:*"))
    assert values
    assert not contains_user_audio(b"".join(values))


def test_no_file_is_opened_for_writing(speak_in_call_and_drill, monkeypatch):
    written_paths = []

    def record_writes(open_function):
        def open_path(path, mode="r", *args, **kwargs):
            is_writable = mode & os.O_ACCMODE if isinstance(mode, int) else set(mode) & set("wax+")
            # An integer is a descriptor that is already open, such as the pipe from flite.
            if is_writable and not isinstance(path, int):
                written_paths.append(path)
            return open_function(path, mode, *args, **kwargs)

        return open_path

    for module in (builtins, io, os):
        monkeypatch.setattr(module, "open", record_writes(module.open))
    speak_in_call_and_drill()

    assert written_paths == []


def test_logs_hold_no_audio_transcript_or_token(speak_in_call_and_drill, caplog, access_token):
    caplog.set_level(logging.INFO)
    speak_in_call_and_drill()

    assert "call_ended" in caplog.text
    assert "looking for" not in caplog.text
    assert access_token not in caplog.text
    assert not contains_user_audio(caplog.text.encode())


def test_call_connects_only_to_postgresql_and_redis(speak_in_call_and_drill, settings):
    """Reads the operating system's socket table, so that native libraries are covered too."""

    def list_remote_ports():
        return {item.raddr.port for item in psutil.Process().net_connections() if item.raddr}

    earlier_ports = list_remote_ports()
    speak_in_call_and_drill()

    allowed_ports = {connection.connection.info.port, urlparse(settings.REDIS_URL).port or 6379}
    assert list_remote_ports() - earlier_ports <= allowed_ports


def test_onnxruntime_telemetry_is_disabled():
    assert os.environ["ORT_DISABLE_TELEMETRY"] == "1"


def test_no_event_carries_secrets_as_data(call_socket, open_socket, call_path, content):
    for line in [QUESTION, "What is your budget?", "What worries you about this car?"]:
        call_socket.speak_turn(line)
    resumed_socket = open_socket(call_path)
    resumed_socket.send_event("end")

    persona = content.personas["dana-okafor"]
    secrets = [
        str(persona.budget_max),
        persona.hidden_fact.description,
        *(concern.description for concern in persona.concerns),
        *("budgetMax", "reservation", "concerns", "hiddenFact", "trust"),
    ]
    event_data = json.dumps([*call_socket.events, *resumed_socket.events])
    for turn in resumed_socket.events[0]["turns"]:
        event_data = event_data.replace(json.dumps(turn["text"]), "")
    assert [secret for secret in secrets if secret in event_data] == []
