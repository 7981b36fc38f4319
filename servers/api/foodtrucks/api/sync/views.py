from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.common.serializers import validate_query
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.sync.responses import build_sync_response
from foodtrucks.api.sync.serializers import SyncQuerySerializer, SyncResponseSerializer


class SyncView(PublicAPIView):
    @extend_schema(
        operation_id="sync", parameters=[SyncQuerySerializer], responses=SyncResponseSerializer
    )
    def get(self, request: Request) -> Response:
        """Return a snapshot of an area, or its changes since a cursor.

        A snapshot holds the area's appearances of the next 14 days, its events with their
        accepted participations, the newest 100 posts of all trucks, and the trucks that these
        refer to. A cursor from another area or older than 14 days gets a snapshot.
        """
        query = validate_query(SyncQuerySerializer, request)
        return Response(build_sync_response(area=query["area"], previous=query["since"]))
