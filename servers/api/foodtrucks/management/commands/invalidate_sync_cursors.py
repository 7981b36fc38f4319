from django.core.management.base import BaseCommand

from foodtrucks.services.sync_cursors import invalidate_sync_cursors


class Command(BaseCommand):
    help = "Run after restoring a backup, so that apps drop the records that the backup lacks."

    def handle(self, *args: str, **options: object) -> None:
        invalidate_sync_cursors()
        self.stdout.write(self.style.SUCCESS("Every app's next sync is a full snapshot."))
