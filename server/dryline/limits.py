"""Limits that are both enforced and quoted in error messages."""

MAX_BODY_BYTES = 16 * 1024
MAX_DESTINATIONS_PER_DEVICE = 1000
