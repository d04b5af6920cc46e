"""The `dryline` command."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from typing import Annotated

import typer

from dryline.alerts.gorush import create_push_sender
from dryline.alerts.jobs import run_alert_job
from dryline.database import MigrationError, open_database
from dryline.forecasts.command import import_forecast
from dryline.forecasts.database import ForecastDatabaseError
from dryline.forecasts.service import ForecastService
from dryline.forecasts.sqlite_store import open_forecast_store
from dryline.geocoding.place_index import open_place_index
from dryline.logs import configure_logging
from dryline.server import open_production_app, serve_app
from dryline.settings import load_settings

cli = typer.Typer(
    help="Forecast, place search and ride alert server. Configured by DRYLINE_* variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="TCP port to listen on.")] = 8000,
) -> None:
    """Apply migrations, serve the API and run the alert scheduler."""
    configure_logging()
    settings = load_settings()
    with _exit_on_unusable_database(), open_production_app(settings) as app:
        serve_app(app, settings, host=host, port=port)


cli.command("import-forecast")(import_forecast)


@cli.command("run-alert-job")
def run_alert_job_now(
    should_deliver: Annotated[
        bool,
        typer.Option("--delivery/--no-delivery", help="Send the pending alerts after the check."),
    ] = True,
) -> None:
    """Run one alert check and one delivery."""
    configure_logging()
    settings = load_settings()
    with (
        _exit_on_unusable_database(),
        open_database(settings.data_directory) as session_factory,
        closing(open_forecast_store(settings.data_directory)) as forecast_store,
        closing(open_place_index(settings.data_directory)) as place_index,
    ):
        summary = run_alert_job(
            session_factory=session_factory,
            forecast_service=ForecastService(forecast_store, place_index),
            push_sender=create_push_sender(settings) if should_deliver else None,
            now=datetime.now(UTC),
        )
    typer.echo(summary)


@contextmanager
def _exit_on_unusable_database() -> Iterator[None]:
    try:
        yield
    except (ForecastDatabaseError, MigrationError) as error:
        raise SystemExit(str(error)) from None
