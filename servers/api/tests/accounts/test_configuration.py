import pytest

FINGERPRINT = ":".join(["AB"] * 32)


def test_configuration_is_empty_by_default(api_client):
    assert api_client.get("/configuration").json() == {
        "privacyPolicyUrl": None,
        "termsUrl": None,
        "imprintUrl": None,
        "contactEmail": None,
        "passkeysEnabled": False,
    }


def test_configuration_reports_the_settings(api_client, settings):
    settings.PRIVACY_POLICY_URL = "https://example.com/privacy"
    settings.TERMS_URL = "https://example.com/terms"
    settings.IMPRINT_URL = "https://example.com/imprint"
    settings.CONTACT_EMAIL = "support@example.com"
    settings.PASSKEY_RP_ID = "example.com"

    assert api_client.get("/configuration").json() == {
        "privacyPolicyUrl": "https://example.com/privacy",
        "termsUrl": "https://example.com/terms",
        "imprintUrl": "https://example.com/imprint",
        "contactEmail": "support@example.com",
        "passkeysEnabled": True,
    }


def test_apple_association_file_names_the_app(api_client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    response = api_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.com.foodtruckfinder.app"]}}


def test_android_association_file_names_the_app(api_client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [FINGERPRINT]

    [statement] = api_client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.foodtruckfinder.app",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_is_missing_until_configured(api_client, file_name):
    assert api_client.get(f"/.well-known/{file_name}").status_code == 404
