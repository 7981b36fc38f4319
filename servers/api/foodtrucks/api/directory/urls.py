from django.urls import path

from foodtrucks.api.directory import views

urlpatterns = [
    path("truck-schedules", views.TruckSchedulesView.as_view()),
]
