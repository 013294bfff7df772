"""Downloads the posters that records link to. Their URLs are untrusted input."""

import asyncio
import socket
from collections.abc import Iterator
from contextlib import aclosing
from ipaddress import IPv6Address, ip_address
from pathlib import Path

import httpx2
from sqlalchemy import Engine

from logline.catalog.posters.images import MAX_POSTER_BYTES, PosterError, store_poster
from logline.catalog.posters.repository import find_pending_downloads, upsert_poster
from logline.catalog.progress import ReportProgress, track_progress
from logline.catalog.summary import JobSummary

CONCURRENT_DOWNLOAD_COUNT = 6
DOWNLOAD_TIMEOUT_SECONDS = 20
MAX_REDIRECT_COUNT = 3
REQUEST_HEADERS = {
    "User-Agent": "Logline poster importer",
    "Accept": "image/jpeg, image/png, image/webp",
    # The size limit applies to the raw body, so the body is never decompressed.
    "Accept-Encoding": "identity",
}


def is_public_address(address: str) -> bool:
    ip = ip_address(address)
    if isinstance(ip, IPv6Address):
        if ip.is_site_local:
            return False
        ip = ip.ipv4_mapped or ip.sixtofour or ip
    return ip.is_global and not ip.is_multicast and not ip.is_reserved


async def resolve_host(host: str) -> list[str]:
    results = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


class PublicAddressTransport(httpx2.AsyncHTTPTransport):
    """Refuses hosts that resolve to a private address, on every redirect too."""

    def __init__(self) -> None:
        # The pool is keyed by address, so it would reuse one host's TLS session for another host.
        super().__init__(limits=httpx2.Limits(max_keepalive_connections=0))

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        host = request.url.raw_host.decode()
        addresses = await resolve_host(host)
        if not all(map(is_public_address, addresses)):
            raise PosterError(f"{host} is a private address; see --allow-private-addresses")
        # Connecting to the checked address rules out a second, different DNS answer.
        pinned_request = httpx2.Request(
            request.method,
            request.url.copy_with(host=addresses[0]),
            headers=request.headers,
            extensions={**request.extensions, "sni_hostname": host},
        )
        return await super().handle_async_request(pinned_request)


def download_pending_posters(
    engine: Engine,
    output_directory: Path,
    allow_private_addresses: bool,
    summary: JobSummary,
    report_progress: ReportProgress,
) -> None:
    """Commit each poster as it arrives, so that an interrupted run resumes where it stopped."""
    with engine.connect() as connection:
        pending = find_pending_downloads(connection)

    async def consume_downloads(
        client: httpx2.AsyncClient, downloads: Iterator[tuple[str, str]]
    ) -> None:
        for title_id, url in downloads:
            try:
                content = await _fetch_content(client, url)
                digest = await asyncio.to_thread(store_poster, content, output_directory)
            except PosterError as error:
                summary.skipped_inputs.append(f"poster of {title_id}: {error}")
            else:
                with engine.begin() as connection:
                    upsert_poster(connection, title_id, digest, url)
                summary.poster_count += 1

    async def run_consumers() -> None:
        downloads = track_progress(pending, report_progress, "Downloading posters", len(pending))
        async with _create_client(allow_private_addresses) as client:
            await asyncio.gather(
                *(consume_downloads(client, downloads) for _ in range(CONCURRENT_DOWNLOAD_COUNT))
            )

    asyncio.run(run_consumers())


def _create_client(allow_private_addresses: bool) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(
        transport=None if allow_private_addresses else PublicAddressTransport(),
        headers=REQUEST_HEADERS,
        timeout=None,
        trust_env=False,
    )


async def _fetch_content(client: httpx2.AsyncClient, url: str) -> bytes:
    try:
        async with asyncio.timeout(DOWNLOAD_TIMEOUT_SECONDS):
            request = client.build_request("GET", url)
            # The client's own redirect handling would read each redirect's body without a limit.
            for _ in range(MAX_REDIRECT_COUNT + 1):
                async with aclosing(await client.send(request, stream=True)) as response:
                    if response.next_request is None:
                        return await _read_body(response)
                    request = response.next_request
    except TimeoutError as error:
        raise PosterError(f"no complete response in {DOWNLOAD_TIMEOUT_SECONDS} s") from error
    except (httpx2.HTTPError, httpx2.InvalidURL, OSError, OverflowError, UnicodeError) as error:
        raise PosterError(f"request failed: {error}") from error
    raise PosterError(f"more than {MAX_REDIRECT_COUNT} redirects")


async def _read_body(response: httpx2.Response) -> bytes:
    """Read until the body ends or exceeds MAX_POSTER_BYTES, which `store_poster` rejects."""
    if not response.is_success:
        raise PosterError(f"HTTP status {response.status_code}")
    content = bytearray()
    async for chunk in response.aiter_raw():
        content += chunk
        if len(content) > MAX_POSTER_BYTES:
            break
    return bytes(content)
