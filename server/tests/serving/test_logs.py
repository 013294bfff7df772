"""The complete output of a real server process after successful and failed requests."""

import re
import socket
import sys

import pytest

from tests.serving.servers import run_api

QUERY_TEXT = "zanzibar"
CLIENT_ADDRESS = "203.0.113.77"
UNKNOWN_ID = "mv:unknowntitle"
FAILING_SERVE_COMMAND = (sys.executable, "-m", "tests.serving.failing_server", "serve", "--port=0")


def send_raw_request(client, text):
    with socket.create_connection((client.base_url.host, client.base_url.port)) as connection:
        connection.sendall(text.encode())
        connection.shutdown(socket.SHUT_WR)
        connection.recv(1024)


@pytest.fixture(scope="module")
def log_text(starter_settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    variables = {"RATE_LIMIT_PER_MINUTE": "10"}
    with run_api(starter_settings, log_path, FAILING_SERVE_COMMAND, **variables) as client:
        client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
        client.get("/search/exact", params={"q": QUERY_TEXT})
        client.get("/search/exact", params={"q": "heat", "limit": QUERY_TEXT})
        title_id = client.get("/search/exact", params={"q": "heat"}).json()[0]["id"]
        client.get(f"/titles/{title_id}")
        client.get(f"/titles/{UNKNOWN_ID}")
        client.get(f"/posters/{QUERY_TEXT}.jpg")
        client.get(f"/{QUERY_TEXT}")
        client.post("/search/meaning", json={"text": QUERY_TEXT})
        client.post("/search/meaning", json={"text": QUERY_TEXT * 10_000})
        send_raw_request(client, f"{QUERY_TEXT} /health HTTP/1.1\r\nHost: test\r\n\r\n")
        send_raw_request(client, f"GET /titles/{UNKNOWN_ID} {QUERY_TEXT}\r\n\r\n")
        send_raw_request(
            client,
            "POST /search/meaning HTTP/1.1\r\nHost: test\r\nContent-Length: 99\r\n\r\n"
            + QUERY_TEXT,
        )
        for _ in range(10):
            client.get("/search/exact", params={"q": QUERY_TEXT})
    return log_path.read_text()


def test_the_log_contains_no_query_text(log_text):
    assert QUERY_TEXT not in log_text.lower()


def test_the_log_contains_no_title_id(log_text):
    assert not re.search(r"\b(mv|tv)(:|%3A)", log_text)


def test_the_only_address_in_the_log_is_the_listening_address(log_text):
    lines = [line for line in log_text.splitlines() if re.search(r"\d+(\.\d+){3}", line)]

    assert len(lines) == 1
    assert "running on" in lines[0]


@pytest.mark.parametrize(
    "expected_fields",
    [
        "method=GET route=/search/exact status=200",
        "method=GET route=/search/exact status=422",
        "method=GET route=/search/exact status=429",
        "method=GET route=/titles/{id} status=200",
        "method=GET route=/titles/{id} status=404",
        "method=GET route=/posters status=404",
        "method=GET route=unmatched status=404",
        "method=POST route=/search/meaning status=413",
        "method=POST route=/search/meaning status=500",
    ],
)
def test_requests_are_logged_by_route_with_their_latency(log_text, expected_fields):
    assert re.search(rf"{re.escape(expected_fields)} duration_ms=\d+\.\d", log_text)


def test_an_unhandled_exception_is_logged_with_its_type_and_frames(log_text):
    assert re.search(r"ERROR .* status=500 .* exception=ZeroDivisionError\n", log_text)
    assert re.search(r"failing_server.py:\d+ in raise_query_text", log_text)


def test_the_served_version_is_logged(log_text):
    assert "Serving catalog version 1" in log_text


def test_a_server_without_a_catalog_logs_the_remedy(settings, tmp_path):
    with run_api(settings, tmp_path / "server.log") as client:
        assert client.get("/health").status_code == 503

    assert "Run `logline catalog load --starter`" in (tmp_path / "server.log").read_text()
