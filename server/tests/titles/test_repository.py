from sqlalchemy.orm import Session

from logline.catalog.versions import reserve_version
from logline.titles.repository import get_published_version, get_titles
from tests.factories import create_record


def test_a_reserved_version_is_not_published(settings, engine):
    reserve_version(engine)

    with Session(engine) as session:
        assert get_published_version(session) is None


def test_unknown_ids_are_absent(load_records, engine):
    load_records([create_record("mv:1"), create_record("mv:2")])

    with Session(engine) as session:
        titles = get_titles(session, get_published_version(session), ["mv:2", "mv:404"])

    assert list(titles) == ["mv:2"]


def test_the_previous_version_keeps_its_own_rows(load_records, engine):
    load_records([create_record(name="Before")])
    with Session(engine) as session:
        previous_version = get_published_version(session)

    load_records([create_record(name="After")])

    with Session(engine) as session:
        assert get_titles(session, previous_version, ["mv:1"])["mv:1"].name == "Before"
