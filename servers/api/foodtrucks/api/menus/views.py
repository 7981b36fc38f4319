from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.records import TruckSerializer
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.menus.serializers import MenuItemWriteSerializer, MenuOrderSerializer
from foodtrucks.services.menus import MenuItemFields, delete_menu_item, reorder_menu, save_menu_item


class MenuItemDetailView(APIView):
    @extend_schema(
        operation_id="saveMenuItem", request=MenuItemWriteSerializer, responses=TruckSerializer
    )
    def put(self, request: Request, truck_id: UUID, item_id: UUID) -> Response:
        """Replace a dish of an owned truck, or append it under a client-generated id.

        Errors: `menu_full` beyond 60 dishes, `id_taken`.
        """
        fields = MenuItemFields(**validate_body(MenuItemWriteSerializer, request))
        truck = save_menu_item(
            user=get_signed_in_user(request), truck_id=truck_id, item_id=item_id, fields=fields
        )
        return Response(TruckSerializer(truck).data)

    @extend_schema(operation_id="deleteMenuItem", responses={200: TruckSerializer})
    def delete(self, request: Request, truck_id: UUID, item_id: UUID) -> Response:
        """Remove a dish from an owned truck's menu, if it is there."""
        truck = delete_menu_item(
            user=get_signed_in_user(request), truck_id=truck_id, item_id=item_id
        )
        return Response(TruckSerializer(truck).data)


class MenuOrderView(APIView):
    @extend_schema(
        operation_id="reorderMenu", request=MenuOrderSerializer, responses=TruckSerializer
    )
    def put(self, request: Request, truck_id: UUID) -> Response:
        """Sort an owned truck's menu. Unknown ids are ignored, and unlisted dishes go last."""
        body = validate_body(MenuOrderSerializer, request)
        truck = reorder_menu(user=get_signed_in_user(request), truck_id=truck_id, **body)
        return Response(TruckSerializer(truck).data)
