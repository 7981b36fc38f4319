from django.urls import path

from foodtrucks.api.alerts.views import AlertScheduleView, PushTokenView

urlpatterns = [
    path("alerts/schedule", AlertScheduleView.as_view()),
    path("push-tokens", PushTokenView.as_view()),
]
