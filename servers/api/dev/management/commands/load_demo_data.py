from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from dev.demo.accounts import EATER_EMAIL, OPERATOR_EMAIL, ORGANISER_EMAIL, get_owner
from dev.demo.addresses import import_demo_addresses
from dev.demo.appearances import delete_demo_appearances, schedule_trucks
from dev.demo.content import DemoTruck, build_demo_id, read_trucks
from dev.demo.events import create_events, delete_demo_events
from dev.demo.trucks import create_trucks
from foodtrucks.models import Truck
from foodtrucks.selectors.public import list_public_trucks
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
            delete_demo_appearances()
            delete_demo_events()
            demo_trucks = list(filter(_is_schedulable, read_trucks()))
            create_events([demo_truck["name"] for demo_truck in demo_trucks], now)
            schedule_trucks(demo_trucks, now)
        self.stdout.write(f"Test logins: {EATER_EMAIL}, {OPERATOR_EMAIL}, {ORGANISER_EMAIL}")


def _is_schedulable(demo_truck: DemoTruck) -> bool:
    """Leave out a truck that was hidden, deleted or handed over since the first start."""
    name = demo_truck["name"]
    return list_public_trucks().filter(id=build_demo_id(name), owners=get_owner(name)).exists()
