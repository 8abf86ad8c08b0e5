import socket
from itertools import count

import psycopg
import pytest
from django.db import connection
from psycopg_pool import ConnectionPool

from accounts.models import User

pytestmark = pytest.mark.django_db(transaction=True)

# The pool's own backoff would take more than two minutes for this many refusals.
REFUSAL_COUNT = 16
RECONNECTION_TIMEOUT_SEC = 60


def break_pooled_connections():
    connection.close()
    pool = connection.pool
    for pooled_connection in [pool.getconn() for _ in range(pool.max_size)]:
        with socket.fromfd(pooled_connection.fileno(), socket.AF_INET, socket.SOCK_STREAM) as copy:
            copy.shutdown(socket.SHUT_RDWR)
        pool.putconn(pooled_connection)


def test_query_succeeds_after_every_pooled_connection_broke():
    User.objects.create(auth_subject="google:trainee")
    break_pooled_connections()

    assert User.objects.count() == 1


def test_pool_reconnects_without_backoff():
    attempt_indexes = count()

    class RefusedConnection(psycopg.Connection):
        @classmethod
        def connect(cls, *args, **kwargs):
            if next(attempt_indexes) < REFUSAL_COUNT:
                raise psycopg.OperationalError
            return super().connect(*args, **kwargs)

    options = {**connection.settings_dict["OPTIONS"]["pool"], "timeout": RECONNECTION_TIMEOUT_SEC}
    parameters = connection.get_connection_params()
    with (
        ConnectionPool(connection_class=RefusedConnection, kwargs=parameters, **options) as pool,
        pool.connection() as pooled_connection,
    ):
        assert pooled_connection.execute("SELECT 1").fetchone() == (1,)
