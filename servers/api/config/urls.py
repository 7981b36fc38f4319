from django.contrib import admin
from django.urls import include, path
from drf_spectacular.views import SpectacularSwaggerView

from config.api_docs import serve_openapi_file
from foodtrucks.admin.login import log_in_throttled

handler400 = "foodtrucks.api.common.errors.render_bad_request"
handler404 = "foodtrucks.api.common.errors.render_not_found"
handler500 = "foodtrucks.api.common.errors.render_server_error"

urlpatterns = [
    path("admin/login/", log_in_throttled),
    path("admin/", admin.site.urls),
    path("openapi.yaml", serve_openapi_file, name="schema"),
    path("docs", SpectacularSwaggerView.as_view(url_name="schema")),
    path("", include("foodtrucks.api.urls")),
]
