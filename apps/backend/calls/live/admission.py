"""A full worker refuses a new call, so that the calls it has do not slow down."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.conf import settings

from calls.live.errors import SocketError
from calls.live.events import SocketErrorCode
from calls.live.limits import MAX_SOCKETS_PER_USER

# Used only on the event loop's thread.
socket_counts_by_user_id: Counter[UUID] = Counter()


@contextmanager
def reserve_worker_slot(user_id: UUID) -> Iterator[None]:
    """A slot belongs to a user, so a full worker still accepts a reconnection."""
    socket_count = socket_counts_by_user_id[user_id]
    is_full = len(socket_counts_by_user_id) >= settings.MAX_CALLS_PER_WORKER
    if socket_count >= MAX_SOCKETS_PER_USER or (is_full and socket_count == 0):
        raise SocketError(SocketErrorCode.SERVER_BUSY)
    socket_counts_by_user_id[user_id] += 1
    try:
        yield
    finally:
        socket_counts_by_user_id[user_id] -= 1
        if socket_counts_by_user_id[user_id] == 0:
            del socket_counts_by_user_id[user_id]
