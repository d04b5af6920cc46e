"""Checks that a file consists only of messages. ecCodes skips any other bytes without an error."""

import struct
from pathlib import Path

from dryline.forecasts.importing.errors import ForecastImportError

# GRIB2 section 0: the marker "GRIB", 4 bytes that are not needed here, and the message's length.
INDICATOR_SECTION = struct.Struct(">4s4xQ")
# ECMWF can pad a message with zeros to a multiple of 120 bytes. A zeroed message is longer.
MAX_PADDING_BYTE_COUNT = 120


def check_message_framing(path: Path) -> None:
    file_size = path.stat().st_size
    offset = 0
    with path.open("rb") as file:
        while offset < file_size:
            file.seek(offset)
            header = file.read(INDICATOR_SECTION.size).ljust(INDICATOR_SECTION.size, b"\0")
            marker, message_length = INDICATOR_SECTION.unpack(header)
            if marker != b"GRIB" or not 0 < message_length <= file_size - offset:
                raise ForecastImportError(
                    f"{path}: truncated or corrupt: no complete message starts at byte {offset}"
                )
            file.seek(offset + message_length)
            following_bytes = file.read(MAX_PADDING_BYTE_COUNT)
            padding_length = len(following_bytes) - len(following_bytes.lstrip(b"\0"))
            offset += message_length + padding_length
