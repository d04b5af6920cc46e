"""One check followed by one delivery, as `dryline run-alert-job` runs them."""

from dataclasses import dataclass
from datetime import datetime

from dryline.alerts.check import CheckSummary, run_check
from dryline.alerts.clock import start_clock
from dryline.alerts.delivery import deliver_alerts
from dryline.alerts.push import PushOutcome, PushSender
from dryline.database import SessionFactory
from dryline.forecasts.service import ForecastService


@dataclass(frozen=True)
class AlertJobSummary:
    check: CheckSummary
    sent_push_count: int
    failed_push_count: int

    def __str__(self) -> str:
        return (
            f"Roads scored: {self.check.scored_road_count}, "
            f"skipped: {self.check.skipped_road_count}. "
            f"Qualifying days: {self.check.qualifying_day_count}. "
            f"Pushes sent: {self.sent_push_count}, failed: {self.failed_push_count}."
        )


def run_alert_job(
    *,
    session_factory: SessionFactory,
    forecast_service: ForecastService,
    push_sender: PushSender | None,
    now: datetime,
) -> AlertJobSummary:
    get_current_time = start_clock(now)
    check = run_check(session_factory=session_factory, forecast_service=forecast_service, now=now)
    outcome_counts = deliver_alerts(
        session_factory=session_factory, push_sender=push_sender, now=get_current_time()
    )
    return AlertJobSummary(
        check=check,
        sent_push_count=outcome_counts[PushOutcome.SENT],
        failed_push_count=outcome_counts.total() - outcome_counts[PushOutcome.SENT],
    )
