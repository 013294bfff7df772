"""The request limit per client. uvicorn resolves the client's address from trusted proxies."""

import hashlib
import math
import secrets
import time
from ipaddress import IPv6Address, ip_address

from fastapi import Request
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from logline.errors import RateLimitError

# A subscriber controls at least a /64 network, and could otherwise change address per request.
IPV6_PREFIX_BYTES = 8


class RateLimit:
    """A dependency that counts requests in one-minute windows. A counter ends with its window."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())
        self._hash_key = secrets.token_bytes()

    async def __call__(self, request: Request) -> None:
        network = get_client_network(request.client.host if request.client else "")
        # With hashed keys, neither the storage nor its exceptions contain an address.
        key = hashlib.blake2b(network, key=self._hash_key, digest_size=8).hexdigest()
        if not self._limiter.hit(self._limit, key):
            reset_time = self._limiter.get_window_stats(self._limit, key).reset_time
            raise RateLimitError(max(1, math.ceil(reset_time - time.time())))


def get_client_network(host: str) -> bytes:
    """Return the IPv4 address or the IPv6 prefix. All values that are neither share one result."""
    try:
        address = ip_address(host)
    except ValueError:
        return b""
    if not isinstance(address, IPv6Address):
        return address.packed
    if address.ipv4_mapped:
        return address.ipv4_mapped.packed
    return address.packed[:IPV6_PREFIX_BYTES]
