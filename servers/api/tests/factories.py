"""Factories insert rows directly, as data that existed before any sync cursor was issued.

Records are public and in Graz by default.
"""

from datetime import UTC, datetime, time, timedelta

import factory
from django.utils import timezone as django_timezone
from django.utils.text import slugify
from factory.django import DjangoModelFactory

from foodtrucks import models
from foodtrucks.domain.geometry import Position
from foodtrucks.domain.search import build_search_key
from foodtrucks.domain.timezones import calculate_day_bounds

GRAZ = Position(47.0707, 15.4395)
VIENNA = Position(48.2082, 16.3738)
INITIAL_VERSION = datetime(2020, 1, 1, tzinfo=UTC)


class UserFactory(DjangoModelFactory):
    class Meta:
        model = models.User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = "!"
    timezone = "Europe/Vienna"
    terms_accepted_at = INITIAL_VERSION


class ImageFactory(DjangoModelFactory):
    class Meta:
        model = models.Image

    uploader = factory.SubFactory(UserFactory)
    file = factory.Sequence(lambda index: f"images/image{index}.webp")


class TruckFactory(DjangoModelFactory):
    """Pass `owners=[user]` to give the truck an owner."""

    class Meta:
        model = models.Truck
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Truck {index}")
    slug = factory.LazyAttribute(lambda truck: slugify(truck.name))
    name_key = factory.LazyAttribute(lambda truck: build_search_key(truck.name))
    search_key = factory.SelfAttribute("name_key")
    categories = factory.LazyFunction(lambda: ["burger"])
    status = models.TruckStatus.PUBLISHED
    updated_at = INITIAL_VERSION

    @factory.post_generation
    def owners(self, create, owners):
        if create and owners:
            self.owners.set(owners)


class MenuItemFactory(DjangoModelFactory):
    class Meta:
        model = models.MenuItem

    truck = factory.SubFactory(TruckFactory)
    sort_index = factory.Sequence(lambda index: index % 30_000)
    name = factory.Sequence(lambda index: f"Dish {index}")
    price_minor = 950


class AppearanceFactory(DjangoModelFactory):
    """Starts in one hour and lasts three. Pass `cancelled_at` for a cancelled one."""

    class Meta:
        model = models.Appearance

    truck = factory.SubFactory(TruckFactory)
    start = factory.LazyFunction(lambda: django_timezone.now() + timedelta(hours=1))
    end = factory.LazyAttribute(lambda appearance: appearance.start + timedelta(hours=3))
    timezone = "Europe/Vienna"
    lat = GRAZ.lat
    lng = GRAZ.lng
    address = "Hauptplatz 1, Graz"
    cancelled_at = None
    status = factory.LazyAttribute(
        lambda appearance: "cancelled" if appearance.cancelled_at else "scheduled"
    )
    updated_at = INITIAL_VERSION


class EventFactory(DjangoModelFactory):
    """Lasts one day, a week from now, and has no opening hours."""

    class Meta:
        model = models.Event

    name = factory.Sequence(lambda index: f"Festival {index}")
    lat = GRAZ.lat
    lng = GRAZ.lng
    address = "Hauptplatz 1, Graz"
    timezone = "Europe/Vienna"
    start_date = factory.LazyFunction(lambda: django_timezone.now().date() + timedelta(days=7))
    end_date = factory.SelfAttribute("start_date")
    ends_at = factory.LazyAttribute(
        lambda event: calculate_day_bounds(event.end_date, event.timezone)[1]
    )
    organiser = factory.SubFactory(UserFactory)
    status = models.EventStatus.PUBLISHED
    updated_at = INITIAL_VERSION


class OpeningHoursFactory(DjangoModelFactory):
    class Meta:
        model = models.OpeningHours

    event = factory.SubFactory(EventFactory)
    date = factory.SelfAttribute("event.start_date")
    opens_at = time(11)
    closes_at = time(22)


class ParticipationFactory(DjangoModelFactory):
    class Meta:
        model = models.EventParticipation

    event = factory.SubFactory(EventFactory)
    truck = factory.SubFactory(TruckFactory)
    state = models.ParticipationState.ACCEPTED
    updated_at = INITIAL_VERSION


class NewsPostFactory(DjangoModelFactory):
    class Meta:
        model = models.NewsPost

    truck = factory.SubFactory(TruckFactory)
    body = factory.Sequence(lambda index: f"News {index}")
    updated_at = INITIAL_VERSION


class FavouriteFactory(DjangoModelFactory):
    class Meta:
        model = models.Favourite

    user = factory.SubFactory(UserFactory)
    truck = factory.SubFactory(TruckFactory)


class AlertLogFactory(DjangoModelFactory):
    class Meta:
        model = models.AlertLog

    user = factory.SubFactory(UserFactory)
    appearance = factory.SubFactory(AppearanceFactory)


class PushTokenFactory(DjangoModelFactory):
    class Meta:
        model = models.PushToken

    user = factory.SubFactory(UserFactory)
    token = factory.Sequence(lambda index: f"push-token-{index}")
