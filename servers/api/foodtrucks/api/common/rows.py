"""Serializes large querysets without model instances, several times faster than DRF.

The serializer stays the only definition of the shape: its fields name the columns. UUIDs, dates
and instants are left to orjson, which formats them as DRF does.
"""

from collections import defaultdict
from collections.abc import Callable, Collection, Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any

import orjson
from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast
from rest_framework.serializers import ListField, ListSerializer

from foodtrucks.api.common.fields import ClockTimeField, ImageUrlField
from foodtrucks.api.common.serializers import CamelCaseSerializer

Row = dict[str, Any]


@dataclass(frozen=True)
class RowLayout:
    """Each dictionary is keyed by JSON field name."""

    columns: dict[str, str | Cast]
    converters: dict[str, Callable[[Any], Any]]
    children: dict[str, tuple[str, type[CamelCaseSerializer]]]


def serialize_rows(
    serializer_class: type[CamelCaseSerializer],
    queryset: QuerySet[Any],
    *,
    with_children: bool = True,
) -> list[Row]:
    """Runs one query, plus one per nested list. Without children, nested lists are empty."""
    layout = _build_layout(serializer_class)
    rows = _fetch_rows(queryset, layout.columns, layout.converters)
    for name, (relation_name, child_class) in layout.children.items():
        parent_ids = [row["id"] for row in rows] if with_children else []
        children = _fetch_children(queryset, relation_name, child_class, parent_ids)
        for row in rows:
            row[name] = children[row["id"]]
    return rows


@cache
def _build_layout(serializer_class: type[CamelCaseSerializer]) -> RowLayout:
    layout = RowLayout(columns={}, converters={}, children={})
    for name, field in serializer_class().fields.items():
        source = "__".join(field.source_attrs)
        if isinstance(field, ListSerializer) and isinstance(field.child, CamelCaseSerializer):
            layout.children[name] = (source, type(field.child))
        elif isinstance(field, ListField):
            # orjson parses a JSON column faster than Django's JSONField.
            layout.columns[name] = Cast(source, TextField())
            layout.converters[name] = orjson.loads
        else:
            layout.columns[name] = source
        if isinstance(field, ClockTimeField | ImageUrlField):
            layout.converters[name] = field.to_representation
    return layout


def _fetch_rows(
    queryset: QuerySet[Any],
    columns: Mapping[str, str | Cast],
    converters: dict[str, Callable[[Any], Any]],
) -> list[Row]:
    names = list(columns)
    rows = [
        dict(zip(names, values, strict=True)) for values in queryset.values_list(*columns.values())
    ]
    for name, convert in converters.items():
        for row in rows:
            if row[name] is not None:
                row[name] = convert(row[name])
    return rows


def _fetch_children(
    parents: QuerySet[Any],
    relation_name: str,
    child_class: type[CamelCaseSerializer],
    parent_ids: Collection[Any],
) -> defaultdict[Any, list[Row]]:
    layout = _build_layout(child_class)
    relation = parents.model._meta.get_field(relation_name)
    foreign_key = relation.field.attname
    queryset = relation.related_model.objects.filter(**{f"{foreign_key}__in": parent_ids})
    children = defaultdict(list)
    for row in _fetch_rows(queryset, {**layout.columns, "parent": foreign_key}, layout.converters):
        children[row.pop("parent")].append(row)
    return children
