"""One model run as hourly records, computed from its spooled fields for a batch of cells."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.grid import Grid
from dryline.forecasts.importing.interpolation import interpolate_hours
from dryline.forecasts.importing.precipitation import distribute_precipitation
from dryline.forecasts.importing.spool import FieldSpool
from dryline.forecasts.importing.variables import Variable
from dryline.forecasts.records import FIXED_POINT_SCALE, STORED_HOUR_DTYPE, UNKNOWN_LEAD_HOURS


@dataclass(frozen=True)
class CellBatch:
    """`records` has a row for each cell and a column for each hour, in STORED_HOUR_DTYPE."""

    epoch_hours: range
    terrain_elevation_m: NDArray[np.float32]
    records: NDArray[np.void]


@dataclass(frozen=True)
class ModelRun:
    centre: int
    grid: Grid
    run_hour: int
    epoch_hours: range
    spool: FieldSpool

    def build_batch(self, cell_indexes: range) -> CellBatch:
        hours = self.epoch_hours
        fields = {variable: self.spool.read_cells(variable, cell_indexes) for variable in Variable}
        terrain_elevation_m = next(iter(fields[Variable.OROGRAPHY].values()))
        columns = {
            "temp_c": interpolate_hours(fields[Variable.TEMPERATURE], hours),
            "wind_u_mps": interpolate_hours(fields[Variable.WIND_U], hours),
            "wind_v_mps": interpolate_hours(fields[Variable.WIND_V], hours),
            "gust_mps": interpolate_hours(fields[Variable.GUST], hours, backfill_first_step=True),
            "precip_mm": distribute_precipitation(fields[Variable.PRECIPITATION], hours),
            "cloud_pct": interpolate_hours(fields[Variable.CLOUD], hours).clip(0, 100),
        }

        records = np.empty((len(hours), len(cell_indexes)), STORED_HOUR_DTYPE)
        records["lead_hours"] = np.array(hours)[:, np.newaxis] - self.run_hour
        records["lead_hours"][:, np.isnan(terrain_elevation_m)] = UNKNOWN_LEAD_HOURS
        for name, values in columns.items():
            is_missing = np.isnan(values)
            limits = np.iinfo(records[name].dtype)
            fixed_point_values = np.rint(np.where(is_missing, 0, values) * FIXED_POINT_SCALE)
            records[name] = fixed_point_values.clip(limits.min, limits.max)
            records["lead_hours"][is_missing] = UNKNOWN_LEAD_HOURS
        return CellBatch(hours, terrain_elevation_m, records.T)
