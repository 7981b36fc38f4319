from argparse import ArgumentParser

from django.core.management.base import BaseCommand

from foodtrucks.gateways.geonames import POPULATION_THRESHOLDS, read_european_towns
from foodtrucks.models.gazetteer import Town
from foodtrucks.services.gazetteer import replace_towns


class Command(BaseCommand):
    help = "Replace the searchable towns with Europe's towns from GeoNames. Streets are kept."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--min-population",
            type=int,
            choices=POPULATION_THRESHOLDS,
            default=1000,
            help="Leave out smaller towns (default: %(default)s).",
        )
        parser.add_argument(
            "--if-missing", action="store_true", help="Do nothing when towns are already loaded."
        )

    def handle(self, *args: str, min_population: int, if_missing: bool, **options: object) -> None:
        if if_missing and Town.objects.exists():
            return
        self.stdout.write("Loading towns from GeoNames...")
        town_count = replace_towns(records=read_european_towns(min_population=min_population))
        self.stdout.write(self.style.SUCCESS(f"Loaded {town_count:,} towns."))
