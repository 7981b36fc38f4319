import re

# Quoted and non-ASCII local parts are left out: few mail servers deliver to them.
LOCAL_PART = re.compile(r"[a-z0-9.!#$%&'*+/=?^_`{|}~-]+")


def normalise_email_address(text: str) -> str:
    """Return the one spelling under which an address is stored, or raise ValueError.

    Compare the result exactly. PostgreSQL's `iexact` equates distinct domains, such as
    "mail.example" and its spelling with a dotless i, so one could sign in as the other.
    """
    local_part, _, domain = text.strip().lower().rpartition("@")
    if not LOCAL_PART.fullmatch(local_part):
        raise ValueError("The local part of the email address is empty, quoted or not ASCII.")
    # Mail goes to the IDNA form, which drops zero-width and folds full-width characters.
    return f"{local_part}@{domain.encode('idna').decode('idna')}"
