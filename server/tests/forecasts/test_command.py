import pytest
from typer.testing import CliRunner

from dev.grib_writer import build_run_messages
from dryline.cli import cli
from tests.eccodes import requires_eccodes
from tests.forecasts.builders import GLOBAL_GRID, RUN_TIME, get_time


@pytest.fixture
def run_command(settings, time_machine):
    time_machine.move_to(RUN_TIME, tick=False)
    runner = CliRunner(env={"DRYLINE_DATA_DIRECTORY": str(settings.data_directory)})
    return lambda *arguments: runner.invoke(cli, ["import-forecast", *map(str, arguments)])


@requires_eccodes
class TestValidRun:
    def test_summary_names_the_run_grid_and_hours(self, run_command, write_file):
        result = run_command(write_file(build_run_messages([0, 6])))

        assert result.exit_code == 0
        assert result.stdout.startswith("Imported the run of 2026-07-01 00:00 UTC in ")
        assert result.stdout.splitlines()[1:] == [
            "Grid: 5 × 5 cells of 0.25° × 0.25°, latitude 46 to 47, longitude 10 to 11",
            "Hours stored: 6, from 2026-07-01 00:00 UTC to 2026-07-01 06:00 UTC",
        ]

    def test_progress_of_both_stages_goes_to_stderr(self, run_command, write_file):
        result = run_command(write_file(build_run_messages([0, 6])))

        assert result.stderr.count("100%") == 2

    def test_bounds_accept_negative_values(self, run_command, write_file):
        path = write_file(build_run_messages([0, 1]), grid=GLOBAL_GRID)

        result = run_command(path, "--bounds", "-60,-90,-30,-60")

        assert "latitude -90 to 0, longitude -120 to -30" in result.stdout

    def test_old_run_is_imported_with_a_warning(self, run_command, write_file):
        result = run_command(write_file(build_run_messages([0, 1]), run_time=get_time(-1000)))

        assert result.exit_code == 0
        assert "more than 48 hours old" in result.stderr

    def test_missing_steps_give_a_warning(self, run_command, write_file):
        result = run_command(write_file(build_run_messages([0, 6, 12, 20])))

        assert "Warning: 40% of the cells' hours lack a variable" in result.stderr

    @pytest.mark.parametrize(
        ("newer_run_hour", "expected"),
        [
            (78, "2, from 2026-07-01 04:00 UTC to 2026-07-01 06:00 UTC"),
            (80, "0"),
            (5, "5, from 2026-07-01 00:00 UTC to 2026-07-01 05:00 UTC"),
        ],
        ids=["some expired", "all expired", "one superseded"],
    )
    def test_summary_counts_only_stored_hours(
        self, run_command, write_file, import_run, time_machine, newer_run_hour, expected
    ):
        import_run(run_hour=newer_run_hour)
        time_machine.move_to(get_time(newer_run_hour), tick=False)

        result = run_command(write_file(build_run_messages([0, 6])))

        assert f"Hours stored: {expected}" in result.stdout.splitlines()

    def test_summary_mentions_a_newer_stored_run(self, run_command, write_file, import_run):
        import_run(run_hour=6)

        assert "newer run" in run_command(write_file(build_run_messages([0, 1]))).stdout


def test_refusal_exits_with_status_1_and_its_message(run_command, tmp_path):
    path = tmp_path / "empty.grib2"
    path.touch()

    result = run_command(path)

    assert result.exit_code == 1
    assert result.stderr.endswith(f"Error: {path}: the file is empty\nNothing was imported.\n")


@pytest.mark.parametrize(
    ("bounds", "expected"),
    [
        ("40,5,50", "four numbers"),
        ("a,b,c,d", "four numbers"),
        ("50,5,40,15", "S and N"),
        ("nan,5,50,15", "S and N"),
        ("40,5,50,181", "W and E"),
    ],
)
def test_invalid_bounds_are_a_usage_error(run_command, bounds, expected):
    result = run_command("run.grib2", "--bounds", bounds)

    assert result.exit_code == 2
    assert expected in result.stderr
