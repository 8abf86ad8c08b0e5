import io

import pytest

from accounts.sessions import authenticate_access_token, create_session, revoke_session
from calls.live.speech_clips import local_cache, publish_clip, synthesize_clip
from speech.audio import read_audio
from speech.synthesis import VoiceSettings


@pytest.fixture
def clip():
    return synthesize_clip("Good morning.", VoiceSettings("slt"))


@pytest.fixture
def speech_url(clip, access_token):
    return publish_clip(clip, authenticate_access_token(access_token).id)


def test_url_serves_whole_uncacheable_wav(client, clip, speech_url):
    response = client.get(speech_url)

    assert response.content == clip.wav
    assert response["Content-Type"] == "audio/wav"
    assert response["Content-Length"] == str(len(clip.wav))
    assert response["Cache-Control"] == "no-store"


def test_url_is_served_by_another_worker(client, clip, speech_url):
    local_cache.clear()

    assert client.get(speech_url).content == clip.wav


@pytest.mark.parametrize(
    ("header", "expected_slice"),
    [
        ("bytes=0-1", slice(0, 2)),
        ("bytes=44-", slice(44, None)),
        ("bytes=44-99999999", slice(44, None)),
        ("bytes=-10", slice(-10, None)),
    ],
)
def test_range_request_gets_partial_content(client, clip, speech_url, header, expected_slice):
    response = client.get(speech_url, headers={"Range": header})

    assert (response.status_code, response.content) == (206, clip.wav[expected_slice])


def test_partial_content_states_its_range(client, clip, speech_url):
    response = client.get(speech_url, headers={"Range": "bytes=0-1"})

    assert response["Content-Range"] == f"bytes 0-1/{len(clip.wav)}"


@pytest.mark.parametrize(
    ("header", "expected_status_code"),
    [("bytes=99999999-", 416), ("bytes=-0", 416), ("bytes=0-1,4-5", 200), ("lines=1-2", 200)],
)
def test_unusable_range_is_refused_or_ignored(client, speech_url, header, expected_status_code):
    assert client.get(speech_url, headers={"Range": header}).status_code == expected_status_code


def test_url_expires_after_two_minutes(client, speech_url, clock):
    clock.shift(121)

    assert client.get(speech_url).status_code == 404


def test_call_url_is_refused_after_sign_out(client, open_socket, call_path, user):
    tokens = create_session(user)
    url = open_socket(call_path, tokens.access_token).get_events("speech")[0]["url"]
    status_code_before = client.get(url).status_code

    revoke_session(tokens.refresh_token)

    assert (status_code_before, client.get(url).status_code) == (200, 404)


def test_drill_url_is_refused_after_account_deletion(client, api_client, drill_id):
    url = api_client.get(f"/drills/{drill_id}/speech?line=buyer").json()["url"]

    api_client.delete("/me")

    assert client.get(url).status_code == 404


def test_url_cannot_be_moved_to_another_users_session(client, speech_url, user, other_user):
    create_session(other_user)
    url = speech_url.replace(str(user.sessions.get().id), str(other_user.sessions.get().id))

    assert client.get(url).status_code == 404


def test_unsigned_url_is_refused(client, clip, speech_url):
    assert client.get(f"/speech/{clip.cache_key}.wav").status_code == 404


def test_signature_of_another_clip_is_refused(client, clip, speech_url):
    other_clip = synthesize_clip("Good evening.", VoiceSettings("slt"))

    assert client.get(speech_url.replace(clip.cache_key, other_clip.cache_key)).status_code == 404


@pytest.mark.parametrize("line", ["buyer", "model"])
def test_drill_line_has_playable_url(api_client, client, drill_id, line):
    url = api_client.get(f"/drills/{drill_id}/speech", {"line": line}).json()["url"]

    assert abs(read_audio(io.BytesIO(client.get(url).content))).max() > 0.1


def test_unknown_drill_line_is_refused(api_client, drill_id):
    assert api_client.get(f"/drills/{drill_id}/speech", {"line": "other"}).status_code == 400


def test_drill_speech_is_refused_to_other_user(other_api_client, drill_id):
    assert other_api_client.get(f"/drills/{drill_id}/speech?line=buyer").status_code == 404
