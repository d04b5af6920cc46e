"""Imports FILE into DATA_DIRECTORY and kills itself after writing the first batch of cells."""

import signal
import sys
from pathlib import Path

from dryline.forecasts.importing.importer import ImportStage, import_model_run
from tests.forecasts.builders import RUN_TIME


def kill_while_writing(stage, fraction):
    if stage == ImportStage.WRITING:
        signal.raise_signal(signal.SIGKILL)


if __name__ == "__main__":
    path, data_directory = map(Path, sys.argv[1:])
    import_model_run(
        [path], data_directory=data_directory, now=RUN_TIME, report_progress=kill_while_writing
    )
