from foodtrucks.models.alerts import AlertLog, PushToken
from foodtrucks.models.appearances import Appearance, AppearanceStatus
from foodtrucks.models.credentials import (
    DeviceSession,
    EmailVerification,
    Passkey,
    PasskeyChallenge,
)
from foodtrucks.models.events import (
    Event,
    EventParticipation,
    EventStatus,
    OpeningHours,
    ParticipationSide,
    ParticipationState,
)
from foodtrucks.models.favourites import Favourite
from foodtrucks.models.gazetteer import Address, AddressImport, Street, StreetName, Town, TownName
from foodtrucks.models.images import Image, ImageKind
from foodtrucks.models.menus import Allergen, DietaryTag, MenuItem
from foodtrucks.models.news import NewsPost
from foodtrucks.models.reports import Report, ReportReason, ReportStatus, ReportTargetType
from foodtrucks.models.sync import CellVersion, Collection, SyncClock, Tombstone
from foodtrucks.models.trucks import Category, Currency, Truck, TruckStatus
from foodtrucks.models.users import HomeTown, Role, User

__all__ = [
    "Address",
    "AddressImport",
    "AlertLog",
    "Allergen",
    "Appearance",
    "AppearanceStatus",
    "Category",
    "CellVersion",
    "Collection",
    "Currency",
    "DeviceSession",
    "DietaryTag",
    "EmailVerification",
    "Event",
    "EventParticipation",
    "EventStatus",
    "Favourite",
    "HomeTown",
    "Image",
    "ImageKind",
    "MenuItem",
    "NewsPost",
    "OpeningHours",
    "ParticipationSide",
    "ParticipationState",
    "Passkey",
    "PasskeyChallenge",
    "PushToken",
    "Report",
    "ReportReason",
    "ReportStatus",
    "ReportTargetType",
    "Role",
    "Street",
    "StreetName",
    "SyncClock",
    "Tombstone",
    "Town",
    "TownName",
    "Truck",
    "TruckStatus",
    "User",
]
