from django.urls import path

from foodtrucks.api.events import views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/<uuid:event_id>", views.EventDetailView.as_view()),
    path("events/<uuid:event_id>/publish", views.PublishEventView.as_view()),
    path("events/<uuid:event_id>/cancel", views.CancelEventView.as_view()),
    path("account/events", views.OrganisedEventListView.as_view()),
    path("account/events/<uuid:event_id>", views.OrganisedEventDetailView.as_view()),
]
