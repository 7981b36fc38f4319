"""Sends the service's emails, as text and HTML in one shared layout."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass

from django.core.mail import send_mail
from django.template.loader import render_to_string


class EmailDeliveryError(Exception):
    """The SMTP server was unreachable, timed out or refused the message."""


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """Plain texts; the HTML layout escapes them."""

    language: str
    subject: str
    heading: str
    paragraphs: Sequence[str]
    footer: str
    code: str = ""
    # Short lines, such as an address and hours, set apart below the paragraphs.
    detail_lines: Sequence[str] = ()


def send_email(*, recipient: str, content: EmailContent) -> None:
    context = asdict(content)
    try:
        send_mail(
            # A subject may hold a user's text, and Django refuses a header with a line break.
            subject=" ".join(content.subject.split()),
            message=render_to_string("emails/message.txt", context),
            html_message=render_to_string("emails/message.html", context),
            from_email=None,
            recipient_list=[recipient],
        )
    except OSError as error:
        # An SMTPException, which is an OSError, can quote the recipient; only its type is kept.
        raise EmailDeliveryError(f"SMTP delivery failed with {type(error).__name__}.") from None
