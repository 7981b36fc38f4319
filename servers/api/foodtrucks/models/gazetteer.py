from typing import Any

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models.lookups import StartsWith
from django.db.models.sql.compiler import SQLCompiler

from foodtrucks.domain.place_names import MAX_HOUSE_NUMBER_LENGTH, MAX_KEY_LENGTH

MAX_PLACE_NAME_LENGTH = 200


@models.CharField.register_lookup
class KeyPrefix(StartsWith):
    """`startswith` for search keys that uses the column's index on SQLite too.

    SQLite's LIKE ignores case and therefore scans. Search keys hold no GLOB wildcards.
    """

    lookup_name = "key_prefix"

    def get_rhs_op(self, connection: BaseDatabaseWrapper, rhs: str) -> str:
        return f"LIKE {rhs}"

    def as_sqlite(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, list[Any]]:
        column_sql, parameters = self.process_lhs(compiler, connection)
        return f"{column_sql} GLOB %s", [*parameters, f"{self.rhs}*"]


class Town(models.Model):
    id = models.PositiveIntegerField("GeoNames id", primary_key=True)
    name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    region = models.CharField(max_length=MAX_PLACE_NAME_LENGTH, blank=True)
    country_code = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()
    population = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["lat", "lng"], name="town_position")]

    def __str__(self) -> str:
        return self.name


class TownName(models.Model):
    town = models.ForeignKey(Town, on_delete=models.CASCADE, related_name="names")
    key = models.CharField(max_length=MAX_KEY_LENGTH, db_index=True)
    weight = models.PositiveIntegerField(help_text="The population; x10 for the displayed name.")

    def __str__(self) -> str:
        return self.key


class AddressImport(models.Model):
    """One run of an import. Its rows are searched only once it is complete."""

    source = models.CharField(max_length=255)
    is_complete = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.source


class Street(models.Model):
    """Holds a copy of its town's fields, so that reloading the towns keeps the streets."""

    address_import = models.ForeignKey(AddressImport, on_delete=models.CASCADE)
    place_id = models.UUIDField(help_text="Derived from street and town; equal in every import.")
    name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    town_name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    town_key = models.CharField(max_length=MAX_KEY_LENGTH)
    town_population = models.PositiveIntegerField()
    region = models.CharField(max_length=MAX_PLACE_NAME_LENGTH, blank=True)
    country_code = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["place_id", "address_import"], name="street_unique_in_import"
            )
        ]

    def __str__(self) -> str:
        return f"{self.name}, {self.town_name}"


class StreetName(models.Model):
    street = models.ForeignKey(Street, on_delete=models.CASCADE, related_name="names")
    key = models.CharField(max_length=MAX_KEY_LENGTH, db_index=True)

    def __str__(self) -> str:
        return self.key


class Address(models.Model):
    # The unique constraint's index serves lookups by street.
    street = models.ForeignKey(
        Street, on_delete=models.CASCADE, related_name="addresses", db_index=False
    )
    house_number = models.CharField(max_length=MAX_HOUSE_NUMBER_LENGTH)
    house_number_key = models.CharField(max_length=MAX_KEY_LENGTH)
    lat = models.FloatField()
    lng = models.FloatField()

    class Meta:
        indexes = [models.Index(fields=["lat", "lng"], name="address_position")]
        constraints = [
            models.UniqueConstraint(
                fields=["street", "house_number_key"], name="address_unique_in_street"
            )
        ]

    def __str__(self) -> str:
        return self.house_number
