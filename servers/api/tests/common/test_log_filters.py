import logging

from config.log_filters import strip_query_strings


def test_access_log_line_loses_its_query_string():
    record = logging.makeLogRecord(
        {"msg": '"%s %s" %d', "args": ("GET", "/sync?lat=47.1&lng=15.4", 200)}
    )

    strip_query_strings(record)

    assert record.getMessage() == '"GET /sync" 200'
