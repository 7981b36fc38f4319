import threading
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase


class ReadLimitMiddleware:
    """Queues GET requests beyond MAX_CONCURRENT_READS per process.

    Under ASGI each request gets a thread. Reads are CPU-bound, so more threads only contend for
    the GIL, starve the one that holds the write lock, and each keep a response in memory.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response
        self._semaphore = threading.Semaphore(settings.MAX_CONCURRENT_READS)

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if request.method != "GET":
            return self.get_response(request)
        with self._semaphore:
            return self.get_response(request)
