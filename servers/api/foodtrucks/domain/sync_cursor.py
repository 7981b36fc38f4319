import hashlib
import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from foodtrucks.domain.geometry import Area

SYNC_WINDOW = timedelta(days=14)
# After a whole window every cached appearance has ended, so a delta would save little.
MAX_CURSOR_AGE = SYNC_WINDOW

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = re.compile(r"([0-9]{1,17})-([0-9]{1,17})-([0-9a-f]{16})")


@dataclass(frozen=True)
class SyncCursor:
    """The state of an app's cache: the writes and the time span that it has seen."""

    version: datetime
    issued_at: datetime
    scope: str

    @property
    def window_end(self) -> datetime:
        return self.issued_at + SYNC_WINDOW

    def can_advance_to(self, current: "SyncCursor") -> bool:
        """Return whether a delta can bring a cache from this cursor to `current`."""
        return (
            self.scope == current.scope
            and self.version <= current.version
            and current.issued_at - self.issued_at <= MAX_CURSOR_AGE
        )


def build_scope(*, area: Area, generation: UUID) -> str:
    """Identify the area and database of a cursor. A digest keeps positions out of the cursor."""
    text = f"{generation} {area.center.lat} {area.center.lng} {area.radius_km}"
    return hashlib.sha256(text.encode()).hexdigest()[:16]


def encode_cursor(cursor: SyncCursor) -> str:
    version = (cursor.version - EPOCH) // MICROSECOND
    issued_at = (cursor.issued_at - EPOCH) // MICROSECOND
    return f"{version}-{issued_at}-{cursor.scope}"


def decode_cursor(text: str) -> SyncCursor | None:
    """Return the cursor that `text` encodes, or None when it is malformed."""
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        return None
    version, issued_at, scope = match.groups()
    return SyncCursor(
        version=EPOCH + int(version) * MICROSECOND,
        issued_at=EPOCH + int(issued_at) * MICROSECOND,
        scope=scope,
    )
