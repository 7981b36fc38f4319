from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.paging import PageQuerySerializer, fetch_page
from foodtrucks.api.common.serializers import validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.favourites.serializers import FavouritePageSerializer
from foodtrucks.selectors.favourites import list_favourites
from foodtrucks.services.favourites import add_favourite, remove_favourite

FAVOURITES_PAGE_SIZE = 200


class FavouriteListView(APIView):
    @extend_schema(
        operation_id="listFavourites",
        parameters=[PageQuerySerializer],
        responses=FavouritePageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the trucks that the user follows, oldest first, without deleted ones."""
        page = fetch_page(
            list_favourites(user=get_signed_in_user(request)),
            ordering=("id",),
            cursor=validate_query(PageQuerySerializer, request)["cursor"],
            page_size=FAVOURITES_PAGE_SIZE,
        )
        return Response(FavouritePageSerializer(page).data)


class FavouriteDetailView(APIView):
    @extend_schema(operation_id="addFavourite", request=None, responses={204: None})
    def put(self, request: Request, truck_id: UUID) -> Response:
        """Follow the truck. Error: `truck_gone` (404) for an unknown or deleted truck."""
        add_favourite(user=get_signed_in_user(request), truck_id=truck_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="removeFavourite", responses={204: None})
    def delete(self, request: Request, truck_id: UUID) -> Response:
        """Unfollow the truck. Succeeds also when it was not followed."""
        remove_favourite(user=get_signed_in_user(request), truck_id=truck_id)
        return Response(status=HTTPStatus.NO_CONTENT)
