import pytest

from logline.main import MAX_BODY_SIZE_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}
HUGE_NUMBER = "9" * 5000
UNUSUAL_TEXTS = [
    "\0",
    "he\0at",
    "🎬🍿",
    "heist 🎬",
    "\u202eheat",
    "e" + "\u0301" * 150,
    "\ufdfa" * 200,
    "千と千尋の神隠し",
    "'; DROP TABLE title; --",
    "%s {0} \\ (.*",
    "9" * 200,
    "² ½ ٣",
    "not not not no without like",
    "-",
]


def post_meaning(client, content):
    return client.post("/search/meaning", content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize("text", UNUSUAL_TEXTS)
def test_unusual_text_gets_an_ordinary_meaning_result(starter_client, text):
    assert starter_client.post("/search/meaning", json={"text": text}).status_code == 200


@pytest.mark.parametrize("text", UNUSUAL_TEXTS)
def test_unusual_text_gets_an_ordinary_exact_result(starter_client, text):
    assert starter_client.get("/search/exact", params={"q": text}).status_code == 200


def test_a_query_string_that_is_not_utf_8_gets_an_ordinary_result(starter_client):
    assert starter_client.get("/search/exact?q=%ED%A0%80%FF").status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        (r'{"text": "\ud800"}', "text"),
        (r'{"text": "heist", "seedTitleId": "mv:\ud800"}', "seedTitleId"),
        (r'{"text": "heist", "seedTitleId": "mv:1\u0000"}', "seedTitleId"),
        (r'{"text": "heist", "filters": {"type": "\udfff"}}', "type"),
        ('{"text": "heist", "topK": NaN}', "topK"),
        ('{"text": "heist", "offset": 1e999}', "offset"),
        ('{"text": "heist", "offset": 18446744073709551616}', "offset"),
        ('{"text": "heist", "pageSize": -1}', "pageSize"),
        ('{"text": "heist", "topK": true}', "topK"),
        ('{"text": "' + "a" * 2001 + '"}', "text"),
    ],
)
def test_an_invalid_value_gives_422_with_the_field_name(starter_client, body, expected_field):
    response = post_meaning(starter_client, body)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"][-1] == expected_field


@pytest.mark.parametrize("name", ["limit", "offset", "pageSize", "yearFrom", "depth"])
def test_a_huge_query_parameter_gives_422(starter_client, name):
    response = starter_client.get("/search/exact", params={"q": "heat", name: HUGE_NUMBER})

    assert response.status_code == 422


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\x00", b"[]", b"[" * 50_000, f'{{"topK": {HUGE_NUMBER}}}'],
    ids=["empty", "truncated", "binary", "array", "nested", "huge number"],
)
def test_a_malformed_body_is_a_client_error(starter_client, body):
    assert post_meaning(starter_client, body).status_code in (400, 422)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_body_gives_413(starter_client, is_chunked):
    body = b" " * (MAX_BODY_SIZE_BYTES + 1)

    response = post_meaning(starter_client, iter([body]) if is_chunked else body)

    assert (response.status_code, response.text) == (413, "Content Too Large")


def test_a_validation_error_does_not_echo_the_input(starter_client):
    response = starter_client.post("/search/meaning", json={"text": "heist", "topK": "zanzibar"})

    assert response.status_code == 422
    assert "zanzibar" not in response.text
