from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest
from django.template.response import TemplateResponse

from foodtrucks.admin.base import ModerationAdmin, render_image
from foodtrucks.models import Event, NewsPost, ReportTargetType, Truck
from foodtrucks.services import moderation

TRUCK_REMOVAL_CONSEQUENCE = (
    "A truck is hidden with its appearances and news and loses its logo and cover; "
    "its owners cannot publish it until staff restore it."
)
NEWS_REMOVAL_CONSEQUENCE = "A post's text and image are erased permanently."
EVENT_REMOVAL_CONSEQUENCE = (
    "An event is withdrawn permanently, its appearances are cancelled and its trucks are told."
)


class TruckAdmin(ModerationAdmin[Truck]):
    list_display = ["name", "status", "moderated_at", "deleted_at", "updated_at"]
    list_filter = ["status", ("moderated_at", admin.EmptyFieldListFilter)]
    search_fields = ["name", "=id", "=owners__email"]
    ordering = ["name_key"]
    readonly_fields = [
        "name",
        "status",
        "description",
        "render_logo",
        "render_cover",
        "list_dishes",
        "website",
        "socials",
        "payment_note",
        "moderated_at",
        "deleted_at",
    ]
    fields = ["owners", *readonly_fields]
    autocomplete_fields = ["owners"]
    actions = ["remove", "restore"]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_moderate_permission(request)

    def save_model(
        self, request: HttpRequest, obj: Truck, form: ModelForm[Truck], change: bool
    ) -> None:
        """Save nothing: `obj` was loaded outside the sync lock and only its owners are editable."""

    def save_related(
        self, request: HttpRequest, form: ModelForm[Truck], formsets: Any, change: bool
    ) -> None:
        owner_ids = [owner.id for owner in form.cleaned_data["owners"]]
        moderation.set_truck_owners(truck_id=form.instance.id, owner_ids=owner_ids)

    @admin.display(description="Logo")
    def render_logo(self, truck: Truck) -> str:
        return render_image(truck.logo)

    @admin.display(description="Cover")
    def render_cover(self, truck: Truck) -> str:
        return render_image(truck.cover)

    @admin.display(description="Menu")
    def list_dishes(self, truck: Truck) -> str:
        return "\n".join(f"{item.name}: {item.description}" for item in truck.menu.all())

    @admin.action(description="Remove trucks", permissions=["moderate"])
    def remove(self, request: HttpRequest, trucks: QuerySet[Truck]) -> TemplateResponse | None:
        return self.run_action(
            request,
            trucks,
            lambda truck: moderation.remove_content(
                target_type=ReportTargetType.TRUCK, target_id=truck.id
            ),
            consequence=TRUCK_REMOVAL_CONSEQUENCE,
        )

    @admin.action(description="Restore trucks", permissions=["moderate"])
    def restore(self, request: HttpRequest, trucks: QuerySet[Truck]) -> TemplateResponse | None:
        return self.run_action(
            request,
            trucks,
            lambda truck: moderation.restore_truck(truck_id=truck.id),
            consequence="A removed truck stays hidden, and its owners may publish it again.",
        )


class NewsPostAdmin(ModerationAdmin[NewsPost]):
    list_display = ["published_at", "truck", "__str__", "deleted"]
    list_filter = ["deleted"]
    list_select_related = ["truck"]
    search_fields = ["body", "truck__name", "=id"]
    ordering = ["-published_at"]
    fields = ["truck", "body", "render_post_image", "published_at", "deleted"]
    actions = ["remove"]

    @admin.display(description="Image")
    def render_post_image(self, post: NewsPost) -> str:
        return render_image(post.image)

    @admin.action(description="Remove posts", permissions=["moderate"])
    def remove(self, request: HttpRequest, posts: QuerySet[NewsPost]) -> TemplateResponse | None:
        return self.run_action(
            request,
            posts,
            lambda post: moderation.remove_content(
                target_type=ReportTargetType.NEWS, target_id=post.id
            ),
            consequence=NEWS_REMOVAL_CONSEQUENCE,
        )


class EventAdmin(ModerationAdmin[Event]):
    list_display = ["name", "start_date", "address", "status", "moderated_at"]
    list_filter = ["status", ("moderated_at", admin.EmptyFieldListFilter)]
    search_fields = ["name", "=id", "=organiser__email"]
    ordering = ["-start_date"]
    fields = [
        "name",
        "organiser",
        "status",
        "description",
        "render_event_image",
        "address",
        "start_date",
        "end_date",
        "moderated_at",
    ]
    actions = ["remove"]

    @admin.display(description="Image")
    def render_event_image(self, event: Event) -> str:
        return render_image(event.image)

    @admin.action(description="Remove events", permissions=["moderate"])
    def remove(self, request: HttpRequest, events: QuerySet[Event]) -> TemplateResponse | None:
        return self.run_action(
            request,
            events,
            lambda event: moderation.remove_content(
                target_type=ReportTargetType.EVENT, target_id=event.id
            ),
            consequence=EVENT_REMOVAL_CONSEQUENCE,
        )
