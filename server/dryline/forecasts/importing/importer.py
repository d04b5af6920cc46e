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
from dryline.forecasts.importing.decoder import decode_files
from dryline.forecasts.importing.errors import ForecastImportError, InvalidRunError
from dryline.forecasts.importing.run_builder import build_model_run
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
    report_decoding = partial(report_progress, ImportStage.DECODING)
    report_writing = partial(report_progress, ImportStage.WRITING)
    engine = create_forecast_engine(data_directory)
    try:
        # The system's temporary directory can be in memory. The file has no name, so not even a
        # killed import leaves it behind.
        with TemporaryFile(dir=data_directory) as spool_file:
            spool = FieldSpool(spool_file)
            fields = decode_files(paths, spool, bounds=bounds, report_progress=report_decoding)
            with closing(fields):
                run = build_model_run(fields, spool, bounds=bounds, now=now)
            with begin_write(sessionmaker(engine)) as session:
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


def _truncate_write_ahead_log(engine: Engine) -> None:
    """Release the log's disk space, which SQLite retains while a server has the database open."""
    # A failed checkpoint loses nothing: readers find committed pages in the log.
    with suppress(sqlite3.DatabaseError), closing(engine.raw_connection()) as connection:
        connection.cursor().execute("PRAGMA wal_checkpoint(TRUNCATE)")
