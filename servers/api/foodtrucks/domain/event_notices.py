"""The emails that organisers and operators get about an event, in each language."""

from dataclasses import dataclass
from enum import StrEnum


class EventNotice(StrEnum):
    INVITED = "invited"
    REQUEST_ACCEPTED = "request_accepted"
    REQUEST_DECLINED = "request_declined"
    TRUCK_REMOVED = "truck_removed"
    EVENT_CHANGED = "event_changed"
    EVENT_CANCELLED = "event_cancelled"
    REQUESTED = "requested"
    TRUCK_WITHDREW = "truck_withdrew"


ORGANISER_NOTICES = {EventNotice.REQUESTED, EventNotice.TRUCK_WITHDREW}
NOTICES_WITH_SCHEDULE = {
    EventNotice.INVITED,
    EventNotice.REQUEST_ACCEPTED,
    EventNotice.EVENT_CHANGED,
}


@dataclass(frozen=True)
class NoticeTexts:
    """Templates with the placeholders {event} and {truck}."""

    subject: str
    body: str


@dataclass(frozen=True, kw_only=True)
class LanguageTexts:
    notices: dict[EventNotice, NoticeTexts]
    # A format of django.utils.dateformat.
    date_format: str
    address: str
    dropped_dates: str
    operator_footer: str
    organiser_footer: str


ENGLISH_TEXTS = LanguageTexts(
    notices={
        EventNotice.INVITED: NoticeTexts(
            "{truck} is invited to {event}",
            "To pick your days or decline, open the app and go to My trucks, then Event "
            "invitations.",
        ),
        EventNotice.REQUEST_ACCEPTED: NoticeTexts(
            "{truck} is confirmed for {event}",
            "The organiser accepted your request. Your days at {event} are now in the schedule "
            "of {truck}.",
        ),
        EventNotice.REQUEST_DECLINED: NoticeTexts(
            "No spot for {truck} at {event}",
            "The organiser of {event} declined your request. The schedule of {truck} has not "
            "changed.",
        ),
        EventNotice.TRUCK_REMOVED: NoticeTexts(
            "{truck} is no longer part of {event}",
            "The organiser took {truck} off the line-up of {event}. Your appearances there are "
            "cancelled.",
        ),
        EventNotice.EVENT_CHANGED: NoticeTexts(
            "{event} has a new place or time",
            "The organiser changed {event}, and the days of {truck} have moved with it. To check "
            "or change your days, open My trucks, then Event invitations, in the app.",
        ),
        EventNotice.EVENT_CANCELLED: NoticeTexts(
            "{event} is cancelled",
            "{event} will not take place. Any appearances of {truck} there are cancelled.",
        ),
        EventNotice.REQUESTED: NoticeTexts(
            "{truck} asks to join {event}",
            "{truck} would like to come to {event}. To answer, open My events in the app.",
        ),
        EventNotice.TRUCK_WITHDREW: NoticeTexts(
            "{truck} has withdrawn from {event}",
            "{truck} is no longer in the line-up of {event}. To invite another truck, open "
            "My events in the app.",
        ),
    },
    date_format="D j M Y",
    address="Where: {address}",
    dropped_dates=(
        "These days are not in your schedule, because they clash with another appearance or are "
        "no longer part of the event: {dates}."
    ),
    operator_footer="You get this email because you run {truck} on Foodtruck Finder.",
    organiser_footer="You get this email because you organise {event} on Foodtruck Finder.",
)

GERMAN_TEXTS = LanguageTexts(
    notices={
        EventNotice.INVITED: NoticeTexts(
            "Einladung für {truck}: {event}",
            "Öffne in der App „Meine Trucks“ und dann „Einladungen“, um deine Tage zu wählen "
            "oder abzusagen.",
        ),
        EventNotice.REQUEST_ACCEPTED: NoticeTexts(
            "{truck} ist bei {event} dabei",
            "Deine Anfrage wurde angenommen. Deine Tage bei {event} stehen jetzt im Kalender "
            "von {truck}.",
        ),
        EventNotice.REQUEST_DECLINED: NoticeTexts(
            "Kein Platz für {truck} bei {event}",
            "Das Team von {event} hat deine Anfrage abgelehnt. Der Kalender von {truck} bleibt "
            "unverändert.",
        ),
        EventNotice.TRUCK_REMOVED: NoticeTexts(
            "{truck} ist bei {event} nicht mehr dabei",
            "Das Team von {event} hat {truck} aus dem Line-up genommen. Deine Termine dort sind "
            "abgesagt.",
        ),
        EventNotice.EVENT_CHANGED: NoticeTexts(
            "{event}: neuer Ort oder neue Zeit",
            "{event} wurde geändert, und die Tage von {truck} wurden angepasst. Öffne in der App "
            "„Meine Trucks“ und dann „Einladungen“, um sie zu prüfen oder zu ändern.",
        ),
        EventNotice.EVENT_CANCELLED: NoticeTexts(
            "{event} ist abgesagt",
            "{event} findet nicht statt. Alle Termine von {truck} dort sind abgesagt.",
        ),
        EventNotice.REQUESTED: NoticeTexts(
            "{truck} möchte bei {event} dabei sein",
            "{truck} würde gern zu {event} kommen. Öffne in der App „Meine Events“, um zu "
            "antworten.",
        ),
        EventNotice.TRUCK_WITHDREW: NoticeTexts(
            "{truck} hat für {event} abgesagt",
            "{truck} ist nicht mehr im Line-up von {event}. Öffne in der App „Meine Events“, um "
            "einen anderen Truck einzuladen.",
        ),
    },
    date_format="D., j. F Y",
    address="Ort: {address}",
    dropped_dates=(
        "Diese Tage stehen nicht in deinem Kalender, weil sie sich mit einem anderen Termin "
        "überschneiden oder nicht mehr zum Event gehören: {dates}."
    ),
    operator_footer="Du bekommst diese E-Mail, weil du {truck} bei Foodtruck Finder betreibst.",
    organiser_footer="Du bekommst diese E-Mail, weil du {event} bei Foodtruck Finder organisierst.",
)

TEXTS_BY_LANGUAGE = {"en": ENGLISH_TEXTS, "de": GERMAN_TEXTS}
