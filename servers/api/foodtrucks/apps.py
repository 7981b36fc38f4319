from typing import Any

from django.apps import AppConfig
from django.apps import apps as installed_apps
from django.db.models.signals import post_migrate


class FoodtrucksConfig(AppConfig):
    name = "foodtrucks"
    verbose_name = "Foodtruck Finder"

    def ready(self) -> None:
        post_migrate.connect(create_sync_clock, sender=self)


def create_sync_clock(sender: AppConfig, using: str, **kwargs: Any) -> None:
    """Create the clock's one row. Unlike a data migration, this also runs after `flush`."""
    apps = kwargs.get("apps", installed_apps)
    try:
        sync_clock_model = apps.get_model(sender.label, "SyncClock")
    except LookupError:
        return  # The app's migrations are not applied.
    sync_clock_model.objects.using(using).get_or_create(pk=1)
