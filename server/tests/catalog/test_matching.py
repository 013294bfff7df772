import pytest

from logline.catalog.matching import Identity, assign_title_ids

CAST = "Ada Quill\nBo Marsh"
LARGE_CAST = f"{CAST}\nCy Reed\nDi Stone\nEd Vale"


def create_identity(record_id, source, name="Night Ferry", year=1990, **fields):
    defaults = {"title_id": None, "kind": "movie", "imdb_id": None}
    defaults |= {"cast_names": "", "alternate_names": ""}
    return Identity(id=record_id, source=source, name=name, year=year, **defaults | fields)


def are_merged(first_fields, second_fields):
    first = create_identity("mv:1", "starter", **first_fields)
    second = create_identity("mv:cmu-1", "cmu", **second_fields)
    assign_title_ids([first, second])
    return first.title_id == second.title_id


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({"imdb_id": "tt1"}, {"imdb_id": "tt1", "name": "Le Bac de nuit"}),
        ({"alternate_names": "Nachtfähre\nLe Bac de nuit"}, {"name": "Le bac de nuit"}),
        ({"name": "Le Bac de nuit"}, {"alternate_names": "Le Bac de nuit"}),
        (
            {"cast_names": CAST, "alternate_names": "Le Bac de nuit"},
            {"cast_names": CAST, "name": "Le Bac de nuit", "year": 1989},
        ),
        ({"name": "Salt & Café"}, {"name": "SALT AND CAFE"}),
        ({"cast_names": CAST}, {"cast_names": CAST, "year": 1991}),
        ({"cast_names": CAST}, {"cast_names": CAST, "year": None}),
        ({"cast_names": CAST, "imdb_id": "tt1"}, {"cast_names": CAST, "imdb_id": "tt2"}),
        ({"cast_names": CAST}, {"cast_names": CAST, "name": "Night Ferry: The Movie"}),
        ({"cast_names": CAST}, {"cast_names": CAST, "name": "Night Ferry: Part One"}),
        ({"cast_names": CAST}, {"cast_names": CAST, "name": "Tides: Episode V - Night Ferry"}),
        (
            {"cast_names": LARGE_CAST, "name": "Tom Finch and the Sorcerer's Stone"},
            {"cast_names": LARGE_CAST, "name": "Tom Finch and the Philosopher's Stone"},
        ),
    ],
)
def test_records_of_the_same_film_merge(first_fields, second_fields):
    assert are_merged(first_fields, second_fields)


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({}, {"kind": "tv"}),
        ({}, {"year": 1991}),
        ({"year": None}, {"year": None}),
        ({"alternate_names": "Le Bac de nuit"}, {"name": "Le Bac de nuit", "year": 1991}),
        ({"imdb_id": "tt1"}, {"imdb_id": "tt2"}),
        ({"imdb_id": "tt1"}, {"imdb_id": "tt1", "name": "Day Train", "year": 2010}),
        ({"cast_names": CAST}, {"cast_names": CAST, "year": 2005}),
        ({"cast_names": LARGE_CAST}, {"cast_names": LARGE_CAST, "name": "Night Ferry II"}),
        (
            {"cast_names": CAST, "name": "Tides 1: Ebb"},
            {"cast_names": CAST, "name": "Tides 2: Ebb"},
        ),
        ({"cast_names": CAST}, {"cast_names": CAST, "name": "Night Ferry Returns", "year": 1991}),
    ],
)
def test_records_of_different_films_are_not_merged(first_fields, second_fields):
    assert not are_merged(first_fields, second_fields)


def test_records_of_one_source_with_equal_names_are_not_merged():
    records = [create_identity("mv:1", "native"), create_identity("mv:2", "native")]

    assign_title_ids(records)

    assert [record.title_id for record in records] == ["mv:1", "mv:2"]


@pytest.mark.parametrize("ambiguous_source", ["native", "cmu"])
def test_an_ambiguous_name_and_year_does_not_merge(ambiguous_source):
    records = [
        create_identity("mv:1", "native"),
        create_identity("mv:2", "cmu"),
        create_identity("mv:3", ambiguous_source),
    ]

    assign_title_ids(records)

    assert [record.title_id for record in records] == ["mv:1", "mv:2", "mv:3"]


def test_shared_cast_resolves_an_ambiguous_name_and_year():
    record = create_identity("mv:cmu-1", "cmu", cast_names=CAST)

    assign_title_ids(
        [
            create_identity("mv:1", "native"),
            create_identity("mv:2", "native", cast_names=CAST),
            record,
        ]
    )

    assert record.title_id == "mv:2"


def test_a_name_takes_precedence_over_an_alternate_name():
    record = create_identity("mv:cmu-1", "cmu")

    assign_title_ids(
        [
            create_identity("mv:1", "native", name="Day Train", alternate_names="Night Ferry"),
            create_identity("mv:2", "native"),
            record,
        ]
    )

    assert record.title_id == "mv:2"
