import pytest
from pytest_django.asserts import assertContains

from dev.mailbox import render_mailbox


@pytest.fixture(autouse=True)
def _configure_mailbox(settings, tmp_path):
    settings.INSTALLED_APPS = [*settings.INSTALLED_APPS, "dev"]
    settings.EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
    settings.DATA_DIRECTORY = tmp_path


def test_mailbox_shows_the_sign_in_code(api_client, rf, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: 123456)
    api_client.post("/auth/code", {"email": "eater@example.com"})

    response = render_mailbox(rf.get("/dev/mailbox"))

    assertContains(response, "<summary>123456 is your Foodtruck Finder sign-in code")
