from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import tzfpy

from foodtrucks.domain.geometry import Position


def find_timezone(position: Position) -> str:
    """Return the IANA timezone name at `position`."""
    return tzfpy.get_tz(position.lng, position.lat) or "UTC"


def calculate_day_bounds(day: date, timezone: str) -> tuple[datetime, datetime]:
    """Return the UTC instants at which `day` starts and the next day starts in `timezone`."""
    start = datetime.combine(day, time.min, ZoneInfo(timezone))
    return start.astimezone(UTC), (start + timedelta(days=1)).astimezone(UTC)
