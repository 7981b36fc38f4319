"""An account that has `size` of everything, as an eater, an operator and an organiser."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from foodtrucks import models
from tests import factories


@dataclass(frozen=True)
class Account:
    user: models.User
    trucks: list[models.Truck]
    other_trucks: list[models.Truck]
    dishes: list[models.MenuItem]
    series: list[models.Appearance]
    cancelled_appearance: models.Appearance
    post: models.NewsPost
    event: models.Event
    draft_event: models.Event
    applicant_truck: models.Truck
    inviting_event: models.Event
    open_event: models.Event
    passkey: models.Passkey

    @property
    def path_parameters(self):
        """A record of this account for each parameter in the paths of the OpenAPI file."""
        return {
            "appearance_id": self.series[0].id,
            "cancellation_id": self.cancelled_appearance.cancellation_id,
            "event_id": self.event.id,
            "item_id": self.dishes[0].id,
            "passkey_id": self.passkey.id,
            "post_id": self.post.id,
            "series_id": self.series[0].series_id,
            "truck_id": self.trucks[0].id,
        }


def create_account(size):
    user = factories.UserFactory()
    trucks = [_create_truck(user) for _ in range(size)]
    other_trucks = [_create_truck(factories.UserFactory()) for _ in range(size)]
    for other_truck in other_trucks:
        factories.FavouriteFactory(user=user, truck=other_truck)
        appearance = factories.AppearanceFactory(truck=other_truck)
        factories.AlertLogFactory(user=user, appearance=appearance)
        factories.PushTokenFactory(user=user)
        factories.FavouriteFactory(truck=trucks[0])

    events = [_create_event(other_trucks, organiser=user) for _ in range(size)]
    other_events = [_create_event(other_trucks) for _ in range(size)]
    for event in other_events:
        factories.ParticipationFactory(event=event, truck=trucks[0], state="invited")
    request = factories.ParticipationFactory(
        event=events[0], state="requested", requested_dates=[events[0].start_date.isoformat()]
    )

    return Account(
        user=user,
        trucks=trucks,
        other_trucks=other_trucks,
        dishes=factories.MenuItemFactory.create_batch(size + 1, truck=trucks[0]),
        series=_create_series(trucks[0], size, hour_offset=1),
        cancelled_appearance=_create_series(
            trucks[0], size, hour_offset=48, cancelled_at=timezone.now(), cancellation_id=uuid4()
        )[0],
        post=[_create_post(trucks[0]) for _ in range(size)][-1],
        event=events[0],
        draft_event=_create_event([], organiser=user, status="draft"),
        applicant_truck=request.truck,
        inviting_event=other_events[0],
        open_event=_create_event(other_trucks),
        passkey=[_create_passkey(user) for _ in range(size)][-1],
    )


def _create_truck(owner):
    truck = factories.TruckFactory(
        owners=[owner], logo=factories.ImageFactory(), cover=factories.ImageFactory()
    )
    factories.MenuItemFactory(truck=truck)
    _create_post(truck)
    return truck


def _create_post(truck):
    return factories.NewsPostFactory(truck=truck, image=factories.ImageFactory())


def _create_series(truck, week_count, *, hour_offset, **fields):
    series_id = uuid4()
    return [
        factories.AppearanceFactory(
            truck=truck,
            start=timezone.now() + timedelta(weeks=week, hours=hour_offset),
            address=f"Hauptplatz {week}",
            series_id=series_id,
            series_index=week,
            **fields,
        )
        for week in range(week_count)
    ]


def _create_event(trucks, **fields):
    start_date = timezone.now().date() + timedelta(days=4)
    event = factories.EventFactory(start_date=start_date, image=factories.ImageFactory(), **fields)
    factories.OpeningHoursFactory(event=event)
    for truck in trucks:
        factories.ParticipationFactory(event=event, truck=truck)
    return event


def _create_passkey(user):
    return user.passkeys.create(credential_id=uuid4().hex, public_key=b"", sign_count=0)
