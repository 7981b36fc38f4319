from django.urls import path

from foodtrucks.api.health.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
