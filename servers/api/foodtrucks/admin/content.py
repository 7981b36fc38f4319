from typing import Any, TypeVar

from django.contrib import admin
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest
from django.template.response import TemplateResponse

from foodtrucks.admin.base import ModerationAdmin, render_image
from foodtrucks.models import Event, NewsPost, ReportTargetType, Truck
from foodtrucks.models.base import SyncedModel
from foodtrucks.services import moderation

ContentT = TypeVar("ContentT", bound=SyncedModel)

REMOVAL_CONSEQUENCES = {
    ReportTargetType.TRUCK: (
        "A truck is hidden with its appearances and news and loses its logo and cover; "
        "its owners cannot publish it until staff restore it."
    ),
    ReportTargetType.NEWS: "A post's text and image are erased permanently.",
    ReportTargetType.EVENT: (
        "An event is withdrawn permanently, its appearances are cancelled and its trucks are told."
    ),
}


class ContentAdmin(ModerationAdmin[ContentT]):
    target_type: ReportTargetType
    actions = ["remove_content"]

    @admin.action(description="Remove the selected content", permissions=["moderate"])
    def remove_content(
        self, request: HttpRequest, records: QuerySet[ContentT]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            records,
            lambda record: moderation.remove_content(
                target_type=self.target_type, target_id=record.id
            ),
            consequence=REMOVAL_CONSEQUENCES[self.target_type],
        )


class TruckAdmin(ContentAdmin[Truck]):
    target_type = ReportTargetType.TRUCK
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
    actions = ["remove_content", "restore_trucks"]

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

    @admin.action(description="Restore trucks", permissions=["moderate"])
    def restore_trucks(
        self, request: HttpRequest, trucks: QuerySet[Truck]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            trucks,
            lambda truck: moderation.restore_truck(truck_id=truck.id),
            consequence="A removed truck stays hidden, and its owners may publish it again.",
        )


class NewsPostAdmin(ContentAdmin[NewsPost]):
    target_type = ReportTargetType.NEWS
    list_display = ["published_at", "truck", "__str__", "deleted"]
    list_filter = ["deleted"]
    list_select_related = ["truck"]
    search_fields = ["body", "truck__name", "=id"]
    ordering = ["-published_at"]
    fields = ["truck", "body", "render_post_image", "published_at", "deleted"]

    @admin.display(description="Image")
    def render_post_image(self, post: NewsPost) -> str:
        return render_image(post.image)


class EventAdmin(ContentAdmin[Event]):
    target_type = ReportTargetType.EVENT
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

    @admin.display(description="Image")
    def render_event_image(self, event: Event) -> str:
        return render_image(event.image)
