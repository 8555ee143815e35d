import pytest

from tests.catalogue.builders import build_work

WORKS = [
    build_work("Ebb", "A. B. Shore", seriesName="The Tides", seriesNumber=10, popularity=9),
    build_work("Omnibus", "A. B. Shore", seriesName="The Tides", popularity=8),
    build_work("Flood", "A. B. Shore", seriesName="The Tides", seriesNumber=2, genre="Fiction"),
    build_work("Slack", "Cy Reef", seriesName="The Tides", seriesNumber=2.5),
    build_work("Flood Moon", "Cy Reef", seriesName="Tides of Mars", genre="Science Fiction"),
]


@pytest.mark.parametrize(
    ("parameters", "expected_titles"),
    [
        pytest.param({"series": "tides"}, ["Flood", "Slack", "Ebb", "Omnibus"], id="series"),
        pytest.param({"series": "The Tides", "limit": 1}, ["Flood"], id="series and limit"),
        pytest.param(
            {"series": "The Tides", "author": "Cy Reef"}, ["Slack"], id="series and author"
        ),
        pytest.param({"author": "AB Shore"}, ["Ebb", "Omnibus", "Flood"], id="author"),
        pytest.param({"author": "Shore"}, [], id="part of an author's name"),
        pytest.param({"genre": "fiction"}, ["Flood"], id="genre"),
        pytest.param({"q": "", "genre": "Fiction"}, ["Flood"], id="empty text and genre"),
        pytest.param(
            {"q": "flood", "genre": "Science Fiction"}, ["Flood Moon"], id="text and genre"
        ),
        pytest.param({"q": "flod", "author": "Cy Reef"}, ["Flood Moon"], id="typo and author"),
    ],
)
def test_filters_works(import_works, search_titles, parameters, expected_titles):
    import_works(*WORKS)

    assert search_titles(**parameters) == expected_titles


def test_returns_every_volume_of_a_long_series(import_works, search_books):
    numbers = list(range(1, 101))
    import_works(
        *(
            build_work("Saga", externalId=str(n), seriesName="Saga", seriesNumber=n, popularity=n)
            for n in numbers
        )
    )

    assert [book["seriesNumber"] for book in search_books(series="Saga")] == numbers
