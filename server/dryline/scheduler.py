"""The background jobs of `dryline serve`."""

import logging
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, time, timedelta
from threading import Event

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import exists, select

from dryline.alerts.check import has_current_run
from dryline.alerts.delivery import deliver_alerts
from dryline.alerts.models import AlertCheck
from dryline.alerts.push import PushSender
from dryline.alerts.service import delete_old_data
from dryline.database import SessionFactory
from dryline.forecasts.service import ForecastService

# Six hours after the 00:00 and 12:00 model runs start, which leaves time to import them.
CHECK_TIMES = (time(6, tzinfo=UTC), time(18, tzinfo=UTC))
# Without a delivery, the process can be terminated at any point and no push is repeated.
CHECK_COMMAND = (sys.executable, "-m", "dryline", "run-alert-job", "--no-delivery")
PROCESS_POLL_INTERVAL_SECONDS = 0.1

logger = logging.getLogger(__name__)


@contextmanager
def run_scheduler(
    *,
    session_factory: SessionFactory,
    forecast_service: ForecastService,
    push_sender: PushSender | None,
) -> Iterator[None]:
    """Run the jobs in the background. On exit, stop the running ones and wait for them."""
    stop_event = Event()
    scheduler = create_scheduler(
        session_factory=session_factory,
        forecast_service=forecast_service,
        push_sender=push_sender,
        stop_event=stop_event,
    )
    scheduler.start()
    try:
        yield
    finally:
        stop_event.set()
        logger.info("Stopping the alert jobs.")
        scheduler.shutdown(wait=True)


def create_scheduler(
    *,
    session_factory: SessionFactory,
    forecast_service: ForecastService,
    push_sender: PushSender | None,
    stop_event: Event,
) -> BackgroundScheduler:
    def run_check_if_due() -> None:
        now = datetime.now(UTC)
        is_due = is_check_due(session_factory=session_factory, now=now)
        if is_due and has_current_run(forecast_service, now):
            _run_check_process(stop_event)

    def run_delivery() -> None:
        deliver_alerts(
            session_factory=session_factory,
            push_sender=push_sender,
            now=datetime.now(UTC),
            stop_event=stop_event,
        )

    def run_cleanup() -> None:
        delete_old_data(session_factory=session_factory, now=datetime.now(UTC))

    # By default, APScheduler skips a job that starts more than a second late.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    start_time = datetime.now(UTC)
    # Polling repeats a check that was missed, was killed, failed or had no forecast.
    scheduler.add_job(run_check_if_due, "cron", minute="*/10", next_run_time=start_time, id="check")
    scheduler.add_job(run_delivery, "cron", minute="*", next_run_time=start_time, id="delivery")
    scheduler.add_job(run_cleanup, "cron", hour=2, minute=30, id="cleanup")
    return scheduler


def _run_check_process(stop_event: Event) -> None:
    """The check is CPU-bound. In a thread, it would contend with every request for the GIL."""
    with subprocess.Popen(CHECK_COMMAND) as process:
        while process.poll() is None:
            if stop_event.wait(PROCESS_POLL_INTERVAL_SECONDS):
                process.terminate()
                return
    if process.returncode != 0:
        logger.error("Alert check exited with status %d", process.returncode)


def is_check_due(*, session_factory: SessionFactory, now: datetime) -> bool:
    """Return whether no check has run to completion since the most recent of `CHECK_TIMES`."""
    today = now.astimezone(UTC).date()
    scheduled_times = [
        datetime.combine(day, check_time)
        for day in (today - timedelta(days=1), today)
        for check_time in CHECK_TIMES
    ]
    due_time = max(scheduled_time for scheduled_time in scheduled_times if scheduled_time <= now)
    with session_factory() as session:
        query = select(exists().where(AlertCheck.started_at.between(due_time, now)))
        return not session.scalar(query)
