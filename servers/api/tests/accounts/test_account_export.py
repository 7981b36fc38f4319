from tests import factories
from tests.accounts.helpers import sign_in

COLLECTIONS = ["favourites", "sessions", "pushTokens", "alerts", "trucks", "events"]


def create_account_records(client, user):
    sign_in(client, user.email)
    factories.FavouriteFactory(user=user)
    factories.PushTokenFactory(user=user)
    factories.AlertLogFactory(user=user)
    factories.TruckFactory(owners=[user])
    factories.EventFactory(organiser=user)


def test_export_holds_the_profile(user_client):
    export = user_client.get("/account/export").json()

    assert export["profile"] == user_client.get("/profile").json()


def test_export_holds_only_the_records_of_the_user(api_client, user, user_client):
    create_account_records(api_client, user)
    create_account_records(api_client, factories.UserFactory())

    export = user_client.get("/account/export").json()

    assert {name: len(export[name]) for name in COLLECTIONS} == dict.fromkeys(COLLECTIONS, 1)


def test_export_names_only_published_favourites(user, user_client):
    factories.FavouriteFactory(user=user, truck__name="Murburger")
    factories.FavouriteFactory(user=user, truck__status="hidden")

    favourites = user_client.get("/account/export").json()["favourites"]

    assert [favourite["truckName"] for favourite in favourites] == ["Murburger", None]


def test_export_omits_the_value_of_a_push_token(user, user_client):
    push_token = factories.PushTokenFactory(user=user)

    assert push_token.token not in user_client.get("/account/export").text


def test_export_runs_one_query_per_collection(
    api_client, user, user_client, django_assert_num_queries
):
    create_account_records(api_client, user)
    create_account_records(api_client, user)

    with django_assert_num_queries(8):
        user_client.get("/account/export")
