from datetime import timedelta

from django.utils import timezone

from foodtrucks.models import Appearance
from foodtrucks.services import live_status, schedule, series
from foodtrucks.services.appearances import AppearanceFields
from tests.sync.actions.sampling import (
    DAY_OFFSETS,
    POSITIONS,
    choose_record,
    choose_truck,
    generate_id,
    generate_text,
    identify_owned_truck,
)


def _build_fields(random, truck):
    offset = timedelta(days=random.choice(DAY_OFFSETS), hours=random.choice([-1, 6, 12]))
    start = timezone.now() + offset
    return AppearanceFields(
        truck_id=truck.id,
        start=start,
        end=start + timedelta(hours=random.choice([2, 5, 18])),
        address=generate_text(random),
        **random.choice(POSITIONS)._asdict(),
    )


def _choose_appearance(random, **filters):
    recent = Appearance.objects.filter(
        truck__deleted_at=None, end__gt=timezone.now() - timedelta(days=1), **filters
    )
    return choose_record(random, recent, ordering=("start", "truck_id", "updated_at"))


def _identify_owned_appearance(appearance):
    return {"user": appearance.truck.owners.get(), "appearance_id": appearance.id}


def _choose_scope(random):
    return random.choice(list(schedule.SeriesScope))


def add_appearance(random):
    truck = choose_truck(random)
    schedule.add_appearance(
        user=truck.owners.get(),
        appearance_id=generate_id(random),
        fields=_build_fields(random, truck),
    )


def edit_appearance(random):
    appearance = _choose_appearance(random)
    fields = _build_fields(random, appearance.truck)
    schedule.edit_appearance(
        **_identify_owned_appearance(appearance), fields=fields, scope=_choose_scope(random)
    )


def remove_appearance(random):
    schedule.remove_appearance(
        **_identify_owned_appearance(_choose_appearance(random)), scope=_choose_scope(random)
    )


def cancel_appearance(random):
    schedule.cancel_appearance(
        **_identify_owned_appearance(_choose_appearance(random)),
        cancellation_id=generate_id(random),
        scope=_choose_scope(random),
    )


def restore_appearance(random):
    schedule.restore_appearance(
        **_identify_owned_appearance(_choose_appearance(random, status="cancelled"))
    )


def start_holiday(random):
    today = timezone.now().date()
    schedule.cancel_date_range(
        **identify_owned_truck(choose_truck(random)),
        cancellation_id=generate_id(random),
        start_date=today,
        end_date=today + timedelta(days=random.choice(DAY_OFFSETS)),
    )


def undo_cancellation(random):
    appearance = _choose_appearance(random, cancellation_id__isnull=False)
    schedule.undo_cancellation(
        user=appearance.truck.owners.get(), cancellation_id=appearance.cancellation_id
    )


def create_series(random):
    truck = choose_truck(random)
    series.create_series(
        user=truck.owners.get(),
        series_id=generate_id(random),
        fields=_build_fields(random, truck),
        week_count=4,
    )


def extend_series(random):
    appearance = _choose_appearance(random, series_id__isnull=False)
    series.extend_series(user=appearance.truck.owners.get(), series_id=appearance.series_id)


def update_live_status(random):
    appearance = _choose_appearance(random, start__lte=timezone.now() + timedelta(days=1))
    changes = live_status.LiveStatusChanges(
        is_checked_in=random.choice([True, False]),
        delay_minutes=random.choice([0, 15]),
        is_sold_out=random.choice([True, False]),
    )
    live_status.update_live_status(**_identify_owned_appearance(appearance), changes=changes)


def end_or_resume_appearance(random):
    appearance = _choose_appearance(random, start__lte=timezone.now())
    changes = live_status.LiveStatusChanges(is_ended=appearance.planned_end is None)
    live_status.update_live_status(**_identify_owned_appearance(appearance), changes=changes)
