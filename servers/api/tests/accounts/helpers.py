import re

from django.core import mail
from rest_framework.test import APIClient

EMAIL = "eater@example.com"


def find_code(text):
    return re.search(r"\b\d{6}\b", text)[0]


def request_code(client, email=EMAIL):
    """Return the code that the request emailed."""
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return find_code(mail.outbox[-1].body)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_incorrect_codes(client, code, *, count):
    """Return the last response."""
    return [verify_code(client, build_incorrect_code(code)) for _ in range(count)][-1]


def sign_in(client, email=EMAIL):
    """Return the tokens."""
    return verify_code(client, request_code(client, email), email).json()


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def create_token_client(tokens):
    return APIClient(headers={"Authorization": f"Bearer {tokens['accessToken']}"})
