"""Imports one model run: decodes every file first, then writes in a single transaction."""

import sqlite3
from collections.abc import Callable, Sequence
from contextlib import closing, suppress
from datetime import datetime
from enum import StrEnum
from functools import partial
from pathlib import Path
from tempfile import TemporaryFile

from sqlalchemy import Engine
from sqlalchemy.exc import DatabaseError
from sqlalchemy.orm import sessionmaker

from dryline.database import begin_write
from dryline.forecasts.database import DATABASE_FILE_NAME, create_forecast_engine
from dryline.forecasts.grid import Bounds
from dryline.forecasts.importing.errors import ForecastImportError, InvalidRunError
from dryline.forecasts.importing.fields import convert_values, parse_field
from dryline.forecasts.importing.grib_filter import read_messages
from dryline.forecasts.importing.run_builder import ModelRunBuilder
from dryline.forecasts.importing.spool import FieldSpool
from dryline.forecasts.importing.writer import ImportSummary, write_run


class ImportStage(StrEnum):
    DECODING = "Decoding files"
    WRITING = "Writing cells"


def import_model_run(
    paths: Sequence[Path],
    *,
    data_directory: Path,
    bounds: Bounds | None = None,
    now: datetime,
    report_progress: Callable[[ImportStage, float], None] = lambda stage, fraction: None,
) -> ImportSummary:
    """Raises ForecastImportError or ForecastDatabaseError, and then has changed nothing."""
    engine = create_forecast_engine(data_directory)
    try:
        # The system's temporary directory can be in memory. The file has no name, so not even a
        # killed import leaves it behind.
        with TemporaryFile(dir=data_directory) as spool_file:
            builder = ModelRunBuilder(FieldSpool(spool_file), bounds=bounds, now=now)
            _decode_files(paths, builder, partial(report_progress, ImportStage.DECODING))
            run = builder.build_run()
            with begin_write(sessionmaker(engine)) as session:
                report_writing = partial(report_progress, ImportStage.WRITING)
                return write_run(session, run, now=now, report_progress=report_writing)
    except InvalidRunError as error:
        other_files = f" and {len(paths) - 1} more" if len(paths) > 1 else ""
        raise ForecastImportError(f"{paths[0]}{other_files}: {error}") from error
    except DatabaseError as error:
        database_path = data_directory / DATABASE_FILE_NAME
        raise ForecastImportError(f"{database_path}: cannot write: {error.orig}") from error
    except OSError as error:
        raise ForecastImportError(
            f"{error.filename or data_directory}: {error.strerror}"
        ) from error
    finally:
        _truncate_write_ahead_log(engine)
        engine.dispose()


def _decode_files(
    paths: Sequence[Path], builder: ModelRunBuilder, report_progress: Callable[[float], None]
) -> None:
    for file_index, path in enumerate(paths):
        with closing(read_messages(path)) as messages:
            for message in messages:
                if field := parse_field(message, path):
                    builder.add_field(field, convert_values(message, field))
                file_fraction = int(message.keys["offset"]) / path.stat().st_size
                report_progress((file_index + file_fraction) / len(paths))
    report_progress(1)


def _truncate_write_ahead_log(engine: Engine) -> None:
    """Release the log's disk space, which SQLite retains while a server has the database open."""
    # A failed checkpoint loses nothing: readers find committed pages in the log.
    with suppress(sqlite3.DatabaseError), closing(engine.raw_connection()) as connection:
        connection.cursor().execute("PRAGMA wal_checkpoint(TRUNCATE)")
