"""Control of the cyclic garbage collector during bulk allocation."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Disable the collector for the whole process, so the block must not wait for I/O.

    Parsing 20,000 books creates no cycle, yet spends most of its time in the collections that
    its allocations trigger. Reference counting still frees memory.
    """
    gc.disable()
    try:
        yield
    finally:
        gc.enable()
