from django.urls import path

from foodtrucks.api.trucks import views

urlpatterns = [
    path("trucks", views.TrucksView.as_view()),
    path("trucks/<uuid:truck_id>", views.TruckView.as_view()),
    path("account/trucks", views.OwnedTrucksView.as_view()),
]
