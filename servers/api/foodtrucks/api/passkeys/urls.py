from django.urls import path

from foodtrucks.api.passkeys import association_files, views

urlpatterns = [
    path("passkeys", views.PasskeyListView.as_view()),
    path("passkeys/options", views.RegistrationOptionsView.as_view()),
    path("passkeys/<uuid:passkey_id>", views.PasskeyDetailView.as_view()),
    path("auth/passkey/options", views.AuthenticationOptionsView.as_view()),
    path("auth/passkey/verify", views.PasskeyVerificationView.as_view()),
    path(
        ".well-known/apple-app-site-association",
        association_files.render_apple_app_site_association,
    ),
    path(".well-known/assetlinks.json", association_files.render_android_asset_links),
]
