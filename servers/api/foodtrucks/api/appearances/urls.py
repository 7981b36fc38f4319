from django.urls import path

from foodtrucks.api.appearances import schedule_views, views

urlpatterns = [
    path("appearances", views.AppearanceListView.as_view()),
    path("appearances/<uuid:appearance_id>", views.AppearanceDetailView.as_view()),
    path("appearances/<uuid:appearance_id>/restore", views.AppearanceRestorationView.as_view()),
    path("appearances/<uuid:appearance_id>/live-status", views.LiveStatusView.as_view()),
    path("series", schedule_views.SeriesListView.as_view()),
    path("series/<uuid:series_id>/extend", schedule_views.SeriesExtensionView.as_view()),
    path("cancellations", schedule_views.CancellationListView.as_view()),
    path("cancellations/<uuid:cancellation_id>", schedule_views.CancellationDetailView.as_view()),
    path("holidays", schedule_views.HolidayListView.as_view()),
    path("trucks/<uuid:truck_id>/calendar", schedule_views.CalendarView.as_view()),
    path("trucks/<uuid:truck_id>/schedule-summary", schedule_views.ScheduleSummaryView.as_view()),
    path("trucks/<uuid:truck_id>/recent-locations", schedule_views.RecentLocationsView.as_view()),
    path("geocode/timezone", schedule_views.TimezoneView.as_view()),
]
