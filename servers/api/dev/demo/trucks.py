import io
from datetime import timedelta
from uuid import uuid4

from django.utils.text import slugify

from dev.demo.accounts import EATER_EMAIL, get_or_create_user, get_owner
from dev.demo.content import DemoPost, DemoTruck, build_demo_id, read_posts, read_trucks
from dev.demo.drawings import render_drawing
from foodtrucks.models import ImageKind, TruckStatus
from foodtrucks.services.favourites import add_favourite
from foodtrucks.services.images import create_image
from foodtrucks.services.menus import MenuItemFields, save_menu_item
from foodtrucks.services.news import create_news_post
from foodtrucks.services.public_writes import public_write
from foodtrucks.services.trucks import TruckFields, create_truck

FAVOURITE_TRUCK_NAMES = ("Murburger", "Krapfen & Co", "Melange Mobil")


def create_trucks() -> None:
    """Create the demo trucks with their menus, news and followers."""
    for demo_truck in read_trucks():
        _create_truck(demo_truck)
    for demo_post in read_posts():
        _create_post(demo_post)
    for name in FAVOURITE_TRUCK_NAMES:
        add_favourite(user=get_or_create_user(EATER_EMAIL), truck_id=build_demo_id(name))


def _create_truck(demo_truck: DemoTruck) -> None:
    name = demo_truck["name"]
    owner = get_owner(name)
    slug = slugify(name)
    truck_fields = TruckFields(
        name=name,
        description=demo_truck["description"],
        categories=demo_truck["categories"],
        price_level=demo_truck["price_level"],
        payment_note=demo_truck["payment_note"],
        website=f"https://{slug}.example",
        socials=[f"@{slug.replace('-', '.')}"],
        status=TruckStatus.PUBLISHED,
    )
    truck = create_truck(user=owner, truck_id=build_demo_id(name), fields=truck_fields)
    for dish in demo_truck["menu"]:
        item_fields = MenuItemFields(
            name=dish["name"],
            description=dish["description"],
            price_minor=dish["price"],
            dietary_tags=dish.get("tags", []),
            allergens=dish.get("allergens", []),
        )
        save_menu_item(user=owner, truck_id=truck.id, item_id=uuid4(), fields=item_fields)


def _create_post(demo_post: DemoPost) -> None:
    owner = get_owner(demo_post["truck"])
    image_url = None
    if "image" in demo_post:
        file = io.BytesIO(render_drawing(demo_post["image"]))
        image = create_image(user=owner, image_id=uuid4(), kind=ImageKind.PHOTO, file=file)
        image_url = image.file.url
    with public_write() as write:
        post = create_news_post(
            user=owner,
            post_id=uuid4(),
            truck_id=build_demo_id(demo_post["truck"]),
            body=demo_post["body"],
            image_url=image_url,
        )
        post.published_at -= timedelta(hours=demo_post["age_hours"])
        write.save_news_post(post)
