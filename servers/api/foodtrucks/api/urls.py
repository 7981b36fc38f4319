from django.urls import include, path

urlpatterns = [
    path("", include("foodtrucks.api.accounts.urls")),
    path("", include("foodtrucks.api.alerts.urls")),
    path("", include("foodtrucks.api.appearances.urls")),
    path("", include("foodtrucks.api.directory.urls")),
    path("", include("foodtrucks.api.events.urls")),
    path("", include("foodtrucks.api.favourites.urls")),
    path("", include("foodtrucks.api.geocoding.urls")),
    path("", include("foodtrucks.api.health.urls")),
    path("", include("foodtrucks.api.images.urls")),
    path("", include("foodtrucks.api.menus.urls")),
    path("", include("foodtrucks.api.news.urls")),
    path("", include("foodtrucks.api.participations.urls")),
    path("", include("foodtrucks.api.passkeys.urls")),
    path("", include("foodtrucks.api.reports.urls")),
    path("", include("foodtrucks.api.sign_in.urls")),
    path("", include("foodtrucks.api.sync.urls")),
    path("", include("foodtrucks.api.trucks.urls")),
]
