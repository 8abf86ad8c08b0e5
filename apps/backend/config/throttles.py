from typing import TYPE_CHECKING

import structlog
from redis.exceptions import RedisError
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = structlog.get_logger(__name__)


class FailOpenScopedThrottle(ScopedRateThrottle):
    """Limits views that set `throttle_scope`, and allows the request while Redis is down."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            logger.warning("throttle_cache_unavailable")
            return True
