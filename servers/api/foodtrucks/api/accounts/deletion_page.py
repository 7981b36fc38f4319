"""The web page on which an account is deleted without the app, as the app stores require."""

from http import HTTPStatus

from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import FormParser
from rest_framework.renderers import TemplateHTMLRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from foodtrucks.api.accounts.deletion_page_texts import ERROR_TEXTS, PAGE_TEXTS
from foodtrucks.api.common.serializers import validate_body
from foodtrucks.api.common.views import PublicAPIView
from foodtrucks.api.sign_in.serializers import CodeVerificationSerializer, SignInCodeSerializer
from foodtrucks.services.account_deletion import delete_account_with_code
from foodtrucks.services.code_emails import CodePurpose
from foodtrucks.services.email_codes import send_code

# Errors after which the user stays on the code step.
CODE_STEP_ERRORS = {"code_incorrect", "invalid_code"}


@extend_schema(exclude=True)
class AccountDeletionPageView(PublicAPIView):
    """An APIView for its throttles. It needs no CSRF token: the emailed code is the credential."""

    parser_classes = (FormParser,)
    renderer_classes = (TemplateHTMLRenderer,)
    template_name = "accounts/deletion.html"
    throttle_scope = "email_code"
    submitted_email = ""

    def get(self, request: Request) -> Response:
        return self._render_step("email")

    def post(self, request: Request) -> Response:
        self.submitted_email = request.POST.get("email", "")
        if "code" in request.POST:
            body = validate_body(CodeVerificationSerializer, request)
            return self._render_step(
                "deleted" if delete_account_with_code(**body) else "no_account"
            )
        email = validate_body(SignInCodeSerializer, request)["email"]
        send_code(
            email=email,
            purpose=CodePurpose.ACCOUNT_DELETION,
            language=get_language_from_request(request),
        )
        return self._render_step("code")

    def handle_exception(self, exc: Exception) -> Response:
        error_response = super().handle_exception(exc)
        error_code = error_response.data["code"]
        if error_code == "invalid_input" and error_response.data["fields"]:
            error_code = f"invalid_{error_response.data['fields'][0]['field']}"
        error_texts = ERROR_TEXTS[get_language_from_request(self.request)]
        return self._render_step(
            "code" if error_code in CODE_STEP_ERRORS else "email",
            error=error_texts.get(error_code, error_texts["unknown"]),
            status=error_response.status_code,
        )

    def _render_step(self, step: str, *, error: str = "", status: int = HTTPStatus.OK) -> Response:
        language = get_language_from_request(self.request)
        context = {
            "step": step,
            "email": self.submitted_email,
            "error": error,
            "language": language,
            "texts": PAGE_TEXTS[language],
        }
        return Response(context, status=status, headers={"Cache-Control": "no-store"})
