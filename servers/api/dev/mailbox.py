"""Keeps outgoing email in the data directory, and shows it at /dev/mailbox."""

import json
import uuid
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

MAX_LISTED_MESSAGES = 20


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            record = {
                "to": message.to,
                "subject": message.subject,
                "text": message.body,
                "html": next((html for html, _ in getattr(message, "alternatives", [])), ""),
            }
            draft_path = _get_mailbox_directory() / f"{uuid.uuid4()}.draft"
            draft_path.write_text(json.dumps(record))
            # Renamed when complete, so that a reader never sees half a message.
            draft_path.rename(draft_path.with_suffix(".json"))
        return len(email_messages)


@require_safe
def render_mailbox(request: HttpRequest) -> HttpResponse:
    return render(request, "dev/mailbox.html", {"emails": _list_messages(recipient=None)})


@require_safe
def render_messages_as_json(request: HttpRequest) -> JsonResponse:
    """List the messages to the `to` parameter's address, newest first."""
    return JsonResponse(_list_messages(recipient=request.GET.get("to")), safe=False)


def _list_messages(*, recipient: str | None) -> list[dict[str, Any]]:
    paths = sorted(
        _get_mailbox_directory().glob("*.json"),
        key=lambda path: path.stat().st_mtime_ns,
        reverse=True,
    )
    messages = [json.loads(path.read_text()) for path in paths]
    matches = [message for message in messages if recipient is None or recipient in message["to"]]
    return matches[:MAX_LISTED_MESSAGES]


def _get_mailbox_directory() -> Path:
    directory = settings.DATA_DIRECTORY / "mailbox"
    directory.mkdir(exist_ok=True)
    return directory
