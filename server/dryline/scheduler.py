"""The background jobs of `dryline serve`."""

import subprocess
import sys
from datetime import UTC, datetime, time, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import exists, select

from dryline.alerts.delivery import deliver_alerts
from dryline.alerts.models import AlertCheck
from dryline.alerts.push import PushSender
from dryline.alerts.service import delete_old_data
from dryline.database import SessionFactory

# Six hours after the 00:00 and 12:00 model runs start, which leaves time to import them.
CHECK_TIMES = (time(6, tzinfo=UTC), time(18, tzinfo=UTC))


def create_scheduler(
    *, session_factory: SessionFactory, push_sender: PushSender | None
) -> BackgroundScheduler:
    """Build the scheduler. The caller starts and stops it."""

    def run_check_if_due() -> None:
        if is_check_due(session_factory=session_factory, now=datetime.now(UTC)):
            # The check is CPU-bound. In a thread, it would hold the GIL against every request.
            subprocess.run([sys.executable, "-m", "dryline", "run-alert-job"], check=True)

    def run_delivery() -> None:
        now = datetime.now(UTC)
        deliver_alerts(session_factory=session_factory, push_sender=push_sender, now=now)

    def run_cleanup() -> None:
        delete_old_data(session_factory=session_factory, now=datetime.now(UTC))

    # By default, APScheduler skips a job that starts more than a second late.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    # Polling, from start-up on, repeats a check that was missed, killed or failed.
    scheduler.add_job(
        run_check_if_due, "cron", minute="*/10", next_run_time=datetime.now(UTC), id="check"
    )
    scheduler.add_job(run_delivery, "cron", minute="*", id="delivery")
    scheduler.add_job(run_cleanup, "cron", hour=2, minute=30, id="cleanup")
    return scheduler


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
