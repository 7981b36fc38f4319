from foodtrucks.models import User
from foodtrucks.services.terms import accept_terms

EATER_EMAIL = "eater@example.com"
OPERATOR_EMAIL = "operator@example.com"
ORGANISER_EMAIL = "organiser@example.com"
# Owns the trucks that OPERATOR_EMAIL does not.
FLEET_EMAIL = "fleet@example.com"

OPERATOR_TRUCK_NAMES = ("Murburger", "Bohnenbus")


def get_owner(truck_name: str) -> User:
    return get_or_create_user(OPERATOR_EMAIL if truck_name in OPERATOR_TRUCK_NAMES else FLEET_EMAIL)


def get_or_create_user(email: str) -> User:
    user = User.objects.filter(email=email).first()
    if user is None:
        user = User.objects.create_user(email)
        accept_terms(user=user)
    return user
