from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.positions import PositionSerializer
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.geocoding.serializers import (
    GeocodeQuerySerializer,
    GeocodeResultSerializer,
    NearestPlaceResultSerializer,
    TimezoneSerializer,
)
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.timezones import find_timezone
from foodtrucks.selectors.geocoding import find_nearest_place, geocode_text


class GeocodeView(PublicAPIView):
    @extend_schema(
        operation_id="geocode",
        parameters=[GeocodeQuerySerializer],
        responses=GeocodeResultSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Return up to 10 towns, streets and addresses, the best match first.

        Case, accents, postcodes and unrecognised trailing words are ignored. An unknown house
        number gives its street, and an unknown street its town: see `matchType`.
        Towns: GeoNames, CC BY 4.0. Streets: © OpenStreetMap contributors, ODbL.
        """
        query = validate_query(GeocodeQuerySerializer, request)
        results = geocode_text(
            text=query["q"],
            position=Position(query["lat"], query["lng"]) if "lat" in query else None,
            towns_only=query["towns_only"],
        )
        return Response(GeocodeResultSerializer(results, many=True).data)


class NearestPlaceView(APIView):
    @extend_schema(
        operation_id="findNearestPlace",
        request=PositionSerializer,
        responses=NearestPlaceResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the nearest address within 100 m, else the town, else null.

        It stores nothing; POST keeps the exact position out of URLs.
        """
        position = Position(**validate_body(PositionSerializer, request))
        result = find_nearest_place(position=position)
        return Response(NearestPlaceResultSerializer({"result": result}).data)


class TimezoneView(APIView):
    @extend_schema(
        operation_id="findTimezone",
        request=PositionSerializer,
        responses=TimezoneSerializer,
    )
    def post(self, request: Request) -> Response:
        """Return the timezone of an appearance at this position. POST keeps it out of URLs."""
        position = Position(**validate_body(PositionSerializer, request))
        return Response(TimezoneSerializer({"timezone": find_timezone(position)}).data)
