from rest_framework import serializers

from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.models import ReportReason, ReportTargetType
from foodtrucks.models.reports import MAX_REPORT_COMMENT_LENGTH


class ReportSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="Chosen by the client; a repeat stores nothing new.")
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    comment = serializers.CharField(
        max_length=MAX_REPORT_COMMENT_LENGTH, allow_blank=True, default=""
    )
