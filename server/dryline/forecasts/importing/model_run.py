"""One model run as hourly records, computed from its spooled fields for a batch of cells."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.grid import Grid
from dryline.forecasts.importing.interpolation import interpolate_hours
from dryline.forecasts.importing.precipitation import (
    distribute_precipitation,
    get_wet_mask,
    round_conserving_total,
)
from dryline.forecasts.importing.spool import FieldSpool
from dryline.forecasts.importing.variables import Variable
from dryline.forecasts.records import FIXED_POINT_SCALE, STORED_HOUR_DTYPE, UNKNOWN_LEAD_HOURS

# Each array has a row for each hour and a column for each cell, with NaN for unknown values.
HourlyValues = dict[Variable, NDArray[np.float32]]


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

    def compute_hourly_values(self, cell_indexes: range) -> HourlyValues:
        return {variable: self._compute_variable(variable, cell_indexes) for variable in Variable}

    def build_batch(self, hourly_values: HourlyValues) -> CellBatch:
        orography_m = hourly_values[Variable.OROGRAPHY]
        columns: dict[str, NDArray[np.floating]] = {
            "temp_c": hourly_values[Variable.TEMPERATURE],
            "wind_u_mps": hourly_values[Variable.WIND_U],
            "wind_v_mps": hourly_values[Variable.WIND_V],
            "gust_mps": hourly_values[Variable.GUST],
            "precip_mm": round_conserving_total(hourly_values[Variable.PRECIPITATION]),
            "cloud_fraction": hourly_values[Variable.CLOUD].clip(0, 100) / 100,
        }

        records = np.empty(orography_m.shape, STORED_HOUR_DTYPE)
        records["is_wet"] = get_wet_mask(hourly_values[Variable.PRECIPITATION])
        records["lead_hours"] = np.array(self.epoch_hours)[:, np.newaxis] - self.run_hour
        records["lead_hours"][np.isnan(orography_m)] = UNKNOWN_LEAD_HOURS
        for name, values in columns.items():
            is_missing = np.isnan(values)
            limits = np.iinfo(records[name].dtype)
            fixed_point_values = np.rint(np.where(is_missing, 0, values) * FIXED_POINT_SCALE)
            records[name] = fixed_point_values.clip(limits.min, limits.max)
            records["lead_hours"][is_missing] = UNKNOWN_LEAD_HOURS
        return CellBatch(self.epoch_hours, orography_m[0], records.T)

    def _compute_variable(self, variable: Variable, cell_indexes: range) -> NDArray[np.float32]:
        fields = self.spool.read_cells(variable, cell_indexes)
        if variable == Variable.OROGRAPHY:
            [orography_m] = fields.values()
            return np.broadcast_to(orography_m, (len(self.epoch_hours), len(cell_indexes)))
        if variable == Variable.PRECIPITATION:
            return distribute_precipitation(fields, self.epoch_hours)
        return interpolate_hours(
            fields, self.epoch_hours, backfill_first_step=variable == Variable.GUST
        )
