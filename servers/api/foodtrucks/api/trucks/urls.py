from django.urls import path

from foodtrucks.api.trucks import views

urlpatterns = [
    path("trucks", views.TruckListView.as_view()),
    path("trucks/<uuid:truck_id>", views.TruckDetailView.as_view()),
    path("account/trucks", views.OwnedTruckListView.as_view()),
]
