from foodtrucks.models import MenuItem, NewsPost
from foodtrucks.services import menus, news, trucks
from tests.factories import UserFactory
from tests.sync.actions.sampling import (
    choose_record,
    choose_truck,
    generate_id,
    generate_text,
    identify_owned_truck,
)


def _build_fields(random, status):
    currency = random.choice(["EUR", "ISK"])
    return trucks.TruckFields(
        name=generate_text(random), categories=["pizza"], status=status, currency=currency
    )


def _update_truck(random, truck, status):
    trucks.update_truck(**identify_owned_truck(truck), fields=_build_fields(random, status))


def _choose_post(random):
    post = choose_record(random, NewsPost.objects.filter(deleted=False))
    return {"user": post.truck.owners.get(), "post_id": post.id}


def create_truck(random):
    fields = _build_fields(random, "published")
    trucks.create_truck(user=UserFactory(), truck_id=generate_id(random), fields=fields)


def edit_truck(random):
    truck = choose_truck(random)
    _update_truck(random, truck, truck.status)


def hide_truck(random):
    _update_truck(random, choose_truck(random), random.choice(["draft", "hidden"]))


def republish_truck(random):
    _update_truck(random, choose_truck(random, status__in=["draft", "hidden"]), "published")


def delete_truck(random):
    trucks.delete_truck(**identify_owned_truck(choose_truck(random)))


def save_menu_item(random):
    truck = choose_truck(random)
    menus.save_menu_item(
        **identify_owned_truck(truck),
        item_id=random.choice([generate_id(random), *(item.id for item in truck.menu.all())]),
        fields=menus.MenuItemFields(name=generate_text(random), price_minor=950),
    )


def reorder_menu(random):
    item = choose_record(random, MenuItem.objects.all())
    menus.reorder_menu(**identify_owned_truck(item.truck), item_ids=[item.id])


def delete_menu_item(random):
    item = choose_record(random, MenuItem.objects.all())
    menus.delete_menu_item(**identify_owned_truck(item.truck), item_id=item.id)


def create_news_post(random):
    news.create_news_post(
        **identify_owned_truck(choose_truck(random)),
        post_id=generate_id(random),
        body=generate_text(random),
    )


def update_news_post(random):
    news.update_news_post(**_choose_post(random), body=generate_text(random))


def delete_news_post(random):
    news.delete_news_post(**_choose_post(random))
