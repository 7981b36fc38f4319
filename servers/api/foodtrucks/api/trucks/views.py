from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.paging import PageQuerySerializer, fetch_page
from foodtrucks.api.common.records import TruckSerializer
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.directory.views import TruckDirectoryView, TruckProfileView
from foodtrucks.api.trucks.serializers import (
    OwnedTruckPageSerializer,
    TruckCreateSerializer,
    TruckUpdateSerializer,
)
from foodtrucks.selectors.trucks import list_owned_trucks_with_counts
from foodtrucks.services.trucks import TruckFields, create_truck, delete_truck, update_truck


class TruckListView(TruckDirectoryView):
    @extend_schema(
        operation_id="createTruck", request=TruckCreateSerializer, responses={201: TruckSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a truck and grant the operator role. The owner's repeat updates that truck.

        Errors: `id_taken`, `image_not_found`, and `terms_not_accepted` when `status` is published.
        """
        body = validate_body(TruckCreateSerializer, request)
        truck_id = body.pop("id")
        truck = create_truck(
            user=get_signed_in_user(request), truck_id=truck_id, fields=TruckFields(**body)
        )
        return Response(TruckSerializer(truck).data, status=HTTPStatus.CREATED)


class TruckDetailView(TruckProfileView):
    @extend_schema(
        operation_id="updateTruck", request=TruckUpdateSerializer, responses=TruckSerializer
    )
    def put(self, request: Request, truck_id: UUID) -> Response:
        """Replace an owned truck's profile. Omitted optional fields are cleared.

        Errors: `image_not_found`, and `terms_not_accepted` or `removed_by_staff` when `status` is
        published.
        """
        fields = TruckFields(**validate_body(TruckUpdateSerializer, request))
        truck = update_truck(user=get_signed_in_user(request), truck_id=truck_id, fields=fields)
        return Response(TruckSerializer(truck).data)

    @extend_schema(operation_id="deleteTruck", responses={204: None})
    def delete(self, request: Request, truck_id: UUID) -> Response:
        """Delete an owned truck with its future appearances, menu, news and participations."""
        delete_truck(user=get_signed_in_user(request), truck_id=truck_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class OwnedTruckListView(APIView):
    @extend_schema(
        operation_id="listOwnedTrucks",
        parameters=[PageQuerySerializer],
        responses=OwnedTruckPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the user's trucks by name, including drafts and hidden ones."""
        query = validate_query(PageQuerySerializer, request)
        trucks = list_owned_trucks_with_counts(user=get_signed_in_user(request), now=timezone.now())
        page = fetch_page(trucks, ordering=("name_key", "id"), cursor=query["cursor"])
        return Response(OwnedTruckPageSerializer(page).data)
