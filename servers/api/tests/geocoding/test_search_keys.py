import pytest

from foodtrucks.domain.search import build_search_key


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("doner", "Döner"),
        ("DÖNER", "Döner"),
        ("doener", "Döner"),
        ("strasse", "Straße"),
        ("tromso", "Tromsø"),
        ("oeuf", "Œuf"),
        ("dakovo", "Đakovo"),
    ],
)
def test_search_key_ignores_case_and_accents(query, name):
    assert build_search_key(query) == build_search_key(name)


def test_search_key_of_a_word_is_part_of_the_key_of_its_phrase():
    assert build_search_key("express") in build_search_key("Pizza Express")
