from dev.demo.content import read_locations
from foodtrucks.domain.geometry import Position
from foodtrucks.gateways.openstreetmap import AddressRecord
from foodtrucks.services.address_imports import import_addresses


def import_demo_addresses() -> None:
    """Make the demo locations searchable without an OpenStreetMap extract."""
    import_addresses(
        source="demo",
        records=[
            AddressRecord(
                street_name=location["street"],
                house_number=location["house_number"],
                town_name=location["town"],
                position=Position(location["lat"], location["lng"]),
            )
            for location in read_locations().values()
        ],
    )
