import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle, SimpleRateThrottle, UserRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenThrottle(SimpleRateThrottle):
    """The base of every throttle: admits the request while Redis is down."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Throttle %s was skipped: %r", self.scope, error)
            return True


class WriteThrottle(FailOpenThrottle, UserRateThrottle):
    """Limits all writes together, per user or else per client address."""

    scope = "write"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)


class ScopedThrottle(FailOpenThrottle, ScopedRateThrottle):
    """Limits a view that sets `throttle_scope` to a key of DEFAULT_THROTTLE_RATES."""
