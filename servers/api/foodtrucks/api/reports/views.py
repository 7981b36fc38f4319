from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.reports.serializers import ReportSerializer
from foodtrucks.services.reports import create_report


class ReportListView(PublicAPIView):
    throttle_scope = "reports"

    @extend_schema(operation_id="createReport", request=ReportSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Report a public truck, post or event to the staff, anonymously.

        Answers 404 when the target is not public, and 429 after 20 reports an hour per client.
        """
        body = validate_body(ReportSerializer, request)
        create_report(report_id=body.pop("id"), **body)
        return Response(status=HTTPStatus.NO_CONTENT)
