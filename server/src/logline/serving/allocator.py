"""Settings of glibc's malloc that keep a process from growing under load."""

import ctypes
import platform

# The parameter numbers of <malloc.h>.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
M_ARENA_MAX = -8

MIB = 1024 * 1024


def configure_allocator() -> None:
    """Call before the request threads start.

    By default each thread has its own heap, which retains freed arrays of up to 32 MiB.
    """
    if platform.libc_ver()[0] != "glibc":
        return
    libc = ctypes.CDLL(None)
    libc.mallopt(M_ARENA_MAX, 1)
    # A typical search reuses heap memory; the larger arrays of a rare one return to the system.
    libc.mallopt(M_MMAP_THRESHOLD, 3 * MIB)
    libc.mallopt(M_TRIM_THRESHOLD, 16 * MIB)
