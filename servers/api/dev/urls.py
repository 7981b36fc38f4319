from django.conf import settings
from django.urls import include, path
from django.views.static import serve

from config.urls import handler400, handler404, handler500
from dev import mailbox

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/mailbox", mailbox.render_mailbox),
    path("dev/mailbox.json", mailbox.render_messages_as_json),
    path("media/<path:path>", serve, {"document_root": settings.MEDIA_ROOT}),
    path("", include("config.urls")),
]
