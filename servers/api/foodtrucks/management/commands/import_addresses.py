from argparse import ArgumentParser
from pathlib import Path

from django.core.management.base import BaseCommand, CommandError

from foodtrucks.gateways.openstreetmap import UnreadableExtractError, read_address_records
from foodtrucks.services.address_imports import AddressImportError, import_addresses


class Command(BaseCommand):
    help = (
        "Import streets and house numbers from an OpenStreetMap extract. "
        "They replace those of the last import with the same source."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path, help="A .osm or .osm.pbf file.")
        parser.add_argument("--source", help="The name of this region (default: the file's name).")

    def handle(self, *args: str, file: Path, source: str | None, **options: object) -> None:
        if not file.is_file():
            raise CommandError(f"{file} does not exist or is not a file.")
        self.stdout.write(f"Reading {file}...")
        try:
            summary = import_addresses(
                source=source or file.name,
                records=read_address_records(file),
                report_progress=lambda count: self.stdout.write(f"{count:,} records read"),
            )
        except UnreadableExtractError as error:
            raise CommandError(
                f"{file} is not a readable .osm or .osm.pbf file; nothing was changed. {error}"
            ) from error
        except AddressImportError as error:
            raise CommandError(f"{error} Nothing was changed.") from error
        self.stdout.write(
            self.style.SUCCESS(
                f"Imported {summary.street_count:,} streets "
                f"and {summary.address_count:,} addresses."
            )
        )
