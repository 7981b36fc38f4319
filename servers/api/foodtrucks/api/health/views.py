from django.db import DatabaseError
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.domain.errors import UnavailableError
from foodtrucks.models import SyncClock


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 when the database answers, else 503."""
        try:
            SyncClock.objects.exists()
        except DatabaseError as error:
            raise UnavailableError("The database does not answer.") from error
        return Response({"status": "ok"})
