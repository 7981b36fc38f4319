from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from foodtrucks.api.common.fields import (
    CalendarDateField,
    ClockTimeField,
)
from foodtrucks.api.common.paging import PageQuerySerializer, PageSerializer
from foodtrucks.api.common.positions import PositionSerializer
from foodtrucks.api.common.records import EventSerializer, TruckSerializer, TruckSummarySerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.images.serializers import UploadedImageUrlField
from foodtrucks.domain.event_days import MAX_EVENT_DAY_COUNT
from foodtrucks.models import EventStatus, ParticipationSide, ParticipationState
from foodtrucks.services.events import EventFields, OpeningHoursFields

INITIAL_STATUS_CHOICES = [EventStatus.DRAFT.value, EventStatus.PUBLISHED.value]


class OpeningHoursInputSerializer(CamelCaseSerializer):
    date = CalendarDateField()
    opens_at = ClockTimeField()
    closes_at = ClockTimeField(help_text="On the next day when it is not after opensAt.")


class EventUpdateSerializer(PositionSerializer):
    name = serializers.CharField(min_length=2, max_length=120)
    description = serializers.CharField(max_length=2000, allow_blank=True, default="")
    address = serializers.CharField(max_length=200)
    start_date = CalendarDateField()
    end_date = CalendarDateField()
    opening_hours = serializers.ListField(
        child=OpeningHoursInputSerializer(),
        min_length=1,
        max_length=MAX_EVENT_DAY_COUNT,
        help_text="In the timezone of lat and lng. The event is closed on dates without an entry.",
    )
    image_url = UploadedImageUrlField()


class EventCreateSerializer(EventUpdateSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(INITIAL_STATUS_CHOICES, default=EventStatus.DRAFT.value)


def build_event_fields(body: dict[str, Any]) -> EventFields:
    opening_hours = [OpeningHoursFields(**item) for item in body["opening_hours"]]
    return EventFields(**{**body, "opening_hours": opening_hours})


class EventPreviewSerializer(CamelCaseSerializer):
    event = EventSerializer(source="*")
    truck_count = serializers.IntegerField(source="accepted_count")
    trucks = serializers.SerializerMethodField(help_text="The first 4, by name.")

    @extend_schema_field(TruckSummarySerializer(many=True))
    def get_trucks(self, event: Any) -> object:
        trucks = [participation.truck for participation in event.preview_participations]
        return TruckSummarySerializer(trucks, many=True).data


class EventPreviewPageSerializer(PageSerializer):
    results = EventPreviewSerializer(many=True)


class LineupEntrySerializer(CamelCaseSerializer):
    truck = TruckSerializer(source="participation.truck")
    dates = serializers.ListField(child=serializers.DateField())


class EventDetailSerializer(CamelCaseSerializer):
    event = EventSerializer()
    lineup = LineupEntrySerializer(many=True, help_text="At most 200 accepted trucks, by name.")


class OrganisedEventQuerySerializer(PageQuerySerializer):
    has_ended = serializers.BooleanField(default=False)


class ParticipationCountsSerializer(CamelCaseSerializer):
    invited = serializers.IntegerField(source="invited_count")
    requested = serializers.IntegerField(source="requested_count")
    accepted = serializers.IntegerField(source="accepted_count")
    declined = serializers.IntegerField(source="declined_count")


class OrganisedEventSerializer(CamelCaseSerializer):
    event = EventSerializer(source="*")
    counts = ParticipationCountsSerializer(source="*")


class OrganisedEventPageSerializer(PageSerializer):
    results = OrganisedEventSerializer(many=True)


class AttendanceSerializer(CamelCaseSerializer):
    state = serializers.ChoiceField(ParticipationState.choices, source="participation.state")
    declined_by = serializers.ChoiceField(
        ParticipationSide.choices, source="participation.declined_by", allow_null=True
    )
    dates = serializers.ListField(
        child=serializers.DateField(), help_text="The days that the truck attends or asks for."
    )


class RosterEntrySerializer(AttendanceSerializer):
    truck = TruckSummarySerializer(source="participation.truck")


class EventRosterSerializer(CamelCaseSerializer):
    event = EventSerializer()
    moderated_at = serializers.DateTimeField(source="event.moderated_at", allow_null=True)
    roster = RosterEntrySerializer(many=True, help_text="Trucks in every state, by name.")
