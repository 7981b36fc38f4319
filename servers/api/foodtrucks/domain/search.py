import re

from anyascii import anyascii

UMLAUT_DIGRAPH = re.compile(r"([aou])e+")
NON_ALPHANUMERIC = re.compile(r"[^a-z0-9]")


def build_search_key(text: str) -> str:
    """Reduce `text` to a-z and 0-9, so that "Döner", "DOENER" and "doner" share one key.

    The key of a prefix is a prefix of the key. An empty key must match nothing.
    """
    return NON_ALPHANUMERIC.sub("", UMLAUT_DIGRAPH.sub(r"\1", anyascii(text).lower()))
