from django.urls import path

from foodtrucks.api.participations import operator_views, organiser_views

# The path says which side acts, since one user can be both organiser and operator.
ORGANISER_PATH = "events/<uuid:event_id>/participations/<uuid:truck_id>"
OPERATOR_PATH = "trucks/<uuid:truck_id>/participations/<uuid:event_id>"

urlpatterns = [
    path("events/<uuid:event_id>/invitations", organiser_views.InviteTrucksView.as_view()),
    path(f"{ORGANISER_PATH}/accept", organiser_views.AcceptRequestView.as_view()),
    path(f"{ORGANISER_PATH}/decline", organiser_views.DeclineRequestView.as_view()),
    path(f"{ORGANISER_PATH}/withdraw", organiser_views.WithdrawInvitationView.as_view()),
    path(
        "trucks/<uuid:truck_id>/participations", operator_views.TruckParticipationListView.as_view()
    ),
    path(f"{OPERATOR_PATH}/availability", operator_views.EventAvailabilityView.as_view()),
    path(f"{OPERATOR_PATH}/request", operator_views.RequestParticipationView.as_view()),
    path(f"{OPERATOR_PATH}/accept", operator_views.AcceptInvitationView.as_view()),
    path(f"{OPERATOR_PATH}/decline", operator_views.DeclineInvitationView.as_view()),
    path(f"{OPERATOR_PATH}/withdraw", operator_views.WithdrawTruckView.as_view()),
]
