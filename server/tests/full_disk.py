from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def simulate_full_disk(session_factory):
    """Make SQLite fail with SQLITE_FULL on any write that would grow the database."""

    def limit_page_count(session, transaction, connection):
        connection.exec_driver_sql("PRAGMA max_page_count = 1").close()

    event.listen(session_factory, "after_begin", limit_page_count)
    yield
    event.remove(session_factory, "after_begin", limit_page_count)
    # The limit lasts as long as the connection.
    session_factory.kw["bind"].dispose()
