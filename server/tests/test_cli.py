import json
import shutil

import pytest
import uvicorn
from typer.testing import CliRunner

from logline.cli import app
from logline.database import create_database_if_missing
from logline.settings import get_settings
from tests.factories import create_record, write_json_lines
from tests.processes import create_environment


@pytest.fixture
def run_cli(settings, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    def run_command(*arguments, **environment):
        get_settings.cache_clear()
        return CliRunner().invoke(
            app, arguments, env=create_environment(settings) | environment, catch_exceptions=False
        )

    write_json_lines(tmp_path / "titles.jsonl", [create_record("mv:1"), create_record("tv:2")])
    yield run_command
    get_settings.cache_clear()


def get_error_line(result):
    assert result.exit_code == 1
    error_line = result.stderr.splitlines()[-1]
    assert error_line.startswith("Error: ")
    return error_line


def test_migrate_creates_a_database_that_accepts_a_load(run_cli, missing_database_url):
    run_cli("migrate", "--create-database", DATABASE_URL=missing_database_url)

    result = run_cli("catalog", "load", "titles.jsonl", DATABASE_URL=missing_database_url)

    assert result.exit_code == 0


def test_migrate_can_be_repeated(run_cli):
    assert run_cli("migrate", "--create-database").exit_code == 0


def test_load_prints_progress_and_a_summary(run_cli):
    result = run_cli("catalog", "load", "titles.jsonl")

    assert "Building the index" in result.stderr
    assert result.stdout.splitlines() == [
        "Read 2 rows: 2 added, 0 updated, 0 merged, 0 left out.",
        "Published catalog version 1 with 2 titles.",
    ]


def test_if_empty_keeps_a_published_catalog(run_cli):
    run_cli("catalog", "load", "titles.jsonl")

    result = run_cli("catalog", "load", "--starter", "--if-empty")

    assert result.stdout == "Catalog version 1 is already published.\n"


def test_if_empty_rebuilds_a_missing_index(run_cli, settings):
    run_cli("catalog", "load", "titles.jsonl")
    shutil.rmtree(settings.data_directory)

    result = run_cli("catalog", "load", "--starter", "--if-empty")

    assert result.stdout == "Published catalog version 2 with 2 titles.\n"


def test_reindex_publishes_a_new_version(run_cli):
    run_cli("catalog", "load", "titles.jsonl")

    result = run_cli("catalog", "reindex")

    assert result.stdout == "Published catalog version 2 with 2 titles.\n"


def test_openapi_needs_no_database(run_cli):
    result = run_cli("openapi", DATABASE_URL=None)

    assert "/search/meaning" in json.loads(result.stdout)["paths"]


@pytest.fixture
def default_uvicorn_options(run_cli, monkeypatch):
    options = {}
    monkeypatch.setattr(uvicorn, "run", lambda _, **arguments: options.update(arguments))
    run_cli("serve", TRUSTED_PROXIES=None)
    return options


def test_serve_has_no_access_log(default_uvicorn_options):
    assert default_uvicorn_options["access_log"] is False


def test_serve_trusts_only_loopback_proxies(default_uvicorn_options):
    assert default_uvicorn_options["forwarded_allow_ips"] == "127.0.0.1,::1"


@pytest.mark.parametrize(
    ("arguments", "environment", "expected_remedy"),
    [
        (["migrate"], {"DATABASE_URL": None}, "Set DATABASE_URL"),
        (["migrate"], {"DATABASE_URL": "mysql://localhost/logline"}, "Set DATABASE_URL"),
        (["migrate"], {"DATABASE_URL": "postgresql://localhost:port/logline"}, "Set DATABASE_URL"),
        (["serve"], {"RATE_LIMIT_PER_MINUTE": "many"}, "RATE_LIMIT_PER_MINUTE"),
        (["migrate"], {"TRUSTED_PROXIES": "*"}, "TRUSTED_PROXIES"),
        (["migrate"], {"TRUSTED_PROXIES": "10.0.0.1, 0.0.0.0/0"}, "forge X-Forwarded-For"),
        (["catalog", "load"], {}, "Pass a file"),
        (["catalog", "load", "absent.jsonl"], {}, "absent.jsonl does not exist"),
        (["catalog", "load", "--posters", "absent"], {}, "Check --posters"),
        (["catalog", "reindex"], {}, "--starter"),
        (["catalog", "reindex", "--queue"], {}, "Set CELERY_BROKER_URL"),
    ],
)
def test_an_expected_failure_names_the_remedy(run_cli, arguments, environment, expected_remedy):
    assert expected_remedy in get_error_line(run_cli(*arguments, **environment))


def test_an_unreachable_database_names_the_remedy(run_cli, tmp_path):
    result = run_cli("migrate", DATABASE_URL=f"postgresql:///logline?host={tmp_path}")

    assert "Start it, or correct DATABASE_URL" in get_error_line(result)


def test_a_refused_login_names_the_remedy(run_cli, engine):
    url = engine.url.set(username="logline_absent_role")

    result = run_cli("migrate", DATABASE_URL=url.render_as_string(hide_password=False))

    assert "postgresql://USER:PASSWORD@" in get_error_line(result)


def test_an_unreachable_broker_names_the_remedy(run_cli, tmp_path):
    broker_url = f"redis+socket://{tmp_path}/absent.sock"

    result = run_cli("catalog", "reindex", "--queue", CELERY_BROKER_URL=broker_url)

    assert "Start Redis" in get_error_line(result)


def test_a_missing_database_names_the_remedy(run_cli, missing_database_url):
    result = run_cli("migrate", DATABASE_URL=missing_database_url)

    assert "logline migrate --create-database" in get_error_line(result)


def test_an_unmigrated_database_names_the_remedy(run_cli, missing_database_url):
    create_database_if_missing(missing_database_url)

    result = run_cli("catalog", "load", "titles.jsonl", DATABASE_URL=missing_database_url)

    assert "Run `logline migrate`" in get_error_line(result)
