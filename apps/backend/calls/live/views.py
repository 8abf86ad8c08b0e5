import re
from typing import Any

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from calls.live.concurrency import inference_pool
from calls.live.speech_clips import get_published_wav, publish_clip, synthesize_clip
from calls.live.speech_models import get_seller_voice_settings, get_voice_settings
from config.views import get_request_session, get_request_user, validate_input
from daily_paths.selectors import get_drill_definition
from scenarios.selectors import get_persona

BYTE_RANGE_PATTERN = re.compile(r"bytes=(?:(\d{1,15})-(\d{0,15})|-(\d{1,15}))")


class DrillSpeechQuerySerializer(serializers.Serializer[Any]):
    line = serializers.ChoiceField(["buyer", "model"])


class DrillSpeechSerializer(serializers.Serializer[Any]):
    url = serializers.CharField(help_text="A signed, short-lived path on the API's host")


class DrillSpeechView(APIView):
    throttle_scope = "drill_speech"

    @extend_schema(
        operation_id="getDrillSpeech",
        parameters=[DrillSpeechQuerySerializer],
        responses=DrillSpeechSerializer,
    )
    def get(self, request: Request, drill_id: str) -> Response:
        query = validate_input(DrillSpeechQuerySerializer, request.query_params)
        drill = get_drill_definition(get_request_user(request), drill_id)
        buyer_voice = get_persona(drill.persona_id).voice
        if query["line"] == "buyer":
            text, voice = drill.buyer_line, get_voice_settings(buyer_voice)
        else:
            text, voice = drill.model_line, get_seller_voice_settings(buyer_voice)
        clip = inference_pool.submit(synthesize_clip, text, voice).result()
        url = publish_clip(clip, get_request_session(request).id)
        return Response(DrillSpeechSerializer({"url": url}).data)


def parse_byte_range(header: str, byte_count: int) -> range | None:
    """Returns None unless `header` is one byte range, and an empty range if it is unsatisfiable."""
    match = BYTE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first_index, last_index, suffix_length = match.groups()
    if suffix_length:
        return range(max(0, byte_count - int(suffix_length)), byte_count)
    return range(int(first_index), min(int(last_index or byte_count) + 1, byte_count))


@require_safe
def serve_speech(request: HttpRequest, token: str) -> HttpResponse:
    """The signature is the only credential: the phone's players cannot be relied on to send
    headers. iOS plays a URL only if it supports range requests.
    """
    wav = get_published_wav(token)
    if wav is None:
        raise Http404
    byte_range = parse_byte_range(request.headers.get("Range", ""), len(wav))
    response = HttpResponse(content_type="audio/wav", headers={"Accept-Ranges": "bytes"})
    if byte_range is None:
        response.content = wav
    elif byte_range:
        response.status_code = 206
        response.content = wav[byte_range.start : byte_range.stop]
        response["Content-Range"] = f"bytes {byte_range.start}-{byte_range[-1]}/{len(wav)}"
    else:
        response.status_code = 416
        response["Content-Range"] = f"bytes */{len(wav)}"
    return response
