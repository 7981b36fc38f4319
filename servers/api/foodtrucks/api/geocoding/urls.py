from django.urls import path

from foodtrucks.api.geocoding.views import GeocodeView, NearestPlaceView

urlpatterns = [
    path("geocode", GeocodeView.as_view()),
    path("geocode/nearest", NearestPlaceView.as_view()),
]
