"""Holds a run's decoded fields on disk.

Files arrive field by field and the database is written cell by cell. Transposing through a file
keeps the memory of an import independent of the number of cells times the number of steps.
"""

import os
from threading import Lock
from typing import IO

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.importing.fields import Field
from dryline.forecasts.importing.variables import Variable

VALUE_BYTE_COUNT = np.dtype(np.float32).itemsize

# Start and end, in epoch hours. They are equal for an instantaneous field.
Interval = tuple[int, int]
ValuesByInterval = dict[Interval, NDArray[np.float32]]


class FieldSpool:
    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._write_lock = Lock()
        self._offsets: dict[Variable, dict[Interval, int]] = {variable: {} for variable in Variable}

    def add_field(self, field: Field, values: NDArray[np.float64]) -> None:
        """Append one value for each cell, replacing a field of the same interval. Thread-safe."""
        offsets = self._offsets[field.variable]
        with self._write_lock:
            # GFS repeats the same orography at every step.
            if field.variable == Variable.OROGRAPHY and offsets:
                return
            offsets[field.start_hour, field.end_hour] = self._file.seek(0, os.SEEK_END)
            self._file.write(values.astype(np.float32).tobytes())

    def list_intervals(self, variable: Variable) -> list[Interval]:
        return sorted(self._offsets[variable])

    def read_cells(self, variable: Variable, cell_indexes: range) -> ValuesByInterval:
        values_by_interval = {}
        for interval, offset in self._offsets[variable].items():
            self._file.seek(offset + cell_indexes.start * VALUE_BYTE_COUNT)
            content = self._file.read(len(cell_indexes) * VALUE_BYTE_COUNT)
            values_by_interval[interval] = np.frombuffer(content, np.float32)
        return values_by_interval
