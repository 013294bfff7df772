import pytest

from logline.catalog import jobs
from logline.catalog.jobs import download_posters
from logline.catalog.posters import download
from logline.catalog.posters.download import is_public_address
from tests.catalog.posters.mock_server import create_image, serve_posters
from tests.factories import create_record


@pytest.fixture
def server():
    with serve_posters() as server:
        yield server


@pytest.fixture
def download_path(settings, load_records, server):
    def load_and_download(path, allow_private_addresses=True):
        load_records([create_record(posterUrl=server.url + path)])
        return download_posters(settings, allow_private_addresses)

    return load_and_download


@pytest.mark.parametrize("path", ["/poster.png", "/moved"])
def test_a_downloaded_poster_is_published(settings, download_path, read_published_titles, path):
    download_path(path)

    poster_url = read_published_titles()["mv:1"].poster_url
    assert (settings.posters_directory / poster_url.removeprefix("/posters/")).is_file()


@pytest.mark.parametrize(
    ("path", "expected_reason"),
    [
        ("/absent", "HTTP status 404"),
        ("/page.html", "not a complete JPEG, PNG or WebP image"),
        ("/endless", "larger than 10,000,000 bytes"),
        ("/loop", "more than 3 redirects"),
    ],
)
def test_an_unusable_response_is_skipped_with_its_reason(download_path, path, expected_reason):
    assert download_path(path).skipped_inputs == [f"poster of mv:1: {expected_reason}"]


def test_a_slow_response_times_out(download_path, monkeypatch):
    monkeypatch.setattr(download, "DOWNLOAD_TIMEOUT_SECONDS", 0.1)

    assert "no complete response" in download_path("/slow").skipped_inputs[0]


def test_a_private_address_is_not_contacted_by_default(download_path, server):
    summary = download_path("/poster.png", allow_private_addresses=False)

    assert "private address" in summary.skipped_inputs[0]
    assert server.requested_paths == []


def test_a_redirect_to_a_private_address_is_not_followed(download_path, server, monkeypatch):
    classifications = iter([True, False])
    monkeypatch.setattr(download, "is_public_address", lambda _: next(classifications))

    summary = download_path("/moved-to-loopback", allow_private_addresses=False)

    assert "private address" in summary.skipped_inputs[0]
    assert server.requested_paths == ["/moved-to-loopback"]


@pytest.fixture
def public_mock_server(server, monkeypatch):
    """Resolve every host to the mock server, and classify its address as public."""

    async def resolve_to_mock_server(_):
        return ["127.0.0.1"]

    monkeypatch.setattr(download, "resolve_host", resolve_to_mock_server)
    monkeypatch.setattr(download, "is_public_address", lambda _: True)
    return server


def test_a_public_host_is_reached_by_address_under_its_name(
    settings, load_records, public_mock_server
):
    host = f"posters.invalid:{public_mock_server.server_port}"
    load_records([create_record(posterUrl=f"http://{host}/moved")])

    summary = download_posters(settings)

    assert (summary.poster_count, public_mock_server.host_headers) == (1, [host, host])


def test_two_hosts_at_one_address_share_no_connection(
    settings, load_records, public_mock_server, monkeypatch
):
    monkeypatch.setattr(download, "CONCURRENT_DOWNLOAD_COUNT", 1)
    port = public_mock_server.server_port
    load_records(
        create_record(f"mv:{name}", posterUrl=f"http://{name}.invalid:{port}/keep-alive.png")
        for name in ("first", "second")
    )

    download_posters(settings)

    assert len(set(public_mock_server.client_ports)) == 2


def test_an_interrupted_job_resumes_without_downloading_again(
    settings, load_records, server, read_published_titles, monkeypatch
):
    def interrupt_job(*_):
        raise KeyboardInterrupt

    load_records([create_record(posterUrl=f"{server.url}/poster.png")])
    with monkeypatch.context() as patch:
        patch.setattr(jobs, "publish_version", interrupt_job)
        with pytest.raises(KeyboardInterrupt):
            download_posters(settings, allow_private_addresses=True)

    download_posters(settings, allow_private_addresses=True)

    assert server.requested_paths == ["/poster.png"]
    assert read_published_titles()["mv:1"].poster_url is not None


def test_a_download_does_not_replace_a_poster_from_a_directory(
    settings, load_records, server, tmp_path
):
    (tmp_path / "mv_1.png").write_bytes(create_image())
    load_records([create_record(posterUrl=f"{server.url}/poster.png")], posters_directory=tmp_path)

    download_posters(settings, allow_private_addresses=True)

    assert server.requested_paths == []


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.1.1",
        "192.168.0.1",
        "224.0.0.1",
        "::1",
        "::ffff:10.1.2.3",
        "64:ff9b::10.1.2.3",
        "2002:a01:203::",
        "fd00::1",
        "fe80::1",
    ],
)
def test_special_addresses_are_classified_as_private(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.215.14", "2606:2800:21f::1"])
def test_ordinary_addresses_are_classified_as_public(address):
    assert is_public_address(address)
