"""Alembic environment, run by `open_database` and by the `alembic` command."""

from alembic import context

import dryline.alerts.models
import dryline.devices.models  # noqa: F401 - importing the models adds their tables to Base.metadata
from dryline.database import DATABASE_FILE_NAME, Base, create_database_engine
from dryline.settings import load_settings

database_path = (
    context.config.attributes.get("database_path")
    or load_settings().data_directory / DATABASE_FILE_NAME
)
# Batch mode alters a table by copying and dropping it. With foreign keys enforced, the drop
# would cascade to the rows of every table that refers to it.
engine = create_database_engine(database_path, enforce_foreign_keys=False)

try:
    # One immediate transaction: a killed upgrade is rolled back, and concurrent ones serialize.
    with engine.execution_options(transaction_mode="IMMEDIATE").begin() as connection:
        context.configure(connection, target_metadata=Base.metadata, render_as_batch=True)
        context.run_migrations()
finally:
    engine.dispose()
