from datetime import timedelta
from uuid import uuid4

import pytest

from foodtrucks.models import Report, ReportStatus
from foodtrucks.services.reports import resolve_reports
from foodtrucks.tasks.cleanup import delete_expired_data
from tests.clients import get_field_error_codes
from tests.factories import EventFactory, NewsPostFactory, TruckFactory


def build_body(target, target_type="truck", **overrides):
    return {
        "id": uuid4(),
        "targetType": target_type,
        "targetId": target.id,
        "reason": "spam",
        **overrides,
    }


@pytest.mark.parametrize(
    ("target_type", "factory"),
    [("truck", TruckFactory), ("news", NewsPostFactory), ("event", EventFactory)],
)
def test_anonymous_client_reports_public_content(api_client, target_type, factory):
    target = factory()

    response = api_client.post("/reports", build_body(target, target_type, comment="Not food"))

    assert response.status_code == 204
    assert list(Report.objects.values_list("target_type", "target_id", "comment", "status")) == [
        (target_type, target.id, "Not food", "open")
    ]


def test_report_keeps_the_text_that_was_reported(api_client):
    post = NewsPostFactory(truck__name="Murburger", body="Cheap watches")

    api_client.post("/reports", build_body(post, "news"))

    assert Report.objects.get().target_text == "Murburger\nCheap watches"


def test_repeated_report_is_stored_once(api_client):
    body = build_body(TruckFactory())
    api_client.post("/reports", body)

    response = api_client.post("/reports", body)

    assert response.status_code == 204
    assert Report.objects.count() == 1


@pytest.mark.parametrize(
    ("target_type", "factory", "attributes"),
    [
        ("truck", TruckFactory, {"status": "draft"}),
        ("news", NewsPostFactory, {"deleted": True}),
        ("event", EventFactory, {"status": "draft"}),
    ],
)
def test_report_of_private_content_is_not_found(api_client, target_type, factory, attributes):
    response = api_client.post("/reports", build_body(factory(**attributes), target_type))

    assert response.status_code == 404


def test_report_rejects_a_long_comment(api_client):
    response = api_client.post("/reports", build_body(TruckFactory(), comment="x" * 1001))

    assert get_field_error_codes(response) == {"comment": "max_length"}


def test_reports_are_throttled_per_client(api_client):
    truck = TruckFactory()

    statuses = [api_client.post("/reports", build_body(truck)).status_code for _ in range(21)]

    assert statuses == [204] * 20 + [429]


def test_only_resolved_reports_expire(api_client, now, time_machine):
    truck = TruckFactory()
    api_client.post("/reports", build_body(truck))
    resolve_reports(reports=Report.objects.all(), status=ReportStatus.DISMISSED)
    api_client.post("/reports", build_body(truck))
    time_machine.shift(timedelta(days=181))

    delete_expired_data()

    assert Report.objects.get().status == "open"


def test_cancelled_event_can_be_reported(api_client):
    response = api_client.post("/reports", build_body(EventFactory(status="cancelled"), "event"))

    assert response.status_code == 204
