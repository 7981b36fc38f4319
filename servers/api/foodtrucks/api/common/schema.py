from typing import Any

from drf_spectacular.openapi import AutoSchema

from foodtrucks.api.common.errors import ErrorResponseSerializer


class ErrorAwareSchema(AutoSchema):
    """Adds the error shape to every operation, so that views declare only their successes."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        component = self.resolve_serializer(ErrorResponseSerializer(), "response")
        content = {"application/json": {"schema": component.ref}}
        operation["responses"]["4XX"] = {"description": "Refused.", "content": content}
        operation["responses"]["5XX"] = {"description": "Failed.", "content": content}
        return operation
