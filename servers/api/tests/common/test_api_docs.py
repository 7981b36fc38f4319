import re


def test_docs_page_loads_only_local_assets(client):
    page = client.get("/docs").text

    asset_urls = re.findall(r'(?:src|href)="([^"]+)"', page)

    assert {url.split("/")[1] for url in asset_urls} == {"static"}


def test_docs_assets_are_served_without_collectstatic(client):
    response = client.head("/static/drf_spectacular_sidecar/swagger-ui-dist/swagger-ui-bundle.js")

    assert response.status_code == 200


def test_openapi_file_is_served(client):
    assert client.get("/openapi.yaml").text.startswith("openapi: 3")
