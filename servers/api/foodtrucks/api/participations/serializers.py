from rest_framework import serializers

from foodtrucks.api.common.fields import CalendarDateField
from foodtrucks.api.common.paging import PageSerializer
from foodtrucks.api.common.records import AppearanceSerializer, EventSerializer
from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.api.events.serializers import AttendanceSerializer
from foodtrucks.domain.event_days import MAX_EVENT_DAY_COUNT
from foodtrucks.models import ParticipationState
from foodtrucks.selectors.participations import DayAvailability
from foodtrucks.services.participations import MAX_TRUCK_COUNT

MAX_REPLACED_APPEARANCE_COUNT = 500


class InvitationsSerializer(CamelCaseSerializer):
    truck_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_TRUCK_COUNT
    )


class DaySelectionSerializer(CamelCaseSerializer):
    dates = serializers.ListField(
        child=CalendarDateField(),
        min_length=1,
        max_length=MAX_EVENT_DAY_COUNT,
        required=False,
        help_text="Defaults to every day that has not ended.",
    )
    replaced_appearance_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_REPLACED_APPEARANCE_COUNT,
        required=False,
        help_text="The truck's appearances to cancel where they overlap one of dates.",
    )


class TruckParticipationSerializer(AttendanceSerializer):
    event = EventSerializer(source="participation.event")


class TruckParticipationPageSerializer(PageSerializer):
    results = TruckParticipationSerializer(many=True)
    invitation_count = serializers.IntegerField(help_text="Unanswered, on all pages.")


class DayAvailabilitySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    is_booked = serializers.SerializerMethodField()
    conflicts = AppearanceSerializer(many=True)

    def get_is_booked(self, day: DayAvailability) -> bool:
        return bool(day.linked_appearances)


class EventAvailabilitySerializer(CamelCaseSerializer):
    event = EventSerializer()
    state = serializers.ChoiceField(ParticipationState.choices, allow_null=True)
    requested_dates = serializers.ListField(child=serializers.DateField())
    days = DayAvailabilitySerializer(many=True, help_text="The days that have not ended.")
