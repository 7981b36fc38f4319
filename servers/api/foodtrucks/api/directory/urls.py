from django.urls import path

from foodtrucks.api.directory import views

urlpatterns = [
    path("trucks", views.TruckListView.as_view()),
    path("trucks/<uuid:truck_id>", views.TruckDetailView.as_view()),
    path("truck-schedules", views.TruckSchedulesView.as_view()),
    path("appearances", views.AppearanceDayView.as_view()),
]
