from datetime import timedelta

from django.utils import timezone

from tests.factories import GRAZ, AppearanceFactory, PushTokenFactory, UserFactory


def create_recipient(**fields):
    user = UserFactory(**{"alerts_on": True, "alert_lat": GRAZ.lat, "alert_lng": GRAZ.lng} | fields)
    PushTokenFactory(user=user)
    return user


def create_appearance_starting_in(minutes, **fields):
    return AppearanceFactory(start=timezone.now() + timedelta(minutes=minutes), **fields)
