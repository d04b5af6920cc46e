"""The SQLite database of devices, destinations and alerts.

Read in `with session_factory() as session`, which sees a snapshot and blocks nobody.
Write in `with begin_write(session_factory) as session`, and keep that block short.
"""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Dialect,
    Engine,
    MetaData,
    TypeDecorator,
    create_engine,
    event,
)
from sqlalchemy.exc import DatabaseError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

DATABASE_FILE_NAME = "devices.sqlite3"
BUSY_TIMEOUT_SECONDS = 30

SessionFactory = sessionmaker[Session]


class MigrationError(Exception):
    """The database file cannot be used. The message is for the operator."""


class Base(DeclarativeBase):
    # Alembic's batch mode can only alter constraints that have a name.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC. SQLite drops an offset without converting the value."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


@contextmanager
def open_database(data_directory: Path) -> Iterator[SessionFactory]:
    """Create or migrate the database in `data_directory`, and close its connections on exit."""
    apply_migrations(data_directory)
    database_path = data_directory / DATABASE_FILE_NAME
    engine = create_database_engine(database_path, enforce_foreign_keys=True)
    try:
        yield sessionmaker(engine, expire_on_commit=False)
    finally:
        engine.dispose()


@contextmanager
def begin_write(session_factory: SessionFactory) -> Iterator[Session]:
    """Open a transaction that holds the write lock from its start, and commit it on exit.

    A deferred transaction that reads before it writes fails at once, regardless of the busy
    timeout, if another connection has written in between.
    """
    with session_factory.begin() as session:
        session.connection(execution_options={"transaction_mode": "IMMEDIATE"})
        yield session


def create_database_engine(database_path: Path, *, enforce_foreign_keys: bool) -> Engine:
    engine = create_engine(
        URL.create("sqlite", database=str(database_path)),
        # isolation_level=None leaves BEGIN to begin_transaction below.
        connect_args={"timeout": BUSY_TIMEOUT_SECONDS, "isolation_level": None},
        # Parameters include device IDs and push tokens, which must not reach a traceback.
        hide_parameters=True,
        # The callers' thread pools already bound the number of connections.
        max_overflow=-1,
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _pool_entry: object) -> None:
        connection.execute("PRAGMA journal_mode = WAL")
        connection.execute(f"PRAGMA foreign_keys = {enforce_foreign_keys}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        mode = connection.get_execution_options().get("transaction_mode", "DEFERRED")
        connection.exec_driver_sql(f"BEGIN {mode}")

    return engine


def apply_migrations(data_directory: Path) -> None:
    """Create the database or upgrade it to the latest revision. Raises MigrationError."""
    database_path = data_directory / DATABASE_FILE_NAME
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "dryline:migrations")
    try:
        command.upgrade(config, "head")
    except DatabaseError as error:
        raise MigrationError(f"{database_path}: cannot migrate: {error.orig}") from error
    except CommandError as error:
        raise MigrationError(f"{database_path}: cannot migrate: {error}") from error
