from django.utils import timezone

from foodtrucks.models import User

EATER_EMAIL = "eater@example.com"
OPERATOR_EMAIL = "operator@example.com"
ORGANISER_EMAIL = "organiser@example.com"
# Owns the trucks that OPERATOR_EMAIL does not.
FLEET_EMAIL = "fleet@example.com"


def get_or_create_user(email: str) -> User:
    user = User.objects.filter(email=email).first()
    if user is None:
        user = User.objects.create_user(email)
        user.terms_accepted_at = timezone.now()
        user.is_operator = email in (OPERATOR_EMAIL, FLEET_EMAIL)
        user.is_organiser = email == ORGANISER_EMAIL
        user.save()
    return user
