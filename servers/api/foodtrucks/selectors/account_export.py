from django.db.models import Case, When

from foodtrucks.models import TruckStatus, User


def collect_account_data(*, user: User) -> dict[str, object]:
    """Return every record that refers to `user`, grouped by kind."""
    public_truck_name = Case(When(truck__status=TruckStatus.PUBLISHED, then="truck__name"))
    return {
        "created_at": user.created_at,
        "profile": user,
        "favourites": user.favourites.annotate(truck_name=public_truck_name).order_by("id"),
        "passkeys": user.passkeys.order_by("created_at"),
        "sessions": user.sessions.order_by("created_at"),
        "push_tokens": user.push_tokens.order_by("created_at"),
        "alerts": user.alert_logs.order_by("sent_at"),
        "trucks": user.trucks.order_by("name"),
        "events": user.events.order_by("start_date"),
    }
