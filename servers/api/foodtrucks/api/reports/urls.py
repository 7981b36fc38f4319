from django.urls import path

from foodtrucks.api.reports.views import ReportsView

urlpatterns = [path("reports", ReportsView.as_view())]
