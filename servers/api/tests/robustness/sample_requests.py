"""A successful request for each operation of the OpenAPI file."""

from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import yaml
from django.conf import settings
from django.utils import timezone

from tests.factories import GRAZ

OPENAPI_PATH = Path(settings.BASE_DIR) / "openapi.yaml"
OPENAPI_DOCUMENT = yaml.load(OPENAPI_PATH.read_text(), yaml.CSafeLoader)
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method, "path": path}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class Sample:
    """`data` is the query of a GET, else the body. `path` overrides the account's parameters."""

    data: dict = field(default_factory=dict)
    path: dict = field(default_factory=dict)


def send_sample_request(client, account, operation_id, overrides=None):
    operation = OPERATIONS[operation_id]
    sample = _build_samples(account).get(operation_id, Sample())
    url = operation["path"].format_map(account.path_parameters | sample.path)
    return getattr(client, operation["method"])(url, sample.data | (overrides or {}))


def _build_samples(account):
    """Operations that need neither a query nor a body are left out."""
    return {
        **_build_eater_samples(account),
        **_build_truck_samples(account),
        **_build_schedule_samples(account),
        **_build_event_samples(account),
    }


def _build_eater_samples(account):
    area = {**GRAZ._asdict(), "radiusKm": 10}
    truck_ids = [str(truck.id) for truck in account.other_trucks]
    alert_settings = {
        "timezone": "Europe/Vienna",
        "alertsFavouritesOnly": False,
        "quietFrom": None,
        "quietTo": None,
        "favouriteTruckIds": truck_ids,
        "hiddenTruckIds": [],
        "presentedAlerts": [],
    }
    report = {"id": uuid4(), "targetType": "truck", "targetId": truck_ids[0], "reason": "other"}
    return {
        "sync": Sample(area),
        "getDaySchedule": Sample({**area, "date": timezone.now().date()}),
        "listTruckSchedules": Sample({"ids": ",".join(truck_ids)}),
        "listUpcomingAlerts": Sample(area | alert_settings),
        "geocode": Sample({"q": "Graz"}),
        "findNearestPlace": Sample(GRAZ._asdict()),
        "findTimezone": Sample(GRAZ._asdict()),
        "updateProfile": Sample({"radiusKm": 20}),
        "registerPushToken": Sample({"token": uuid4().hex}),
        "createReport": Sample({**report, "comment": "Closed for good"}),
        "sendSignInCode": Sample({"email": account.user.email}),
    }


def _build_truck_samples(account):
    truck = {"name": "Bean Bus", "categories": ["coffee"], "status": "published"}
    return {
        "createTruck": Sample({**truck, "id": uuid4()}),
        "updateTruck": Sample({**truck, "status": "hidden", "currency": "ISK"}),
        "saveMenuItem": Sample({"name": "Espresso", "priceMinor": 250}),
        "reorderMenu": Sample({"itemIds": [dish.id for dish in reversed(account.dishes)]}),
        "createNewsPost": Sample({"id": uuid4(), "truckId": account.trucks[0].id, "body": "New"}),
        "updateNewsPost": Sample({"body": "Edited"}),
    }


def _build_schedule_samples(account):
    start = timezone.now() + timedelta(days=1)
    truck_id = account.trucks[0].id
    appearance = {
        **GRAZ._asdict(),
        "truckId": truck_id,
        "start": start,
        "end": start + timedelta(hours=3),
        "address": "Lendplatz 1, Graz",
    }
    holiday = {"startDate": timezone.now().date(), "endDate": start.date() + timedelta(weeks=12)}
    cancellation = {"id": uuid4(), "appearanceId": account.series[0].id, "scope": "following"}
    return {
        "createAppearance": Sample({**appearance, "id": uuid4()}),
        "updateAppearance": Sample({**appearance, "scope": "following"}),
        "createSeries": Sample({**appearance, "id": uuid4(), "weekCount": len(account.series) + 1}),
        "updateLiveStatus": Sample({"isSoldOut": True}),
        "createCancellation": Sample(cancellation),
        "createHoliday": Sample({**holiday, "id": uuid4(), "truckId": truck_id}),
        "restoreAppearance": Sample(path={"appearance_id": account.cancelled_appearance.id}),
    }


def _build_event_samples(account):
    day = account.event.start_date
    event = {
        **GRAZ._asdict(),
        "name": "Night Market",
        "address": "Lendplatz 1, Graz",
        "startDate": day,
        "endDate": day,
        "openingHours": [{"date": day, "opensAt": "18:00", "closesAt": "23:00"}],
    }
    draft = Sample(path={"event_id": account.draft_event.id})
    applicant = Sample(path={"truck_id": account.applicant_truck.id})
    invitation = Sample(path={"event_id": account.inviting_event.id})
    return {
        "createEvent": Sample({**event, "id": uuid4()}),
        "updateEvent": Sample(event),
        "publishEvent": draft,
        "deleteDraftEvent": draft,
        "inviteTrucks": Sample({"truckIds": [truck.id for truck in account.trucks]}),
        "acceptRequest": applicant,
        "declineRequest": applicant,
        "withdrawInvitation": Sample(path={"truck_id": account.other_trucks[0].id}),
        "acceptInvitation": invitation,
        "declineInvitation": invitation,
        "requestParticipation": Sample(path={"event_id": account.open_event.id}),
    }
