import uuid
from typing import ClassVar, NamedTuple

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone as django_timezone

from foodtrucks.domain.email_addresses import normalise_email_address
from foodtrucks.domain.geometry import Position

MIN_RADIUS_KM = 1
MAX_RADIUS_KM = 50
DEFAULT_RADIUS_KM = 10


class Role(models.TextChoices):
    EATER = "eater"
    OPERATOR = "operator"
    ORGANISER = "organiser"


class HomeTown(NamedTuple):
    name: str
    lat: float
    lng: float
    country_code: str
    place_id: str


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None = None) -> "User":
        """Create a user. Without `password`, the user cannot sign in to the admin."""
        user = self.model(email=normalise_email_address(email))
        user.set_password(password)
        user.save()
        return user

    def get_by_natural_key(self, username: str | None) -> "User":
        """Let staff type their address in any case on the admin's login page."""
        return self.get(email=(username or "").lower())

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        user = self.create_user(email, password)
        user.is_staff = True
        user.is_superuser = True
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True, help_text="Cleared to suspend the account.")
    is_staff = models.BooleanField(default=False)
    is_operator = models.BooleanField(default=False)
    is_organiser = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=django_timezone.now, editable=False)
    terms_accepted_at = models.DateTimeField(null=True, blank=True)

    has_saved_settings = models.BooleanField(default=False)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="en")
    timezone = models.CharField(max_length=64, default="UTC")
    radius_km = models.PositiveSmallIntegerField(default=DEFAULT_RADIUS_KM)

    home_town_name = models.CharField(max_length=200, blank=True)
    home_town_lat = models.FloatField(null=True, blank=True)
    home_town_lng = models.FloatField(null=True, blank=True)
    home_town_country_code = models.CharField(max_length=2, blank=True)
    home_town_place_id = models.CharField(max_length=64, blank=True)

    alerts_on = models.BooleanField(default=False)
    alerts_favourites_only = models.BooleanField(default=False)
    quiet_from = models.TimeField(null=True, blank=True)
    quiet_to = models.TimeField(null=True, blank=True)
    alert_lat = models.FloatField(null=True, blank=True)
    alert_lng = models.FloatField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(Lower("email"), name="user_email_unique_ignoring_case"),
            models.CheckConstraint(
                name="user_radius_in_range",
                condition=Q(radius_km__range=(MIN_RADIUS_KM, MAX_RADIUS_KM)),
            ),
            models.CheckConstraint(
                name="user_home_town_complete",
                condition=Q(home_town_lat__isnull=True, home_town_lng__isnull=True)
                | Q(home_town_lat__isnull=False, home_town_lng__isnull=False),
            ),
            models.CheckConstraint(
                name="user_quiet_hours_complete",
                condition=Q(quiet_from__isnull=True, quiet_to__isnull=True)
                | Q(quiet_from__isnull=False, quiet_to__isnull=False),
            ),
            models.CheckConstraint(
                name="user_alert_point_requires_alerts",
                condition=Q(alert_lat__isnull=True, alert_lng__isnull=True)
                | Q(alerts_on=True, alert_lat__isnull=False, alert_lng__isnull=False),
            ),
        ]

    @property
    def home_town(self) -> HomeTown | None:
        if self.home_town_lat is None or self.home_town_lng is None:
            return None
        return HomeTown(
            name=self.home_town_name,
            lat=self.home_town_lat,
            lng=self.home_town_lng,
            country_code=self.home_town_country_code,
            place_id=self.home_town_place_id,
        )

    @home_town.setter
    def home_town(self, town: HomeTown | None) -> None:
        self.home_town_name = town.name if town else ""
        self.home_town_lat = town.lat if town else None
        self.home_town_lng = town.lng if town else None
        self.home_town_country_code = town.country_code if town else ""
        self.home_town_place_id = town.place_id if town else ""

    @property
    def alert_point(self) -> Position | None:
        if self.alert_lat is None or self.alert_lng is None:
            return None
        return Position(self.alert_lat, self.alert_lng)

    @alert_point.setter
    def alert_point(self, point: Position | None) -> None:
        self.alert_lat, self.alert_lng = point or (None, None)

    @property
    def roles(self) -> list[Role]:
        is_granted = {
            Role.EATER: True,
            Role.OPERATOR: self.is_operator,
            Role.ORGANISER: self.is_organiser,
        }
        return [role for role in Role if is_granted[role]]
