import pytest

from tests.catalogue.builders import encode_works


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments):
        return app.test_cli_runner().invoke(args=["catalogue", *map(str, arguments)])

    return invoke_command


@pytest.fixture
def import_bytes(run_command, tmp_path):
    def run_import(content, file_name="works.jsonl"):
        (tmp_path / file_name).write_bytes(content)
        return run_command("import", tmp_path / file_name)

    return run_import


@pytest.fixture
def import_works(import_bytes):
    def run_import(*works):
        result = import_bytes(encode_works(*works))
        assert "Skipped 0 bad lines" in result.output, result.output

    return run_import


@pytest.fixture
def search_books(client):
    def get_books(**parameters):
        response = client.get("/books/search", query_string=parameters)
        assert response.status_code == 200, response.text
        return response.json

    return get_books


@pytest.fixture
def search_titles(search_books):
    def get_titles(**parameters):
        return [book["title"] for book in search_books(**parameters)]

    return get_titles
