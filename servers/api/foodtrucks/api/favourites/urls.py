from django.urls import path

from foodtrucks.api.favourites import views

urlpatterns = [
    path("favourites", views.FavouriteListView.as_view()),
    path("favourites/<uuid:truck_id>", views.FavouriteDetailView.as_view()),
]
