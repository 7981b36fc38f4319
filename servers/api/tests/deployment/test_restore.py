from django.core.management import call_command


def test_invalidated_cursor_gets_a_full_snapshot(fetch_sync):
    snapshot = fetch_sync()

    call_command("invalidate_sync_cursors")

    assert fetch_sync(snapshot)["isFullSnapshot"]
