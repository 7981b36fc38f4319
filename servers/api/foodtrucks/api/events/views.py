from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from foodtrucks.api.common.paging import PageQuerySerializer, fetch_page
from foodtrucks.api.common.records import EventSerializer
from foodtrucks.api.common.serializers import validate_body, validate_query
from foodtrucks.api.common.views import get_signed_in_user
from foodtrucks.api.events import serializers
from foodtrucks.selectors.events import (
    get_announced_event,
    get_organised_event,
    list_event_previews,
    list_organised_events,
)
from foodtrucks.selectors.participations import list_lineup, list_roster
from foodtrucks.services import events


class EventListView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(
        operation_id="listEvents",
        parameters=[PageQuerySerializer],
        responses=serializers.EventPreviewPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the published events that have not ended, everywhere, by start date."""
        page = fetch_page(
            list_event_previews(now=timezone.now()),
            ordering=("start_date", "id"),
            cursor=validate_query(PageQuerySerializer, request)["cursor"],
        )
        return Response(serializers.EventPreviewPageSerializer(page).data)

    @extend_schema(
        operation_id="createEvent",
        request=serializers.EventCreateSerializer,
        responses={201: EventSerializer},
    )
    def post(self, request: Request) -> Response:
        """Create an event. Publishing needs accepted terms. A repeated id updates the event."""
        body = validate_body(serializers.EventCreateSerializer, request)
        event_id, status = body.pop("id"), body.pop("status")
        event = events.create_event(
            user=get_signed_in_user(request),
            event_id=event_id,
            fields=serializers.build_event_fields(body),
            status=status,
        )
        return Response(EventSerializer(event).data, status=HTTPStatus.CREATED)


class EventDetailView(APIView):
    permission_classes = (IsAuthenticatedOrReadOnly,)

    @extend_schema(operation_id="getEvent", responses=serializers.EventDetailSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return a published or cancelled event with its accepted trucks."""
        event = get_announced_event(event_id=event_id)
        detail = {"event": event, "lineup": list_lineup(event=event)}
        return Response(serializers.EventDetailSerializer(detail).data)

    @extend_schema(
        operation_id="updateEvent",
        request=serializers.EventUpdateSerializer,
        responses=EventSerializer,
    )
    def put(self, request: Request, event_id: UUID) -> Response:
        """Edit an event. Organiser only.

        A new place or time carries over to the linked appearances that have not ended, and their
        operators get an email. Dates that remain keep their appearances; those of removed dates
        move to the added dates in order. An appearance that is left over, or that would overlap
        another of its truck, is cancelled.
        """
        body = validate_body(serializers.EventUpdateSerializer, request)
        event = events.update_event(
            user=get_signed_in_user(request),
            event_id=event_id,
            fields=serializers.build_event_fields(body),
        )
        return Response(EventSerializer(event).data)

    @extend_schema(operation_id="deleteDraftEvent", responses={204: None})
    def delete(self, request: Request, event_id: UUID) -> Response:
        """Delete a draft. A published event is cancelled instead. Organiser only."""
        events.delete_draft_event(user=get_signed_in_user(request), event_id=event_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class PublishEventView(APIView):
    @extend_schema(operation_id="publishEvent", request=None, responses=EventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Publish a draft. Needs accepted terms. Organiser only."""
        event = events.publish_event(user=get_signed_in_user(request), event_id=event_id)
        return Response(EventSerializer(event).data)


class CancelEventView(APIView):
    @extend_schema(operation_id="cancelEvent", request=None, responses=EventSerializer)
    def post(self, request: Request, event_id: UUID) -> Response:
        """Cancel an event and its appearances permanently, and email the trucks. Organiser only."""
        event = events.cancel_event(user=get_signed_in_user(request), event_id=event_id)
        return Response(EventSerializer(event).data)


class OrganisedEventListView(APIView):
    @extend_schema(
        operation_id="listOrganisedEvents",
        parameters=[serializers.OrganisedEventQuerySerializer],
        responses=serializers.OrganisedEventPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the user's upcoming events, soonest first, or ended ones, latest first."""
        query = validate_query(serializers.OrganisedEventQuerySerializer, request)
        organised = list_organised_events(user=get_signed_in_user(request))
        if query["has_ended"]:
            queryset, ordering = organised.filter(ends_at__lte=timezone.now()), "-start_date"
        else:
            queryset, ordering = organised.filter(ends_at__gt=timezone.now()), "start_date"
        page = fetch_page(queryset, ordering=(ordering, "id"), cursor=query["cursor"])
        return Response(serializers.OrganisedEventPageSerializer(page).data)


class OrganisedEventDetailView(APIView):
    @extend_schema(operation_id="getOrganisedEvent", responses=serializers.EventRosterSerializer)
    def get(self, request: Request, event_id: UUID) -> Response:
        """Return an event in any status with each truck's state. Organiser only."""
        event = get_organised_event(user=get_signed_in_user(request), event_id=event_id)
        detail = {"event": event, "roster": list_roster(event=event)}
        return Response(serializers.EventRosterSerializer(detail).data)
