from decimal import ROUND_HALF_UP, Decimal

MAX_PRICE_MINOR = 10_000_000
DEFAULT_DECIMAL_COUNT = 2
DECIMAL_COUNT_BY_CURRENCY = {"ISK": 0}


def rescale_price(price_minor: int, *, old_currency: str, new_currency: str) -> int:
    """Keep the number that a price shows: 2500.00 EUR becomes 2500 ISK, with no exchange rate."""
    exponent = _get_decimal_count(new_currency) - _get_decimal_count(old_currency)
    return int(Decimal(price_minor).scaleb(exponent).to_integral_value(ROUND_HALF_UP))


def _get_decimal_count(currency: str) -> int:
    return DECIMAL_COUNT_BY_CURRENCY.get(currency, DEFAULT_DECIMAL_COUNT)
