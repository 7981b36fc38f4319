from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils.html import format_html
from django.utils.text import Truncator

from foodtrucks.admin.base import ModerationAdmin
from foodtrucks.admin.content import REMOVAL_CONSEQUENCES
from foodtrucks.models import Report, ReportStatus, ReportTargetType
from foodtrucks.services.moderation import remove_content
from foodtrucks.services.reports import resolve_reports

URL_NAMES_BY_TARGET_TYPE: dict[str, str] = {
    ReportTargetType.TRUCK: "admin:foodtrucks_truck_change",
    ReportTargetType.NEWS: "admin:foodtrucks_newspost_change",
    ReportTargetType.EVENT: "admin:foodtrucks_event_change",
}


class ReportAdmin(ModerationAdmin[Report]):
    list_display = ["created_at", "status", "reason", "target_type", "render_link", "get_excerpt"]
    list_filter = ["status", "reason", "target_type"]
    search_fields = ["target_text", "comment", "=target_id"]
    # "open" sorts after the resolved statuses, so open reports come first, the oldest at the top.
    ordering = ["-status", "created_at"]
    fields = [
        "status",
        "reason",
        "comment",
        "target_type",
        "render_link",
        "target_text",
        "created_at",
        "resolved_at",
    ]
    actions = ["remove_targets", "dismiss_reports"]

    @admin.display(description="Content")
    def render_link(self, report: Report) -> str:
        url = reverse(URL_NAMES_BY_TARGET_TYPE[report.target_type], args=[report.target_id])
        return format_html('<a href="{}">{}</a>', url, Truncator(report.target_text).chars(60))

    @admin.display(description="Comment")
    def get_excerpt(self, report: Report) -> str:
        return Truncator(report.comment).chars(80)

    @admin.action(description="Remove the reported content", permissions=["moderate"])
    def remove_targets(
        self, request: HttpRequest, reports: QuerySet[Report]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            reports,
            lambda report: remove_content(
                target_type=report.target_type, target_id=report.target_id
            ),
            consequence=" ".join(REMOVAL_CONSEQUENCES.values()),
        )

    @admin.action(description="Dismiss reports", permissions=["moderate"])
    def dismiss_reports(
        self, request: HttpRequest, reports: QuerySet[Report]
    ) -> TemplateResponse | None:
        return self.run_action(
            request,
            reports,
            lambda report: resolve_reports(
                reports=Report.objects.filter(id=report.id), status=ReportStatus.DISMISSED
            ),
            consequence="The reported content stays as it is.",
        )
