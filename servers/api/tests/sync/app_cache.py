from datetime import datetime, timedelta

from django.test import Client
from django.utils import timezone

from foodtrucks.models import Collection
from foodtrucks.selectors import sync


class AppCache:
    """Follows the client's side of the sync contract in docs/api.md."""

    def __init__(self, center):
        self.center = center
        self.records = {collection: {} for collection in Collection.values}
        self._query = {**center._asdict(), "radiusKm": 20}

    def sync_records(self):
        response = Client().get("/sync", self._query).json()
        self._query["since"] = response["cursor"]
        for collection, records in self.records.items():
            if response["isFullSnapshot"]:
                records.clear()
            records.update({record["id"]: record for record in response[collection]})
            for record_id in response["removedIds"][collection]:
                records.pop(record_id, None)
        if not response["isFullSnapshot"]:
            self._prune_records()

    def _prune_records(self):
        now = timezone.now()
        self._retain_records("appearances", lambda appearance: _is_current(appearance, now))
        self._retain_records("events", lambda event: datetime.fromisoformat(event["endsAt"]) > now)
        self._retain_records("participations", lambda row: row["eventId"] in self.records["events"])

        posts = sorted(
            self.records["news"].values(),
            key=lambda post: (datetime.fromisoformat(post["publishedAt"]), post["id"]),
        )
        self._retain_records("news", lambda post: post in posts[-sync.SYNCED_NEWS_COUNT :])

        referenced_ids = {
            record["truckId"]
            for collection in ("appearances", "participations", "news")
            for record in self.records[collection].values()
        }
        self._retain_records("trucks", lambda truck: truck["id"] in referenced_ids)

    def _retain_records(self, collection, predicate):
        records = self.records[collection].values()
        self.records[collection] = {record["id"]: record for record in records if predicate(record)}


def _is_current(appearance, now):
    cancelled_at = appearance["cancelledAt"]
    if cancelled_at and datetime.fromisoformat(cancelled_at) + timedelta(hours=24) <= now:
        return False
    return datetime.fromisoformat(appearance["end"]) > now
