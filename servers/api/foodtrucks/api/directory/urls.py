from django.urls import path

from foodtrucks.api.directory import views

urlpatterns = [
    path("truck-schedules", views.TruckSchedulesView.as_view()),
    path("appearances", views.AppearanceDayView.as_view()),
]
