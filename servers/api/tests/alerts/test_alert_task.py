from concurrent.futures import ThreadPoolExecutor
from datetime import time, timedelta
from unittest.mock import patch

import pytest
from django.db import connection

from config.celery import app
from foodtrucks.gateways.push import get_push_gateway
from foodtrucks.models import AlertLog
from foodtrucks.tasks.alerts import send_due_alerts
from tests.alerts.helpers import create_appearance_starting_in, create_recipient
from tests.factories import GRAZ, VIENNA, FavouriteFactory, TruckFactory

pytestmark = pytest.mark.usefixtures("db", "now")


def run_task():
    """Run the task as beat does and return the number of pushes that the gateway accepted."""
    pushes_by_user_id = get_push_gateway().pushes_by_user_id
    previous_count = sum(map(len, pushes_by_user_id.values()))
    send_due_alerts.delay()
    return sum(map(len, pushes_by_user_id.values())) - previous_count


def run_task_on_own_connection(_):
    try:
        send_due_alerts()
    finally:
        connection.close()


def test_beat_schedule_names_registered_tasks():
    app.loader.import_default_modules()

    assert {entry["task"] for entry in app.conf.beat_schedule.values()} <= set(app.tasks)


def test_task_pushes_due_appearance(recipient, list_pushed_ids):
    appearance = create_appearance_starting_in(30)

    run_task()

    assert list_pushed_ids(recipient) == [str(appearance.id)]


def test_task_waits_until_30_minutes_before_start(recipient):
    create_appearance_starting_in(31)

    assert run_task() == 0


def test_second_run_sends_nothing(recipient):
    create_appearance_starting_in(30)

    assert [run_task(), run_task()] == [1, 0]


def test_task_never_sends_a_fourth_alert_in_a_day(recipient, time_machine):
    for minutes in (10, 20, 70, 80):
        create_appearance_starting_in(minutes)
    run_task()
    time_machine.shift(timedelta(hours=1))

    run_task()

    assert AlertLog.objects.filter(user=recipient).count() == 3


def test_task_reserves_an_alert_for_a_followed_truck(recipient):
    for _ in range(3):
        create_appearance_starting_in(30)
    FavouriteFactory(user=recipient, truck=create_appearance_starting_in(300).truck)

    assert run_task() == 2


@pytest.mark.parametrize("field_name", ["cancelled_at", "sold_out_at"])
def test_task_skips_cancelled_and_sold_out_appearances(recipient, now, field_name):
    create_appearance_starting_in(30, **{field_name: now})

    assert run_task() == 0


def test_task_skips_hidden_truck(recipient):
    create_appearance_starting_in(30, truck=TruckFactory(status="hidden"))

    assert run_task() == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"alerts_on": False, "alert_lat": None, "alert_lng": None},
        {"is_active": False},
        {"alerts_favourites_only": True},
        {"quiet_from": time(10), "quiet_to": time(12)},
        {"alert_lat": VIENNA.lat, "alert_lng": VIENNA.lng},
    ],
)
def test_task_applies_user_settings(fields):
    create_recipient(**fields)
    create_appearance_starting_in(30)

    run_task()

    assert not AlertLog.objects.exists()


def test_failing_send_does_not_stop_the_remaining_alerts():
    create_recipient()
    for _ in range(3):
        create_appearance_starting_in(30)

    with patch.object(get_push_gateway(), "send", side_effect=OSError) as send:
        run_task()

    assert send.call_count == 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_alert_once():
    for _ in range(20):
        create_recipient()
    for _ in range(5):
        create_appearance_starting_in(30)

    with patch.object(get_push_gateway(), "send") as send, ThreadPoolExecutor(4) as executor:
        list(executor.map(run_task_on_own_connection, range(4)))

    assert len(send.mock_calls) == AlertLog.objects.count() == 60


def test_task_uses_the_home_town_without_an_alert_point():
    create_recipient(alert_lat=None, alert_lng=None, home_town_lat=GRAZ.lat, home_town_lng=GRAZ.lng)
    create_appearance_starting_in(30)

    assert run_task() == 1
