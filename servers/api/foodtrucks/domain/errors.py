"""Errors that services and selectors raise. The API maps each class to an HTTP status.

`code` is stable and snake_case; the app translates it. `field` names the input at fault in
snake_case, and the API reports it in camelCase:

    raise InvalidInputError("end must be after start.", code="end_before_start", field="end")
"""

from datetime import date
from typing import TypedDict
from uuid import UUID


class ErrorDetails(TypedDict, total=False):
    """Values that the app needs to explain an error. Mirrored by ErrorDetailsSerializer."""

    conflicting_dates: list[date]
    remaining_attempts: int
    retry_after_seconds: int


class DomainError(Exception):
    default_code: str

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        field: str | None = None,
        details: ErrorDetails | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.field = field
        self.details = details


class InvalidInputError(DomainError):
    """The input breaks a rule (400)."""

    default_code = "invalid_input"


class UnauthenticatedError(DomainError):
    """The session is invalid (401). The app signs the user out."""

    default_code = "not_authenticated"


class ForbiddenError(DomainError):
    """The user may not perform the action (403)."""

    default_code = "permission_denied"


class NotFoundError(DomainError):
    """The record does not exist or is not visible to the user (404)."""

    default_code = "not_found"


class ConflictError(DomainError):
    """The input is valid but conflicts with stored records (409)."""

    default_code = "conflict"


class IdTakenError(ConflictError):
    """The client-generated id names a record that the request may not update."""

    default_code = "id_taken"

    def __init__(self, record_id: UUID) -> None:
        super().__init__(f"id {record_id} belongs to another record.", field="id")


class RateLimitedError(DomainError):
    """The action is blocked for `retry_after_seconds` (429)."""

    default_code = "throttled"


class UnavailableError(DomainError):
    """A service that the action depends on is down (503)."""

    default_code = "unavailable"
