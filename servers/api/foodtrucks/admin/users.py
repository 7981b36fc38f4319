from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse

from foodtrucks.admin.base import ModerationAdmin
from foodtrucks.models import User
from foodtrucks.services import moderation

SUMMARY_FIELDS = ("email", "is_active", "is_operator", "is_organiser", "is_staff", "created_at")


class UserAdmin(ModerationAdmin[User]):
    """Shows no home town, alert point or favourites: moderation does not need them."""

    list_display = SUMMARY_FIELDS
    list_filter = ["is_active", "is_operator", "is_organiser", "is_staff"]
    search_fields = ["email", "trucks__name", "events__name"]
    ordering = ["email"]
    fields = [*SUMMARY_FIELDS, "terms_accepted_at", "list_truck_names", "list_event_names"]
    actions = ["suspend_users", "remove_content", "reinstate_users"]

    @admin.display(description="Trucks")
    def list_truck_names(self, user: User) -> str:
        return "\n".join(user.trucks.values_list("name", flat=True))

    @admin.display(description="Events")
    def list_event_names(self, user: User) -> str:
        return "\n".join(user.events.values_list("name", flat=True))

    @admin.action(description="Suspend accounts", permissions=["moderate"])
    def suspend_users(self, request: HttpRequest, users: QuerySet[User]) -> TemplateResponse | None:
        return self.run_action(
            request,
            users.exclude(email=request.user.get_username()),
            lambda user: moderation.suspend_user(user_id=user.id),
            consequence=(
                "These accounts are signed out everywhere and cannot sign in. Their content stays. "
                "Your own account is never included."
            ),
        )

    @admin.action(description="Remove the accounts' content", permissions=["moderate"])
    def remove_content(
        self, request: HttpRequest, users: QuerySet[User]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            users,
            lambda user: moderation.remove_user_content(user_id=user.id),
            consequence=(
                "Their published and cancelled events are withdrawn permanently. "
                "Their trucks that have no other active owner are removed."
            ),
        )

    @admin.action(description="Reinstate accounts", permissions=["moderate"])
    def reinstate_users(
        self, request: HttpRequest, users: QuerySet[User]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            users,
            lambda user: moderation.reinstate_user(user_id=user.id),
            consequence="These accounts can sign in again. Removed content stays removed.",
        )
