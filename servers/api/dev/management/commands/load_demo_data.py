from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from dev.demo.accounts import EATER_EMAIL, OPERATOR_EMAIL, ORGANISER_EMAIL
from dev.demo.addresses import import_demo_addresses
from dev.demo.appearances import create_appearances, delete_appearances
from dev.demo.content import build_demo_id, read_trucks
from dev.demo.events import reset_events
from dev.demo.trucks import create_news, create_trucks
from foodtrucks.models import Truck
from foodtrucks.services.address_imports import AddressImportError
from foodtrucks.services.transactions import write_transaction


class Command(BaseCommand):
    help = "Create the demo trucks when missing, and move their schedules to the current time."

    def handle(self, *args: str, **options: object) -> None:
        try:
            import_demo_addresses()
        except AddressImportError as error:
            raise CommandError(error) from error

        now = timezone.now()
        with write_transaction():
            if not Truck.objects.filter(id=build_demo_id(read_trucks()[0]["name"])).exists():
                create_trucks()
                create_news()
            delete_appearances()
            reset_events(now)
            create_appearances(now)
        self.stdout.write(f"Test logins: {EATER_EMAIL}, {OPERATOR_EMAIL}, {ORGANISER_EMAIL}")
