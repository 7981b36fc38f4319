"""Keyset paging with an opaque cursor.

class TruckPageSerializer(PageSerializer):
    results = TruckSerializer(many=True)

query = validate_query(PageQuerySerializer, request)
page = fetch_page(trucks, ordering=("name_key", "id"), cursor=query["cursor"])
return Response(TruckPageSerializer(page).data)
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from django.core.signing import BadSignature, Signer
from django.db.models import Model, Q, QuerySet
from rest_framework import serializers

from foodtrucks.api.common.serializers import CamelCaseSerializer
from foodtrucks.domain.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 30

ModelT = TypeVar("ModelT", bound=Model)


class PageQuerySerializer(CamelCaseSerializer):
    cursor = serializers.CharField(default=None, help_text="nextCursor of the previous page.")


class PageSerializer(CamelCaseSerializer):
    next_cursor = serializers.CharField(allow_null=True, help_text="Null on the last page.")


@dataclass(frozen=True)
class Page(Generic[ModelT]):
    results: list[ModelT]
    next_cursor: str | None


def fetch_page(
    queryset: QuerySet[ModelT],
    *,
    ordering: Sequence[str],
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[ModelT]:
    """`ordering` names non-null fields or annotations of the model, and ends in a unique one."""
    # The signature guarantees that a cursor holds values of the right types for this ordering.
    signer = Signer(salt=f"{queryset.model.__name__} {' '.join(ordering)}")
    queryset = queryset.order_by(*ordering)
    if cursor:
        try:
            last_values = signer.unsign_object(cursor)
        except BadSignature as error:
            raise InvalidInputError("cursor is malformed.", field="cursor") from error
        queryset = queryset.filter(_build_successor_condition(ordering, last_values))

    records = list(queryset[: page_size + 1])
    if len(records) <= page_size:
        return Page(records, next_cursor=None)
    last_record = records[page_size - 1]
    last_values = [str(getattr(last_record, key.removeprefix("-"))) for key in ordering]
    return Page(records[:page_size], next_cursor=signer.sign_object(last_values))


def _build_successor_condition(ordering: Sequence[str], last_values: list[str]) -> Q:
    condition = Q()
    equal_prefix = Q()
    for key, value in zip(ordering, last_values, strict=True):
        name = key.removeprefix("-")
        comparison = "lt" if key.startswith("-") else "gt"
        condition |= equal_prefix & Q(**{f"{name}__{comparison}": value})
        equal_prefix &= Q(**{name: value})
    return condition
