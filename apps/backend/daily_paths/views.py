from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from calls.finalization import close_overdue_call
from config.views import get_request_user, validate_input
from daily_paths.selectors import get_path_overview
from daily_paths.serializers import (
    DailyPathQuerySerializer,
    DailyPathSerializer,
    DrillAnswerSerializer,
    DrillAttemptSerializer,
)
from daily_paths.services import open_daily_path, submit_drill_answer


class DailyPathView(APIView):
    @extend_schema(
        operation_id="getDailyPath",
        parameters=[DailyPathQuerySerializer],
        responses=DailyPathSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_request_user(request)
        query = validate_input(DailyPathQuerySerializer, request.query_params)
        close_overdue_call(user)
        path = open_daily_path(user, query.get("time_zone"))
        return Response(DailyPathSerializer(get_path_overview(path)).data)


class DrillAttemptView(APIView):
    throttle_scope = "drill_attempt"

    @extend_schema(
        operation_id="submitDrillAttempt",
        request=DrillAnswerSerializer,
        responses=DrillAttemptSerializer,
    )
    def post(self, request: Request) -> Response:
        answer = validate_input(DrillAnswerSerializer, request.data)
        result = submit_drill_answer(get_request_user(request), answer["drill_id"], answer["text"])
        return Response(DrillAttemptSerializer(result).data)
