"""Adds the test-control routes to the development settings."""

from dev.settings import *  # noqa: F403 - a settings module extends another this way

ROOT_URLCONF = "dev.e2e.urls"
EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
# Tests queue the periodic tasks themselves, at instants of their choice.
IS_BEAT_ENABLED = False
