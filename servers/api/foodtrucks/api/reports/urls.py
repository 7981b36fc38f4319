from django.urls import path

from foodtrucks.api.reports.views import ReportListView

urlpatterns = [path("reports", ReportListView.as_view())]
