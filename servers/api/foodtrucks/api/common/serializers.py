"""The base of every serializer, and the functions that validate a request with one.

Python names are snake_case, also in validated data; JSON and query names are camelCase.
"""

import re
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

WORD_BOUNDARY = re.compile(r"_([a-z0-9])")


def convert_to_camel_case(name: str) -> str:
    return WORD_BOUNDARY.sub(lambda match: match[1].upper(), name)


class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            camel_case_name = convert_to_camel_case(name)
            if camel_case_name != name:
                self._keep_python_name(field, name, camel_case_name)
            fields[camel_case_name] = field
        return fields

    def _keep_python_name(
        self, field: serializers.Field[Any, Any, Any, Any], name: str, camel_case_name: str
    ) -> None:
        """DRF derives a field's source and its get_ and validate_ methods from its JSON name."""
        field.source = field.source or name
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        if validate_method := getattr(self, f"validate_{name}", None):
            setattr(self, f"validate_{camel_case_name}", validate_method)


def validate_body(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.data, context={"request": request}))


def validate_query(serializer_class: type[CamelCaseSerializer], request: Request) -> dict[str, Any]:
    return _get_validated_data(
        serializer_class(data=request.query_params, context={"request": request})
    )


def _get_validated_data(serializer: CamelCaseSerializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
