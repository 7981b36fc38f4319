from smtplib import SMTPException
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from foodtrucks.domain.event_notices import TEXTS_BY_LANGUAGE, EventNotice
from foodtrucks.models import EventParticipation
from foodtrucks.tasks.events import send_event_notice
from tests.events.festival import (
    DATES,
    FRIDAY,
    SATURDAY,
    build_event_body,
    build_operator_url,
    build_organiser_url,
    create_festival,
    create_own_appearance,
    join_event,
)
from tests.factories import ParticipationFactory, TruckFactory, UserFactory


@pytest.fixture
def invite_truck(organiser_client, run_commit_hooks):
    def post_invitation(event, truck):
        with run_commit_hooks():
            return organiser_client.post(
                f"/events/{event.id}/invitations", {"truckIds": [truck.id]}
            )

    return post_invitation


@pytest.fixture
def update_event(organiser_client, event, truck, run_commit_hooks):
    join_event(event, truck)

    def put_event(**changes):
        with run_commit_hooks():
            organiser_client.put(f"/events/{event.id}", build_event_body(**changes))

    return put_event


def list_envelopes(mailoutbox):
    return sorted((message.to, message.subject) for message in mailoutbox)


def test_invitation_reaches_each_active_owner_separately(invite_truck, event, truck, mailoutbox):
    truck.owners.add(UserFactory(email="partner@example.com"), UserFactory(is_active=False))

    invite_truck(event, truck)

    assert list_envelopes(mailoutbox) == [
        (["operator@example.com"], "Murburger is invited to Street Food Market"),
        (["partner@example.com"], "Murburger is invited to Street Food Market"),
    ]


def test_invitation_names_address_and_hours(invite_truck, event, truck, mailoutbox):
    invite_truck(event, truck)

    assert "Where: Hauptplatz 1, Graz" in mailoutbox[0].body
    assert "Fri 11 Jun 2027, 11:00–22:00" in mailoutbox[0].body


def test_invitation_html_names_address_and_hours(invite_truck, event, truck, mailoutbox):
    invite_truck(event, truck)

    html = mailoutbox[0].alternatives[0].content
    assert "Where: Hauptplatz 1, Graz<br>Fri 11 Jun 2027, 11:00–22:00" in html


def test_invitation_uses_owners_language(invite_truck, event, mailoutbox):
    invite_truck(event, TruckFactory(name="Bao Bus", owners=[UserFactory(language="de")]))

    assert mailoutbox[0].subject == "Einladung für Bao Bus: Street Food Market"
    assert "Fr., 11. Juni 2027, 11:00–22:00" in mailoutbox[0].body


def test_invitation_keeps_event_name_as_text(invite_truck, organiser, truck, mailoutbox):
    invite_truck(create_festival(organiser=organiser, name="<b>Wok</b> & {truck}\nFest"), truck)

    assert mailoutbox[0].subject == "Murburger is invited to <b>Wok</b> & {truck} Fest"
    assert "&lt;b&gt;Wok&lt;/b&gt; &amp; {truck}" in mailoutbox[0].alternatives[0].content


def test_invitation_hides_organisers_address(invite_truck, event, truck, mailoutbox):
    invite_truck(event, truck)

    assert "organiser@example.com" not in mailoutbox[0].message().as_string()


def test_repeated_invitation_sends_one_email(invite_truck, event, truck, mailoutbox):
    invite_truck(event, truck)

    invite_truck(event, truck)

    assert len(mailoutbox) == 1


def test_invitation_is_not_queued_before_commit(organiser_client, event, truck, mailoutbox):
    organiser_client.post(f"/events/{event.id}/invitations", {"truckIds": [truck.id]})

    assert mailoutbox == []


def test_invitation_succeeds_while_broker_is_down(invite_truck, event, truck):
    with patch("celery.canvas.Signature.apply_async", side_effect=OperationalError) as apply_async:
        response = invite_truck(event, truck)

    assert apply_async.call_count == 1
    assert (response.status_code, EventParticipation.objects.count()) == (204, 1)


def test_email_is_retried_after_smtp_failure(event, truck, operator):
    arguments = {"user_id": operator.id, "event_id": event.id, "truck_id": truck.id}

    with patch("foodtrucks.gateways.email.send_mail", side_effect=[SMTPException, 1]) as send_mail:
        send_event_notice.apply(
            kwargs={"notice": "invited", "dropped_dates": [], **arguments}, throw=False
        )

    assert send_mail.call_count == 2


@pytest.mark.parametrize(
    ("state", "action", "expected_subject"),
    [
        ("requested", "accept", "Murburger is confirmed for Street Food Market"),
        ("requested", "decline", "No spot for Murburger at Street Food Market"),
        ("accepted", "withdraw", "Murburger is no longer part of Street Food Market"),
    ],
)
def test_organisers_answer_reaches_operator(
    organiser_client, event, truck, run_commit_hooks, mailoutbox, state, action, expected_subject
):
    ParticipationFactory(event=event, truck=truck, state=state, requested_dates=DATES)

    with run_commit_hooks():
        organiser_client.post(build_organiser_url(event, truck, action))

    assert list_envelopes(mailoutbox) == [(["operator@example.com"], expected_subject)]


@pytest.mark.parametrize(
    ("state", "action", "expected_subject"),
    [
        ("declined", "request", "Murburger asks to join Street Food Market"),
        ("accepted", "withdraw", "Murburger has withdrawn from Street Food Market"),
    ],
)
def test_operators_action_reaches_organiser(
    operator_client, event, truck, run_commit_hooks, mailoutbox, state, action, expected_subject
):
    ParticipationFactory(event=event, truck=truck, state=state)

    with run_commit_hooks():
        operator_client.post(build_operator_url(event, truck, action), {})

    assert list_envelopes(mailoutbox) == [(["organiser@example.com"], expected_subject)]


@pytest.mark.parametrize(
    "changes", [{"closes_at": "20:00"}, {"dates": [FRIDAY, SATURDAY]}, {"lat": 47.1}]
)
def test_new_place_or_time_reaches_operator(update_event, mailoutbox, changes):
    update_event(**changes)

    assert list_envelopes(mailoutbox) == [
        (["operator@example.com"], "Street Food Market has a new place or time")
    ]


def test_new_name_and_description_send_no_email(update_event, mailoutbox):
    update_event(name="Summer Market", description="With live music.")

    assert mailoutbox == []


def test_change_notice_names_day_cancelled_by_overlap(update_event, truck, mailoutbox):
    create_own_appearance(truck, SATURDAY, start_hour=7, end_hour=11)

    update_event(opens_at="10:00")

    assert "no longer part of the event: Sat 12 Jun 2027." in mailoutbox[0].body


def test_cancellation_skips_trucks_that_declined(
    organiser_client, event, truck, run_commit_hooks, mailoutbox
):
    ParticipationFactory(event=event, truck=truck, state="invited")
    ParticipationFactory(event=event, truck=TruckFactory(owners=[UserFactory()]), state="declined")

    with run_commit_hooks():
        organiser_client.post(f"/events/{event.id}/cancel")

    assert list_envelopes(mailoutbox) == [
        (["operator@example.com"], "Street Food Market is cancelled")
    ]


@pytest.mark.parametrize("language", TEXTS_BY_LANGUAGE)
def test_language_has_texts_for_every_notice(language):
    assert set(TEXTS_BY_LANGUAGE[language].notices) == set(EventNotice)


@pytest.mark.parametrize(
    ("state", "expected_envelopes"),
    [
        (
            "accepted",
            [(["organiser@example.com"], "Murburger has withdrawn from Street Food Market")],
        ),
        ("invited", []),
    ],
)
def test_deleting_a_truck_notifies_organisers_who_expect_it(
    operator_client, event, truck, run_commit_hooks, mailoutbox, state, expected_envelopes
):
    ParticipationFactory(event=event, truck=truck, state=state)

    with run_commit_hooks():
        operator_client.delete(f"/trucks/{truck.id}")

    assert list_envelopes(mailoutbox) == expected_envelopes
