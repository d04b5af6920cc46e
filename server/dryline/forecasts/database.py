"""The forecast database: its own SQLite file, so that an import never blocks a device write.

Everything in it can be imported again, so it has a format version instead of migrations.
"""

from datetime import datetime
from pathlib import Path

from sqlalchemy import Engine, ForeignKey
from sqlalchemy.exc import DatabaseError
from sqlalchemy.orm import DeclarativeBase, Mapped, composite, mapped_column, sessionmaker

from dryline.database import begin_write, create_database_engine
from dryline.forecasts.grid import Grid
from dryline.forecasts.hours import MAX_RUN_AGE_HOURS, from_epoch_hour

DATABASE_FILE_NAME = "forecasts.sqlite3"
# Increment on any change to the tables or to STORED_HOUR_DTYPE.
FORMAT_VERSION = 1


class ForecastDatabaseError(Exception):
    """The file cannot be used. The message is for the operator."""


class ForecastBase(DeclarativeBase):
    pass


class StoredGrid(ForecastBase):
    """The merged runs of one originating centre on one grid."""

    __tablename__ = "grids"

    id: Mapped[int] = mapped_column(primary_key=True)
    centre: Mapped[int]
    geometry: Mapped[Grid] = composite(
        mapped_column("south"),
        mapped_column("west"),
        mapped_column("lat_step"),
        mapped_column("lon_step"),
        mapped_column("row_count"),
        mapped_column("column_count"),
    )
    latest_run_hour: Mapped[int]
    start_hour: Mapped[int]
    stop_hour: Mapped[int]

    @property
    def epoch_hours(self) -> range:
        return range(self.start_hour, self.stop_hour)

    @property
    def expires_at(self) -> datetime:
        """The last instant at which the grid is current."""
        return from_epoch_hour(self.latest_run_hour + MAX_RUN_AGE_HOURS)


class StoredCell(ForecastBase):
    """`records` holds one STORED_HOUR_DTYPE record for each of the grid's `epoch_hours`."""

    __tablename__ = "cells"

    grid_id: Mapped[int] = mapped_column(ForeignKey(StoredGrid.id), primary_key=True)
    cell_index: Mapped[int] = mapped_column(primary_key=True)
    terrain_elevation_m: Mapped[float]
    records: Mapped[bytes]


def create_forecast_engine(data_directory: Path) -> Engine:
    """Open the database, creating it if necessary. Raises ForecastDatabaseError."""
    path = data_directory / DATABASE_FILE_NAME
    engine = create_database_engine(path, enforce_foreign_keys=True)
    try:
        format_version = _initialize_database(engine)
    except DatabaseError as error:
        engine.dispose()
        raise ForecastDatabaseError(f"{path}: cannot open the database: {error.orig}") from error
    if format_version != FORMAT_VERSION:
        engine.dispose()
        raise ForecastDatabaseError(
            f"{path}: format version is {format_version}, expected {FORMAT_VERSION}. "
            "Delete the file and import the forecasts again."
        )
    return engine


def _initialize_database(engine: Engine) -> int:
    """Create the tables of a new file. Return the file's format version."""
    with engine.connect() as connection:
        format_version: int = connection.exec_driver_sql("PRAGMA user_version").scalar_one()
    # Only a new file takes the write lock, so that a server can start during an import.
    if format_version != 0:
        return format_version
    with begin_write(sessionmaker(engine)) as session:
        ForecastBase.metadata.create_all(session.connection())
        session.connection().exec_driver_sql(f"PRAGMA user_version = {FORMAT_VERSION}")
    return FORMAT_VERSION
