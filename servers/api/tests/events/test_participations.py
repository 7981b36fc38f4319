import pytest

from foodtrucks.models import Appearance, EventParticipation
from foodtrucks.services import participations
from tests.clients import get_field_error_codes
from tests.events.festival import (
    DATES,
    FRIDAY,
    SATURDAY,
    SUNDAY,
    build_instant,
    build_operator_url,
    build_organiser_url,
    build_periods,
    create_own_appearance,
    join_event,
    list_periods,
)
from tests.factories import ParticipationFactory, TruckFactory


@pytest.fixture
def accept_invitation(operator_client, event, truck):
    ParticipationFactory(event=event, truck=truck, state="invited")
    return lambda **body: operator_client.post(build_operator_url(event, truck, "accept"), body)


@pytest.fixture
def send_request(operator_client, event, truck):
    return lambda **body: operator_client.post(build_operator_url(event, truck, "request"), body)


@pytest.fixture
def accept_request(organiser_client, event, truck):
    return lambda: organiser_client.post(build_organiser_url(event, truck, "accept"))


def invite_trucks(client, event, trucks):
    return client.post(
        f"/events/{event.id}/invitations", {"truckIds": [item.id for item in trucks]}
    )


def get_status(appearance):
    return Appearance.objects.get(id=appearance.id).status


def test_invite_trucks_invites_forty_at_once(organiser_client, event):
    invite_trucks(organiser_client, event, TruckFactory.create_batch(40))

    assert event.participations.filter(state="invited").count() == 40


def test_invite_trucks_with_unpublished_truck_invites_none(organiser_client, event, truck):
    response = invite_trucks(organiser_client, event, [truck, TruckFactory(status="draft")])

    assert get_field_error_codes(response) == {"truckIds": "truck_not_found"}
    assert not EventParticipation.objects.exists()


def test_invite_trucks_rejects_more_than_the_limit(organiser_client, event, monkeypatch):
    monkeypatch.setattr(participations, "MAX_TRUCK_COUNT", 2)
    ParticipationFactory(event=event)

    response = invite_trucks(organiser_client, event, TruckFactory.create_batch(2))

    assert response.json()["code"] == "event_full"


def test_accept_creates_an_appearance_per_day(accept_invitation, event):
    accept_invitation()

    assert list_periods(event) == build_periods(DATES)


def test_accept_places_appearances_at_the_event(accept_invitation, event):
    accept_invitation(dates=[FRIDAY])

    appearance = Appearance.objects.get()
    assert (appearance.position, appearance.address, appearance.place_label) == (
        event.position,
        event.address,
        event.name,
    )


def test_accept_creates_only_picked_days(accept_invitation, event):
    accept_invitation(dates=[FRIDAY, SUNDAY])

    assert list_periods(event) == build_periods([FRIDAY, SUNDAY])


def test_accept_repeat_keeps_the_appearances(accept_invitation):
    accept_invitation()
    original_ids = set(Appearance.objects.values_list("id"))

    accept_invitation()

    assert set(Appearance.objects.values_list("id")) == original_ids


def test_accept_during_the_event_skips_ended_days(accept_invitation, event, time_machine):
    time_machine.move_to(build_instant(SATURDAY, 15))

    accept_invitation()

    assert list_periods(event) == build_periods([SATURDAY, SUNDAY])


def test_accept_rejects_date_outside_the_event(accept_invitation):
    response = accept_invitation(dates=["2027-06-14"])

    assert get_field_error_codes(response) == {"dates": "event_days_changed"}


def test_accept_names_unresolved_conflicts(accept_invitation, truck):
    create_own_appearance(truck, SATURDAY)

    response = accept_invitation()

    assert response.status_code == 409
    assert response.json()["details"] == {"conflictingDates": [SATURDAY]}


def test_accept_with_unresolved_conflict_keeps_the_invitation(accept_invitation, truck):
    create_own_appearance(truck, SATURDAY)

    accept_invitation()

    assert EventParticipation.objects.get().state == "invited"


def test_accept_cancels_replaced_appearance(accept_invitation, event, truck):
    own = create_own_appearance(truck, SATURDAY)

    accept_invitation(replacedAppearanceIds=[own.id])

    assert (get_status(own), list_periods(event)) == ("cancelled", build_periods(DATES))


def test_accept_keeps_own_appearance_on_skipped_day(accept_invitation, truck):
    own = create_own_appearance(truck, SATURDAY)

    accept_invitation(dates=[FRIDAY], replacedAppearanceIds=[own.id])

    assert get_status(own) == "scheduled"


def test_accept_never_cancels_appearance_of_another_truck(accept_invitation):
    foreign = create_own_appearance(TruckFactory(), SATURDAY)

    accept_invitation(replacedAppearanceIds=[foreign.id])

    assert get_status(foreign) == "scheduled"


def test_accept_allows_back_to_back_appearance(accept_invitation, truck):
    create_own_appearance(truck, SATURDAY, start_hour=7, end_hour=11)

    assert accept_invitation().status_code == 204


def test_changing_days_cancels_unselected_days(accept_invitation, event):
    accept_invitation(dates=[FRIDAY, SATURDAY])

    accept_invitation(dates=[SATURDAY, SUNDAY])

    assert list_periods(event) == build_periods([SATURDAY, SUNDAY])
    assert list_periods(event, "cancelled") == build_periods([FRIDAY])


def test_selecting_a_day_again_leaves_no_cancelled_duplicate(accept_invitation, event):
    accept_invitation()
    accept_invitation(dates=[SATURDAY])

    accept_invitation()

    assert list_periods(event, "cancelled") == []


def test_request_leaves_the_schedule_unchanged(send_request, truck):
    own = create_own_appearance(truck, SATURDAY)

    send_request(replacedAppearanceIds=[own.id])

    assert list(Appearance.objects.values_list("id", "status")) == [(own.id, "scheduled")]


def test_request_rejects_unresolved_conflict(send_request, truck):
    create_own_appearance(truck, SATURDAY)

    assert send_request().json()["code"] == "event_day_conflict"


def test_request_rejects_unpublished_truck(operator_client, operator, event):
    draft_truck = TruckFactory(owners=[operator], status="draft")

    response = operator_client.post(build_operator_url(event, draft_truck, "request"), {})

    assert response.json()["code"] == "truck_not_published"


def test_accept_request_creates_requested_days(send_request, accept_request, event):
    send_request(dates=[SUNDAY])

    accept_request()

    assert list_periods(event) == build_periods([SUNDAY])


def test_accept_request_cancels_appearance_offered_by_operator(send_request, accept_request, truck):
    own = create_own_appearance(truck, SATURDAY)
    send_request(replacedAppearanceIds=[own.id])

    accept_request()

    assert get_status(own) == "cancelled"


def test_accept_request_skips_day_with_new_conflict(send_request, accept_request, event, truck):
    send_request()
    own = create_own_appearance(truck, SATURDAY)

    accept_request()

    assert (get_status(own), list_periods(event)) == ("scheduled", build_periods([FRIDAY, SUNDAY]))


def test_accept_request_rejects_truck_without_free_day(send_request, accept_request, truck):
    send_request(dates=[SATURDAY])
    create_own_appearance(truck, SATURDAY)

    assert accept_request().json()["code"] == "truck_not_available"


def test_withdraw_cancels_only_appearances_that_have_not_ended(
    operator_client, event, truck, time_machine
):
    join_event(event, truck)
    time_machine.move_to(build_instant(SATURDAY, 15))

    operator_client.post(build_operator_url(event, truck, "withdraw"))

    assert list_periods(event, "cancelled") == build_periods([SATURDAY, SUNDAY])


def test_removing_a_truck_keeps_other_trucks_appearances(organiser_client, operator, event, truck):
    other_truck = TruckFactory(owners=[operator])
    join_event(event, truck)
    join_event(event, other_truck)

    organiser_client.post(build_organiser_url(event, truck, "withdraw"))

    scheduled = Appearance.objects.filter(status="scheduled")
    assert set(scheduled.values_list("truck_id", flat=True)) == {other_truck.id}


def test_organiser_accepts_invitation_of_own_truck_as_operator(organiser_client, organiser, event):
    own_truck = TruckFactory(owners=[organiser])
    invite_trucks(organiser_client, event, [own_truck])

    organiser_client.post(build_operator_url(event, own_truck, "accept"), {})

    assert EventParticipation.objects.get().state == "accepted"
