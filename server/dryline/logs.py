"""Logging configuration of the commands."""

import logging

# httpx logs the gateway URL, which can contain a password; the others log routine activity.
VERBOSE_LOGGER_NAMES = ("alembic", "apscheduler", "httpx")


def configure_logging() -> None:
    logging.basicConfig(
        level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s: %(message)s"
    )
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
