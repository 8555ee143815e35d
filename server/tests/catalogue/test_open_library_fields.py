import pytest

from foxleaf.catalogue.open_library.genres import choose_genre, list_subject_genres
from foxleaf.catalogue.open_library.series import (
    SeriesVolume,
    choose_series_volume,
    parse_series_volume,
)


@pytest.mark.parametrize(
    ("subjects", "expected_genre"),
    [
        (["Fiction", "Fiction, general", "Fantasy fiction"], "Fantasy"),
        (["Science fiction"], "Science Fiction"),
        (["Fiction / Historical"], "Historical Fiction"),
        (["History", "Fiction"], "Fiction"),
        (["Non-fiction", "Rome -- History"], "History"),
        (["Cookery, French", "Recipes", "History"], "Cooking"),
        (["Political science", "Particles"], None),
    ],
)
def test_derives_a_genre_from_subjects(subjects, expected_genre):
    assert choose_genre(list_subject_genres(subjects)) == expected_genre


@pytest.mark.parametrize(
    "entries",
    [
        ["Discworld (5)"],
        ["Discworld, #5"],
        ["Discworld -- bk. 5."],
        ["Discworld, Book 5"],
        ["Discworld ;", "[5]"],
        ["Corgi books", "Discworld ; v. 5"],
    ],
)
def test_parses_a_numbered_series(entries):
    assert parse_series_volume(entries) == ("Discworld", 5)


@pytest.mark.parametrize("entries", [[], ["Penguin classics"], ["Report 1996"], ["vol. 24"]])
def test_ignores_a_series_without_a_name_or_volume_number(entries):
    assert parse_series_volume(entries) is None


def test_chooses_the_series_that_most_editions_state():
    volumes = [SeriesVolume("Folio", 81), SeriesVolume("Dune", 1), SeriesVolume("DUNE", 1), None]

    assert choose_series_volume(volumes) == ("Dune", 1)


def test_ignores_a_series_that_few_editions_state():
    assert choose_series_volume([SeriesVolume("Folio", 81), *[None] * 20]) is None
