from django.urls import path

from foodtrucks.api.geocoding import views

urlpatterns = [
    path("geocode", views.GeocodeView.as_view()),
    path("geocode/nearest", views.NearestPlaceView.as_view()),
    path("geocode/timezone", views.TimezoneView.as_view()),
]
