from celery import shared_task
from django.core.management import call_command

from foodtrucks.services.alerts import delete_old_alert_logs
from foodtrucks.services.credential_cleanup import delete_expired_credentials
from foodtrucks.services.images import delete_unreferenced_images
from foodtrucks.services.push_tokens import delete_expired_push_tokens
from foodtrucks.services.reports import delete_expired_reports
from foodtrucks.services.tombstones import delete_expired_tombstones


@shared_task
def delete_expired_data() -> None:
    delete_expired_credentials()
    delete_expired_push_tokens()
    delete_old_alert_logs()
    delete_expired_tombstones()
    delete_unreferenced_images()
    delete_expired_reports()
    call_command("clearsessions")
