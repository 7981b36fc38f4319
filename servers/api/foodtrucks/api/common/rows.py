"""Serializes large querysets without model instances, several times faster than DRF.

The serializer stays the only definition of the shape: its fields name the columns. Dates and
instants are left to orjson, which formats them as DRF does.
"""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from typing import Any

import orjson
from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast
from rest_framework.serializers import DateTimeField, Field, ListField, ListSerializer, UUIDField

from foodtrucks.api.common.fields import ClockTimeField, ImageUrlField
from foodtrucks.api.common.serializers import CamelCaseSerializer

Row = dict[str, Any]


@dataclass(frozen=True)
class Column:
    json_name: str
    expression: str | Cast
    convert: Callable[[Any], Any] | None = None


@dataclass(frozen=True)
class NestedList:
    json_name: str
    relation_name: str
    columns: list[Column]


def serialize_rows(
    serializer_class: type[CamelCaseSerializer],
    queryset: QuerySet[Any],
    *,
    with_children: bool = True,
) -> list[Row]:
    """Runs one query, plus one per nested list. Without children, nested lists are empty."""
    columns, nested_lists = _inspect_serializer(serializer_class)
    rows = _fetch_rows(queryset, columns)
    for nested_list in nested_lists:
        parent_ids = [row["id"] for row in rows] if with_children else []
        children = _fetch_children(queryset, nested_list, parent_ids)
        for row in rows:
            row[nested_list.json_name] = children[row["id"]]
    return rows


@cache
def _inspect_serializer(
    serializer_class: type[CamelCaseSerializer],
) -> tuple[list[Column], list[NestedList]]:
    columns = []
    nested_lists = []
    for json_name, field in serializer_class().fields.items():
        source = "__".join(field.source_attrs)
        if isinstance(field, ListSerializer) and isinstance(field.child, CamelCaseSerializer):
            child_columns, _ = _inspect_serializer(type(field.child))
            nested_lists.append(NestedList(json_name, source, child_columns))
        else:
            columns.append(_build_column(json_name, source, field))
    return columns, nested_lists


def _build_column(json_name: str, source: str, field: Field[Any, Any, Any, Any]) -> Column:
    # Read as text, these columns skip Django's converters, which dominate the profile.
    match field:
        case UUIDField():
            return Column(json_name, Cast(source, TextField()), _hyphenate_uuid)
        case DateTimeField():
            return Column(json_name, Cast(source, TextField()), _parse_instant)
        case ListField():
            return Column(json_name, Cast(source, TextField()), orjson.loads)
        case ClockTimeField() | ImageUrlField():
            return Column(json_name, source, field.to_representation)
        case _:
            return Column(json_name, source)


def _hyphenate_uuid(text: str) -> str:
    """SQLite stores a UUID without hyphens."""
    if "-" in text:
        return text
    return f"{text[:8]}-{text[8:12]}-{text[12:16]}-{text[16:20]}-{text[20:]}"


def _parse_instant(text: str) -> datetime:
    """Both databases give UTC, and SQLite omits the offset."""
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def _fetch_rows(queryset: QuerySet[Any], columns: list[Column]) -> list[Row]:
    json_names = [column.json_name for column in columns]
    value_tuples = queryset.values_list(*(column.expression for column in columns))
    rows = [dict(zip(json_names, values, strict=True)) for values in value_tuples]
    for column in columns:
        if column.convert:
            for row in rows:
                if (value := row[column.json_name]) is not None:
                    row[column.json_name] = column.convert(value)
    return rows


def _fetch_children(
    parents: QuerySet[Any], nested_list: NestedList, parent_ids: list[str]
) -> defaultdict[str, list[Row]]:
    relation = parents.model._meta.get_field(nested_list.relation_name)
    foreign_key = relation.field.attname
    queryset = relation.related_model.objects.filter(**{f"{foreign_key}__in": parent_ids})
    parent_column = _build_column("parentId", foreign_key, UUIDField())
    children = defaultdict(list)
    for row in _fetch_rows(queryset, [*nested_list.columns, parent_column]):
        children[row.pop("parentId")].append(row)
    return children
