"""Every action, from every state, by each kind of user."""

import pytest

from foodtrucks.models import EventParticipation
from tests.events.festival import DATES, build_operator_url, build_organiser_url, create_festival
from tests.factories import ParticipationFactory

# (side, action, state before) -> (status code, state after). None is no participation.
TRANSITIONS = {
    ("organiser", "invite", None): (204, "invited"),
    ("organiser", "invite", "invited"): (204, "invited"),
    ("organiser", "invite", "requested"): (204, "requested"),
    ("organiser", "invite", "accepted"): (204, "accepted"),
    ("organiser", "invite", "declined"): (204, "invited"),
    ("organiser", "accept", None): (404, None),
    ("organiser", "accept", "invited"): (403, "invited"),
    ("organiser", "accept", "requested"): (204, "accepted"),
    ("organiser", "accept", "accepted"): (204, "accepted"),
    ("organiser", "accept", "declined"): (409, "declined"),
    ("organiser", "decline", None): (404, None),
    ("organiser", "decline", "invited"): (403, "invited"),
    ("organiser", "decline", "requested"): (204, "declined"),
    ("organiser", "decline", "accepted"): (409, "accepted"),
    ("organiser", "decline", "declined"): (204, "declined"),
    ("organiser", "withdraw", None): (204, None),
    ("organiser", "withdraw", "invited"): (204, None),
    ("organiser", "withdraw", "requested"): (403, "requested"),
    ("organiser", "withdraw", "accepted"): (204, "declined"),
    ("organiser", "withdraw", "declined"): (204, "declined"),
    ("operator", "request", None): (204, "requested"),
    ("operator", "request", "invited"): (409, "invited"),
    ("operator", "request", "requested"): (204, "requested"),
    ("operator", "request", "accepted"): (409, "accepted"),
    ("operator", "request", "declined"): (204, "requested"),
    ("operator", "accept", None): (404, None),
    ("operator", "accept", "invited"): (204, "accepted"),
    ("operator", "accept", "requested"): (403, "requested"),
    ("operator", "accept", "accepted"): (204, "accepted"),
    ("operator", "accept", "declined"): (409, "declined"),
    ("operator", "decline", None): (404, None),
    ("operator", "decline", "invited"): (204, "declined"),
    ("operator", "decline", "requested"): (403, "requested"),
    ("operator", "decline", "accepted"): (409, "accepted"),
    ("operator", "decline", "declined"): (204, "declined"),
    ("operator", "withdraw", None): (204, None),
    ("operator", "withdraw", "invited"): (403, "invited"),
    ("operator", "withdraw", "requested"): (204, None),
    ("operator", "withdraw", "accepted"): (204, "declined"),
    ("operator", "withdraw", "declined"): (204, "declined"),
}
STATE_CHANGES = [key for key, (_, state_after) in TRANSITIONS.items() if state_after != key[2]]
OTHER_SIDE = {"organiser": "operator", "operator": "organiser"}


@pytest.fixture
def clients(organiser_client, operator_client):
    return {"organiser": organiser_client, "operator": operator_client}


def create_participation(event, truck, state):
    if state:
        ParticipationFactory(event=event, truck=truck, state=state, requested_dates=DATES)


def send_action(client, side, action, event, truck):
    if action == "invite":
        return client.post(f"/events/{event.id}/invitations", {"truckIds": [truck.id]})
    build_url = build_organiser_url if side == "organiser" else build_operator_url
    return client.post(build_url(event, truck, action), {})


def get_state():
    return EventParticipation.objects.values_list("state", flat=True).first()


@pytest.mark.parametrize(("side", "action", "state"), TRANSITIONS)
def test_transition_by_its_side(clients, event, truck, side, action, state):
    create_participation(event, truck, state)

    response = send_action(clients[side], side, action, event, truck)

    assert (response.status_code, get_state()) == TRANSITIONS[side, action, state]


@pytest.mark.parametrize(("side", "action", "state"), STATE_CHANGES)
def test_transition_rejects_other_side(clients, event, truck, side, action, state):
    create_participation(event, truck, state)

    response = send_action(clients[OTHER_SIDE[side]], side, action, event, truck)

    assert (response.status_code, get_state()) == (403, state)


@pytest.mark.parametrize(("side", "action", "state"), STATE_CHANGES)
def test_transition_rejects_unrelated_user(user_client, event, truck, side, action, state):
    create_participation(event, truck, state)

    response = send_action(user_client, side, action, event, truck)

    assert (response.status_code, get_state()) == (403, state)


@pytest.mark.parametrize(("side", "action", "state"), STATE_CHANGES)
def test_transition_requires_sign_in(api_client, event, truck, side, action, state):
    create_participation(event, truck, state)

    response = send_action(api_client, side, action, event, truck)

    assert (response.status_code, get_state()) == (401, state)


@pytest.mark.parametrize(("side", "action", "state"), STATE_CHANGES)
def test_transition_rejects_cancelled_event(clients, organiser, truck, side, action, state):
    event = create_festival(organiser=organiser, status="cancelled")
    create_participation(event, truck, state)

    response = send_action(clients[side], side, action, event, truck)

    assert (response.json()["code"], get_state()) == ("event_cancelled", state)


@pytest.mark.parametrize(("side", "action", "state"), STATE_CHANGES)
def test_transition_rejects_ended_event(clients, event, truck, time_machine, side, action, state):
    create_participation(event, truck, state)
    time_machine.move_to(event.ends_at)

    response = send_action(clients[side], side, action, event, truck)

    assert (response.json()["code"], get_state()) == ("event_ended", state)


@pytest.mark.parametrize(
    ("side", "action", "expected_code"),
    [("organiser", "invite", "event_not_published"), ("operator", "request", "not_found")],
)
def test_proposal_requires_published_event(clients, organiser, truck, side, action, expected_code):
    draft = create_festival(organiser=organiser, status="draft")

    response = send_action(clients[side], side, action, draft, truck)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("side", "action", "state"), [key for key in STATE_CHANGES if TRANSITIONS[key][1] == "declined"]
)
def test_decline_records_its_side(clients, event, truck, side, action, state):
    create_participation(event, truck, state)

    send_action(clients[side], side, action, event, truck)

    assert EventParticipation.objects.get().declined_by == side
