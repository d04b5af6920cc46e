"""The `import-forecast` command."""

import time
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from dryline.forecasts.database import ForecastDatabaseError
from dryline.forecasts.grid import Bounds
from dryline.forecasts.hours import MAX_RUN_AGE_HOURS, format_utc_time, from_epoch_hour
from dryline.forecasts.importing.errors import ForecastImportError
from dryline.forecasts.importing.importer import ImportStage, import_model_run
from dryline.forecasts.importing.writer import ImportSummary
from dryline.settings import load_settings


def parse_bounds(text: str) -> Bounds:
    try:
        south, west, north, east = (float(part) for part in text.split(","))
    except ValueError:
        raise typer.BadParameter(f"expected four numbers S,W,N,E, got {text!r}") from None
    if not -90 <= south < north <= 90:
        raise typer.BadParameter("S and N must be between -90 and 90, with S less than N")
    if not (-180 <= west <= 180 and -180 <= east <= 180):
        raise typer.BadParameter("W and E must be between -180 and 180")
    return Bounds(south, west, north, east)


def import_forecast(
    paths: Annotated[
        list[Path],
        typer.Argument(metavar="FILE...", help="All GRIB2 files of one run, in any order."),
    ],
    bounds: Annotated[
        Bounds | None,
        typer.Option(
            parser=parse_bounds,
            metavar="S,W,N,E",
            help="Import only this area, in degrees. W greater than E crosses longitude 180.",
        ),
    ] = None,
) -> None:
    """Import one GFS, ECMWF or ICON model run from GRIB2 files."""
    settings = load_settings()
    start_time = time.monotonic()
    try:
        with Progress(console=Console(stderr=True)) as progress:
            task_ids = {stage: progress.add_task(stage, total=1) for stage in ImportStage}

            def report_progress(stage: ImportStage, fraction: float) -> None:
                progress.update(task_ids[stage], completed=fraction)

            summary = import_model_run(
                paths,
                data_directory=settings.data_directory,
                bounds=bounds,
                now=datetime.now(UTC),
                report_progress=report_progress,
            )
    except (ForecastImportError, ForecastDatabaseError) as error:
        typer.echo(f"Error: {error}\nNothing was imported.", err=True)
        raise typer.Exit(1) from None
    _print_summary(summary, elapsed_seconds=time.monotonic() - start_time)


def _describe_hours(epoch_hours: list[int]) -> str:
    if not epoch_hours:
        return "0"
    start_time = format_utc_time(from_epoch_hour(epoch_hours[0]))
    end_time = format_utc_time(from_epoch_hour(epoch_hours[-1] + 1))
    return f"{len(epoch_hours)}, from {start_time} to {end_time}"


def _print_summary(summary: ImportSummary, *, elapsed_seconds: float) -> None:
    typer.echo(
        f"Imported the run of {format_utc_time(summary.run_time)} in {elapsed_seconds:.1f} s"
    )
    typer.echo(f"Grid: {summary.grid}")
    typer.echo(f"Hours stored: {_describe_hours(summary.stored_epoch_hours)}")
    if summary.has_newer_run:
        typer.echo("The store has a newer run of this grid, whose hours were kept.")
    if summary.unknown_fraction:
        typer.echo(
            f"Warning: {100 * summary.unknown_fraction:.3g}% of the cells' hours lack a variable "
            "and were skipped.",
            err=True,
        )
    if summary.is_stale:
        typer.echo(
            f"Warning: the latest run of this grid is more than {MAX_RUN_AGE_HOURS} hours old, "
            "so the server does not use it.",
            err=True,
        )
