from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder

MAX_NESTING_DEPTH = 16
# DRF validates every item of a list, and builds its error, before it checks the list's length.
MAX_VALUE_COUNT = 20_000


class OrjsonParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            document = orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The body is not valid JSON: {error}") from error
        _check_document(document)
        return document


class OrjsonRenderer(JSONRenderer):
    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(data, default=JSONEncoder().default, option=orjson.OPT_UTC_Z)


def _check_document(document: object) -> None:
    """Refuse what would exhaust the stack or memory in a serializer, or PostgreSQL cannot store."""
    values = [document]
    value_count = 0
    for _ in range(MAX_NESTING_DEPTH + 1):
        value_count += len(values)
        if value_count > MAX_VALUE_COUNT:
            raise ParseError(f"The body has more than {MAX_VALUE_COUNT} values.")
        if any(isinstance(value, str) and "\0" in value for value in values):
            raise ParseError("The body contains a NUL character.")
        values = [child for value in values for child in _list_children(value)]
    if values:
        raise ParseError(f"The body is nested deeper than {MAX_NESTING_DEPTH} levels.")


def _list_children(value: object) -> list[object]:
    if isinstance(value, dict):
        return [*value.keys(), *value.values()]
    return value if isinstance(value, list) else []
