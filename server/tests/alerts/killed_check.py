"""Runs a check on the data directory in argv, and kills itself just before its second commit."""

import signal
import sys
from itertools import count
from pathlib import Path

from sqlalchemy import event

from dryline.database import open_database
from tests.alerts.builders import JobRunner

commit_indices = count()


def kill_at_second_commit(session):
    if next(commit_indices) == 1:
        signal.raise_signal(signal.SIGKILL)


if __name__ == "__main__":
    with open_database(Path(sys.argv[1])) as session_factory:
        event.listen(session_factory, "before_commit", kill_at_second_commit)
        JobRunner(session_factory, push_sender=None).run_check()
