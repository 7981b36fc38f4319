from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import mailbox, media

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/mailbox", mailbox.render_mailbox),
    path("dev/mailbox.json", mailbox.render_messages_as_json),
    path("media/images/<slug:stem>.webp", media.serve_image),
    path("", include("config.urls")),
]
