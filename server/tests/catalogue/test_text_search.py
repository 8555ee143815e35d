import pytest

from foxleaf.catalogue.models import TIER_LAST_RANKS
from tests.catalogue.builders import build_work

WORKS = [
    build_work("The Hobbit", "J. R. R. Tolkien"),
    build_work("The Casual Vacancy", "J.K. Rowling"),
    build_work("Dune", "Frank Herbert"),
    build_work("It", "Stephen King"),
    build_work("Catch-22", "Joseph Heller"),
    build_work("Cien años de soledad", "Gabriel García Márquez"),
    build_work("Mockingjay", "Suzanne Collins", seriesName="The Hunger Games", seriesNumber=3),
    build_work("Eleanor & Park", "Rainbow Rowell"),
    build_work("Мастер и Маргарита", "Михаил Булгаков"),
    build_work("ノルウェイの森", "村上春樹"),
    build_work("채식주의자", "한강"),
    build_work("الفيل الأزرق", "أحمد مراد"),
    build_work("गोदान", "प्रेमचंद"),
]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        pytest.param("ho", "The Hobbit", id="short prefix"),
        pytest.param("the casual vaca", "The Casual Vacancy", id="long prefix"),
        pytest.param("cien anos marquez", "Cien años de soledad", id="accents omitted"),
        pytest.param("the hobit", "The Hobbit", id="deleted letter"),
        pytest.param("mockinngjay", "Mockingjay", id="inserted letter"),
        pytest.param("kasual vacancy", "The Casual Vacancy", id="replaced letter"),
        pytest.param("dnue", "Dune", id="transposed letters"),
        pytest.param("teh hobbit", "The Hobbit", id="typo in an article"),
        pytest.param("casul vac", "The Casual Vacancy", id="typo before a prefix"),
        pytest.param("hobbit tolkein", "The Hobbit", id="typo in the author"),
        pytest.param("thehobbit", "The Hobbit", id="missing space"),
        pytest.param("mocking jay", "Mockingjay", id="extra space"),
        pytest.param("herbert dune", "Dune", id="author and title"),
        pytest.param("dune by frank herbert", "Dune", id="title by author"),
        pytest.param("dune by", "Dune", id="trailing by"),
        pytest.param("hunger games", "Mockingjay", id="series name"),
        pytest.param("hunger games 3", "Mockingjay", id="series name and volume"),
        pytest.param("It", "It", id="stop word"),
        pytest.param("jk rowling", "The Casual Vacancy", id="joined initials"),
        pytest.param("hobbit jrr tolkien", "The Hobbit", id="title and joined initials"),
        pytest.param("j. k. rowling", "The Casual Vacancy", id="spaced initials"),
        pytest.param("catch22", "Catch-22", id="joined digits"),
        pytest.param("eleanor and park", "Eleanor & Park", id="ampersand"),
        pytest.param("МАСТЕР и марг", "Мастер и Маргарита", id="Cyrillic"),
        pytest.param("маргорита", "Мастер и Маргарита", id="Cyrillic typo"),
        pytest.param("森 村上", "ノルウェイの森", id="Japanese"),
        pytest.param("채식", "채식주의자", id="Korean"),
        pytest.param("الفيل الازرق", "الفيل الأزرق", id="Arabic"),
        pytest.param("गोदान", "गोदान", id="Devanagari"),
    ],
)
def test_finds_the_work(import_works, search_titles, query, expected_title):
    import_works(*WORKS)

    assert search_titles(q=query) == [expected_title]


@pytest.mark.parametrize(
    "query", ["zzzzqq", "", "  ", "?!", "x' | !y:* \\ \x00", "the of " * 40, "ﷺ" * 300]
)
def test_returns_an_empty_array_when_nothing_matches(import_works, search_titles, query):
    import_works(build_work("Dune"))

    assert search_titles(q=query) == []


def test_lists_the_best_known_work_first(import_works, search_titles):
    import_works(build_work("Winter Sun", popularity=1), build_work("Winter Sea", popularity=9))

    assert search_titles(q="winter") == ["Winter Sea", "Winter Sun"]


def test_lists_an_exact_title_before_many_better_known_matches(import_works, search_titles):
    better_known = [build_work(f"It Ends {number}", popularity=9) for number in range(100)]
    import_works(*better_known, build_work("It: A Novel"))

    assert search_titles(q="it")[0] == "It: A Novel"


def test_lists_the_named_title_before_the_authors_better_known_work(import_works, search_titles):
    import_works(
        build_work("Dune Messiah", "Frank Herbert", popularity=9),
        build_work("Dune", "Frank Herbert"),
    )

    assert search_titles(q="dune herbert") == ["Dune", "Dune Messiah"]


def test_lists_a_typed_match_before_a_corrected_one(import_works, search_titles):
    import_works(build_work("Dune Road", popularity=9), build_work("June Road"))

    assert search_titles(q="june road")[0] == "June Road"


def test_corrects_a_typo_that_is_itself_a_catalogue_word(import_works, search_titles):
    import_works(build_work("Animal Farm"), build_work("Form and Function"))

    assert search_titles(q="animal form") == ["Animal Farm"]


def test_returns_one_row_for_records_of_the_same_work(import_works, search_titles):
    import_works(build_work("The Hobbit", "J.R.R. Tolkien"), build_work("Hobbit", "JRR Tolkien"))

    assert search_titles(q="hobbit") == ["The Hobbit"]


def test_finds_works_in_more_than_one_popularity_tier(import_works, search_titles):
    others = [build_work(f"Other {number}", popularity=5) for number in range(TIER_LAST_RANKS[0])]
    import_works(build_work("Winter Sun"), *others, build_work("Winter Sea", popularity=9))

    assert search_titles(q="winter") == ["Winter Sea", "Winter Sun"]


@pytest.mark.parametrize(
    ("parameters", "expected_count"), [({}, 20), ({"limit": 3}, 3), ({"limit": 90}, 90)]
)
def test_limits_the_result_count(import_works, search_titles, parameters, expected_count):
    import_works(*(build_work(f"Winter {number}") for number in range(100)))

    assert len(search_titles(q="winter", **parameters)) == expected_count
