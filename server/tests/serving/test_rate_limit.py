import time

import pytest
from fastapi.testclient import TestClient
from limits.storage import MemoryStorage
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from logline.main import create_app
from tests.factories import create_record
from tests.processes import wait_until
from tests.serving.servers import run_api

LIMIT = 2
TITLE_PATH = "/titles/mv:1"
FIRST_CLIENT, SECOND_CLIENT = "203.0.113.1", "203.0.113.2"


@pytest.fixture
def app(settings, load_records):
    load_records([create_record("mv:1")])
    settings.rate_limit_per_minute = LIMIT
    app = create_app(settings)
    with TestClient(app):
        yield app


@pytest.fixture
def connect_from(app, settings):
    """Return a function that creates a client whose TCP peer address is `address`."""
    proxied_app = ProxyHeadersMiddleware(app, settings.trusted_proxies)
    return lambda address: TestClient(proxied_app, client=(address, 50000))


def exhaust_limit(client, **options):
    statuses = [client.get(TITLE_PATH, **options).status_code for _ in range(LIMIT)]
    assert statuses == [200] * LIMIT


def test_a_request_past_the_limit_gets_429_with_retry_after(connect_from):
    client = connect_from(FIRST_CLIENT)
    exhaust_limit(client)

    response = client.post("/search/meaning", json={"text": "heist"})

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_requests_are_accepted_again_after_retry_after(connect_from, monkeypatch):
    client = connect_from(FIRST_CLIENT)
    exhaust_limit(client)
    retry_time = time.time() + int(client.get(TITLE_PATH).headers["Retry-After"])

    monkeypatch.setattr(time, "time", lambda: retry_time)

    assert client.get(TITLE_PATH).status_code == 200


@pytest.mark.parametrize("path", ["/health", "/posters/poster.jpg"])
def test_posters_and_health_are_neither_counted_nor_limited(connect_from, settings, path):
    (settings.posters_directory / "poster.jpg").write_bytes(b"image")
    client = connect_from(FIRST_CLIENT)
    for _ in range(LIMIT):
        client.get(path)

    exhaust_limit(client)

    assert client.get(path).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        (FIRST_CLIENT, SECOND_CLIENT, 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        (f"::ffff:{FIRST_CLIENT}", f"::ffff:{SECOND_CLIENT}", 200),
        (f"::ffff:{FIRST_CLIENT}", FIRST_CLIENT, 429),
        ("unknown", "another-invalid-address", 429),
    ],
)
def test_a_limit_covers_one_ipv4_address_or_one_ipv6_prefix(
    connect_from, first_address, second_address, expected_status
):
    exhaust_limit(connect_from(first_address))

    assert connect_from(second_address).get(TITLE_PATH).status_code == expected_status


@pytest.mark.parametrize("header_name", ["X-Forwarded-For", "X-Real-IP", "Forwarded"])
def test_a_direct_client_cannot_evade_the_limit_with_a_header(connect_from, header_name):
    client = connect_from(FIRST_CLIENT)
    exhaust_limit(client)

    assert client.get(TITLE_PATH, headers={header_name: SECOND_CLIENT}).status_code == 429


def test_behind_a_proxy_only_the_address_that_the_proxy_appended_counts(
    settings, load_records, tmp_path
):
    load_records([create_record("mv:1")])
    variables = {"RATE_LIMIT_PER_MINUTE": str(LIMIT), "TRUSTED_PROXIES": "127.0.0.1"}
    with run_api(settings, tmp_path / "server.log", **variables) as proxy:
        exhaust_limit(proxy, headers={"X-Forwarded-For": FIRST_CLIENT})

        forged = proxy.get(TITLE_PATH, headers={"X-Forwarded-For": f"192.0.2.9, {FIRST_CLIENT}"})
        other_client = proxy.get(TITLE_PATH, headers={"X-Forwarded-For": SECOND_CLIENT})

    assert (forged.status_code, other_client.status_code) == (429, 200)


@pytest.fixture
def storage(monkeypatch):
    storage = MemoryStorage()
    monkeypatch.setattr("logline.serving.rate_limit.MemoryStorage", lambda: storage)
    return storage


def test_the_counters_of_past_windows_are_released(storage, connect_from, monkeypatch):
    for number in range(10):
        connect_from(f"203.0.113.{number}").get(TITLE_PATH)
    assert len(storage.storage) == 10
    later_time = time.time() + 61

    monkeypatch.setattr(time, "time", lambda: later_time)

    client = connect_from("192.0.2.1")
    wait_until(lambda: client.get(TITLE_PATH) and len(storage.storage) == 1)
