from contextlib import closing
from io import BytesIO

from django.http import HttpRequest, HttpResponse
from whitenoise.middleware import WhiteNoiseMiddleware
from whitenoise.responders import StaticFile


class StaticFilesMiddleware(WhiteNoiseMiddleware):
    """Serves each static file from a buffer.

    WhiteNoise streams from a synchronous iterator, which Django under ASGI buffers anyway, with
    a warning.
    """

    # WhiteNoiseMiddleware has this signature, but its own base class has the WSGI one.
    @staticmethod
    def serve(static_file: StaticFile, request: HttpRequest) -> HttpResponse:  # type: ignore[override]
        source = static_file.get_response(request.method, request.META)
        with closing(source.file or BytesIO()) as content:
            response = HttpResponse(content.read(), status=source.status)
        # A 304 has no Content-Type, and Django's default would replace the cached one.
        del response["Content-Type"]
        for name, value in source.headers:
            response[name] = value
        return response
