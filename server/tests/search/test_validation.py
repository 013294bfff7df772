import pytest


def get_error_locations(response):
    assert response.status_code == 422
    return [error["loc"] for error in response.json()["detail"]]


@pytest.mark.parametrize(
    ("body", "location"),
    [
        ({}, ["text"]),
        ({"text": "  "}, ["text"]),
        ({"text": "x" * 2001}, ["text"]),
        ({"text": "heist", "topK": 1001}, ["topK"]),
        ({"text": "heist", "topK": "10"}, ["topK"]),
        ({"text": "heist", "offset": -1}, ["offset"]),
        ({"text": "heist", "seedTitleId": "heat"}, ["seedTitleId"]),
        ({"text": "heist", "filters": {"type": "book"}}, ["filters", "type"]),
        ({"text": "heist", "filters": {"vibes": ["nope"]}}, ["filters", "vibes", 0]),
        ({"text": "heist", "filters": {"yearFrom": 2020, "yearTo": 2010}}, ["filters", "yearTo"]),
    ],
)
def test_invalid_meaning_request_names_the_field(starter, body, location):
    response = starter.http.post("/search/meaning", json=body)

    assert get_error_locations(response) == [["body", *location]]


@pytest.mark.parametrize(
    ("parameters", "field"),
    [({}, "q"), ({"q": "x" * 201}, "q"), ({"q": "heat", "limit": 0}, "limit")],
)
def test_invalid_exact_request_names_the_field(starter, parameters, field):
    response = starter.http.get("/search/exact", params=parameters)

    assert get_error_locations(response) == [["query", field]]
