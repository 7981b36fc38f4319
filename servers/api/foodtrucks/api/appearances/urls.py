from django.urls import path

from foodtrucks.api.appearances import calendar_views, cancellation_views, series_views, views

urlpatterns = [
    path("appearances", views.AppearanceListView.as_view()),
    path("appearances/<uuid:appearance_id>", views.AppearanceDetailView.as_view()),
    path("appearances/<uuid:appearance_id>/restore", views.AppearanceRestorationView.as_view()),
    path("appearances/<uuid:appearance_id>/live-status", views.LiveStatusView.as_view()),
    path("series", series_views.SeriesListView.as_view()),
    path("series/<uuid:series_id>/extend", series_views.SeriesExtensionView.as_view()),
    path("cancellations", cancellation_views.CancellationListView.as_view()),
    path(
        "cancellations/<uuid:cancellation_id>", cancellation_views.CancellationDetailView.as_view()
    ),
    path("holidays", cancellation_views.HolidayListView.as_view()),
    path("trucks/<uuid:truck_id>/calendar", calendar_views.CalendarView.as_view()),
    path("trucks/<uuid:truck_id>/schedule-summary", calendar_views.ScheduleSummaryView.as_view()),
    path("trucks/<uuid:truck_id>/recent-locations", calendar_views.RecentLocationsView.as_view()),
]
