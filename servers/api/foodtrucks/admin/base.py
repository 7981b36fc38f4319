from collections.abc import Callable
from typing import Any, TypeVar

from django.contrib import admin
from django.contrib.admin.models import CHANGE, LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils.html import format_html

from foodtrucks.models import Image

ModelT = TypeVar("ModelT", bound=Model)


class ModerationAdmin(admin.ModelAdmin[ModelT]):
    """Shows records read-only. Changes are actions that pass a service to `run_action`."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return super().has_change_permission(request)

    def run_action(
        self,
        request: HttpRequest,
        records: QuerySet[ModelT],
        apply: Callable[[ModelT], None],
        *,
        consequence: str,
    ) -> TemplateResponse | None:
        """Ask for confirmation, then call `apply` on each of `records` and log it."""
        action_name = request.POST["action"]
        _, _, description = self.get_actions(request)[action_name] or (None, None, action_name)
        if "is_confirmed" not in request.POST:
            context = {
                **self.admin_site.each_context(request),
                "title": description,
                "consequence": consequence,
                "action_name": action_name,
                "records": records,
            }
            return TemplateResponse(request, "admin/confirm_action.html", context)

        for record in records:
            apply(record)
            # log_change would keep str(record), such as an email address, after its deletion.
            LogEntry.objects.create(
                user_id=str(request.user.pk),
                content_type=ContentType.objects.get_for_model(record),
                object_id=str(record.pk),
                object_repr=f"{self.opts.verbose_name} {record.pk}",
                action_flag=CHANGE,
                change_message=description,
            )
        self.message_user(request, f"{description}: done for {len(records)}.")
        return None


def render_image(image: Image | None) -> str:
    return format_html('<img src="{}" alt="" height="160">', image.file.url) if image else "-"
