from datetime import timedelta

from django.utils import timezone

from foodtrucks.models import DeviceSession, EmailVerification, PasskeyChallenge
from foodtrucks.services.transactions import write_transaction

# Longer than a code and the lock that can follow it.
EMAIL_VERIFICATION_RETENTION = timedelta(hours=1)


def delete_expired_credentials() -> None:
    """Remove expired one-time codes, passkey challenges and sessions."""
    now = timezone.now()
    with write_transaction():
        EmailVerification.objects.filter(
            request_window_ends_at__lte=now - EMAIL_VERIFICATION_RETENTION
        ).delete()
        PasskeyChallenge.objects.filter(expires_at__lte=now).delete()
        DeviceSession.objects.filter(expires_at__lte=now).delete()
