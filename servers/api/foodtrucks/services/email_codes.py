"""One-time codes that prove control of an email address.

The limits are kept in the database under a row lock, so they hold across processes and while
Redis is down. Every `email` argument is trimmed and lower-case.
"""

import logging
import math
import secrets
from datetime import datetime, timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from foodtrucks.domain.errors import (
    DomainError,
    InvalidInputError,
    RateLimitedError,
    UnavailableError,
)
from foodtrucks.gateways.email import EmailDeliveryError, send_email
from foodtrucks.models import EmailVerification
from foodtrucks.services.code_emails import CodePurpose, build_code_email
from foodtrucks.services.transactions import write_transaction

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)
MAX_REQUESTS_PER_WINDOW = 5
REQUEST_WINDOW = timedelta(minutes=15)


def send_code(*, email: str, purpose: CodePurpose, language: str) -> None:
    """Email a new code. The previous code stays valid if the delivery fails."""
    _count_request(email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    verification = EmailVerification.objects.filter(email=email)
    try:
        send_email(
            recipient=email, content=build_code_email(code=code, purpose=purpose, language=language)
        )
    except EmailDeliveryError as error:
        logger.error("A one-time code was not sent: %s", error)
        with write_transaction():
            verification.filter(request_count__gt=0).update(request_count=F("request_count") - 1)
        raise UnavailableError("The email could not be sent.", code="email_not_sent") from error
    with write_transaction():
        verification.update(
            code_hash=_hash_code(email=email, code=code, purpose=purpose),
            code_expires_at=timezone.now() + CODE_LIFETIME,
        )


def consume_code(*, email: str, code: str, purpose: CodePurpose) -> None:
    """Raise unless `code` is the address's current code. Call outside a transaction."""
    with write_transaction():
        verification = EmailVerification.objects.select_for_update().filter(email=email).first()
        if verification is None:
            raise _build_expired_error()
        now = timezone.now()
        _require_unlocked(verification, now)
        if not verification.code_hash or verification.code_expires_at <= now:
            raise _build_expired_error()
        code_hash = _hash_code(email=email, code=code, purpose=purpose)
        if constant_time_compare(code_hash, verification.code_hash):
            verification.delete()
            return
        error = _record_failed_attempt(verification, now)
    # Raised after the commit, because a rollback would forget the failed attempt.
    raise error


def _count_request(email: str) -> None:
    with write_transaction():
        verification, _ = EmailVerification.objects.select_for_update().get_or_create(email=email)
        now = timezone.now()
        _require_unlocked(verification, now)
        if verification.request_window_ends_at <= now:
            verification.request_count = 0
            verification.request_window_ends_at = now + REQUEST_WINDOW
        if verification.request_count >= MAX_REQUESTS_PER_WINDOW:
            wait_seconds = _count_seconds_until(verification.request_window_ends_at, now)
            raise RateLimitedError(
                f"{MAX_REQUESTS_PER_WINDOW} codes were already sent to this address.",
                code="too_many_codes",
                details={"retry_after_seconds": wait_seconds},
            )
        verification.request_count += 1
        verification.save()


def _record_failed_attempt(verification: EmailVerification, now: datetime) -> DomainError:
    verification.failed_attempt_count += 1
    remaining_attempts = MAX_FAILED_ATTEMPTS - verification.failed_attempt_count
    if remaining_attempts > 0:
        verification.save()
        return InvalidInputError(
            "code is incorrect.",
            code="code_incorrect",
            field="code",
            details={"remaining_attempts": remaining_attempts},
        )
    verification.failed_attempt_count = 0
    verification.code_hash = ""
    verification.locked_until = now + LOCK_DURATION
    verification.save()
    return _build_locked_error(verification, now)


def _require_unlocked(verification: EmailVerification, now: datetime) -> None:
    if verification.locked_until > now:
        raise _build_locked_error(verification, now)


def _build_locked_error(verification: EmailVerification, now: datetime) -> RateLimitedError:
    return RateLimitedError(
        f"The address is locked after {MAX_FAILED_ATTEMPTS} incorrect codes.",
        code="address_locked",
        details={"retry_after_seconds": _count_seconds_until(verification.locked_until, now)},
    )


def _build_expired_error() -> InvalidInputError:
    return InvalidInputError(
        "code has expired, was already used or was never sent.", code="code_expired", field="code"
    )


def _count_seconds_until(instant: datetime, now: datetime) -> int:
    return math.ceil((instant - now).total_seconds())


def _hash_code(*, email: str, code: str, purpose: CodePurpose) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits can be reversed by trying all of them.
    return salted_hmac(f"email-code:{purpose}", f"{email}:{code}", algorithm="sha256").hexdigest()
