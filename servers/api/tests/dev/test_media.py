import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

pytestmark = pytest.mark.urls("dev.urls")


def test_stored_image_is_served_at_its_url(client):
    file_name = default_storage.save("images/logo.webp", ContentFile(b"content"))

    response = client.get(default_storage.url(file_name))

    assert (response["Content-Type"], response.content) == ("image/webp", b"content")


def test_missing_image_is_not_found(client):
    assert client.get("/media/images/missing.webp").status_code == 404
