from pathlib import Path

from django.contrib.staticfiles import finders

STYLESHEET_PATH = "admin/css/base.css"
STYLESHEET_URL = f"/static/{STYLESHEET_PATH}"


def test_static_file_is_not_streamed(client):
    assert not client.get(STYLESHEET_URL).streaming


def test_static_file_has_its_content_and_type(client):
    response = client.get(STYLESHEET_URL)

    assert response.content == Path(finders.find(STYLESHEET_PATH)).read_bytes()
    assert response["Content-Type"].startswith("text/css")


def test_unchanged_static_file_returns_304_without_content_type(client):
    etag = client.get(STYLESHEET_URL)["ETag"]

    response = client.get(STYLESHEET_URL, headers={"If-None-Match": etag})

    assert (response.status_code, response.get("Content-Type")) == (304, None)


def test_range_request_returns_only_the_range(client):
    response = client.get(STYLESHEET_URL, headers={"Range": "bytes=0-9"})

    assert (response.status_code, len(response.content)) == (206, 10)
