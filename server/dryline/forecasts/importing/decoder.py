"""Decodes a run's files into the spool."""

from collections.abc import Callable, Generator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from pathlib import Path
from statistics import fmean

import numpy as np

from dryline.forecasts.grid import Bounds
from dryline.forecasts.importing.fields import Field, convert_values, parse_field
from dryline.forecasts.importing.grib_filter import read_messages
from dryline.forecasts.importing.spool import FieldSpool

# Each thread runs one grib_filter process. More would take the CPU from a running server.
DECODER_THREAD_COUNT = 2


def decode_files(
    paths: Sequence[Path],
    spool: FieldSpool,
    *,
    bounds: Bounds | None,
    report_progress: Callable[[float], None],
) -> Generator[Field, None, None]:
    """Spool the values within `bounds`, and yield their fields in the order of `paths`."""
    fraction_by_path = dict.fromkeys(paths, 0.0)

    def update_progress(path: Path, fraction: float) -> None:
        fraction_by_path[path] = fraction
        report_progress(fmean(fraction_by_path.values()))

    def decode_file(path: Path) -> list[Field]:
        fields = []
        with closing(read_messages(path)) as messages:
            for message in messages:
                if field := parse_field(message, path):
                    values = convert_values(message, field)
                    rows, columns = field.grid.locate_subgrid(field.crop_grid(bounds))
                    spool.add_field(field, values[np.ix_(rows, columns)])
                    fields.append(field)
                update_progress(path, int(message.keys["offset"]) / path.stat().st_size)
        update_progress(path, 1)
        return fields

    with ThreadPoolExecutor(DECODER_THREAD_COUNT) as executor:
        try:
            for file_fields in executor.map(decode_file, paths):
                yield from file_fields
        finally:
            executor.shutdown(cancel_futures=True)
