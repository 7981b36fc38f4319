from django.urls import include, path

from dev.e2e import views
from dev.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("e2e/reset", views.reset_state),
    path("e2e/clock", views.set_clock),
    path("e2e/alert-task", views.run_alert_task),
    path("", include("dev.urls")),
]
