from foodtrucks.domain.search import build_search_key

# The English name of a category is its value.
GERMAN_NAMES = {
    "salad": "Salat",
    "sweets": "Süßes",
    "coffee": "Kaffee",
    "asian": "Asiatisch",
    "drinks": "Getränke",
    "other": "Sonstiges",
}


def matches_category(search_key: str, category: str) -> bool:
    """Return whether the name of `category`, in any language, contains `search_key`."""
    german_name = GERMAN_NAMES.get(category, category)
    return search_key in category or search_key in build_search_key(german_name)
