import pytest

from foxleaf.catalogue.isbn import parse_isbn13
from foxleaf.catalogue.text import join_title_key, split_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Les Misérables", ["les", "miserables"]),
        ("Jo NESBØ, Stanisław", ["jo", "nesbo", "stanislaw"]),
        ("Straße", ["strasse"]),
        ("Ender’s Ender's", ["enders", "enders"]),
        ("Catch-22 catch22", ["catch", "22", "catch", "22"]),
        ("Eleanor & Park", ["eleanor", "and", "park"]),
        ("Ёлка", ["елка"]),
        ("三体II", ["三", "体", "ii"]),
        ("* _ \x00 \\", []),
    ],
)
def test_splits_text_into_normalised_words(text, expected):
    assert split_words(text) == expected


@pytest.mark.parametrize(("words", "expected"), [(["the", "hobbit"], "hobbit"), (["the"], "the")])
def test_title_key_omits_an_article_that_precedes_other_words(words, expected):
    assert join_title_key(words) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("978-0-441-17271-9", "9780441172719"),
        ("ISBN-13: 978 0441172719", "9780441172719"),
        ("ISBN 0-441-17271-7", "9780441172719"),
        ("080442957x", "9780804429573"),
        ("9780000000017", "9780000000017"),
    ],
)
def test_parses_an_isbn(text, expected):
    assert parse_isbn13(text) == expected


@pytest.mark.parametrize("text", ["", "1984", "0012345678905", "0441172718", "97804411727190"])
def test_rejects_text_that_is_not_an_isbn(text):
    assert parse_isbn13(text) is None
