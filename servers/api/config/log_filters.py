import logging


def strip_query_strings(record: logging.LogRecord) -> bool:
    """Cut URL arguments of `record` at "?": query strings hold positions and search text."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
