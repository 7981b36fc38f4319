"""The ASGI application of `npm run dev` and of the end-to-end tests."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application

__all__ = ["application"]
