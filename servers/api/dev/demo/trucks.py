from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils.text import slugify

from dev.demo.accounts import EATER_EMAIL, FLEET_EMAIL, OPERATOR_EMAIL, get_or_create_user
from dev.demo.content import DemoTruck, build_demo_id, read_posts, read_trucks
from dev.demo.drawings import render_drawing
from foodtrucks.models import Favourite, Image, MenuItem, NewsPost, Truck, TruckStatus
from foodtrucks.services.public_writes import public_write

OPERATOR_TRUCK_NAMES = ("Murburger", "Bohnenbus")
FAVOURITE_TRUCK_NAMES = ("Murburger", "Krapfen & Co", "Melange Mobil")


def create_trucks() -> None:
    for demo_truck in read_trucks():
        _create_truck(demo_truck)
    for name in FAVOURITE_TRUCK_NAMES:
        Favourite.objects.create(user=get_or_create_user(EATER_EMAIL), truck_id=build_demo_id(name))


def create_news() -> None:
    with public_write() as write:
        for demo_post in read_posts():
            post = NewsPost(
                truck_id=build_demo_id(demo_post["truck"]),
                body=demo_post["body"],
                published_at=write.now - timedelta(hours=demo_post["age_hours"]),
            )
            if "image" in demo_post:
                file = ContentFile(render_drawing(demo_post["image"]), name=f"{post.id}.png")
                post.image = Image.objects.create(file=file)
            write.save_news_post(post)


def _create_truck(demo_truck: DemoTruck) -> None:
    name = demo_truck["name"]
    slug = slugify(name)
    truck = Truck(
        id=build_demo_id(name),
        name=name,
        slug=slug,
        description=demo_truck["description"],
        categories=demo_truck["categories"],
        price_level=demo_truck["price_level"],
        payment_note=demo_truck["payment_note"],
        website=f"https://{slug}.example",
        socials=[f"@{slug.replace('-', '.')}"],
        status=TruckStatus.PUBLISHED,
    )
    with public_write() as write:
        MenuItem.objects.bulk_create(
            MenuItem(
                truck_id=truck.id,
                sort_index=index,
                name=dish["name"],
                description=dish["description"],
                price_minor=dish["price"],
                dietary_tags=dish.get("tags", []),
                allergens=dish.get("allergens", []),
            )
            for index, dish in enumerate(demo_truck["menu"])
        )
        write.save_truck(truck)
        truck.owners.add(
            get_or_create_user(OPERATOR_EMAIL if name in OPERATOR_TRUCK_NAMES else FLEET_EMAIL)
        )
