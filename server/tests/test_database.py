import traceback
from datetime import datetime

import pytest
from sqlalchemy import insert, select, update
from sqlalchemy.exc import IntegrityError

from dev.device_client import DEVICE_ID, PUSH_TOKEN
from dryline.database import begin_write
from dryline.devices.models import Device


@pytest.mark.usefixtures("device")
def test_datetime_with_an_offset_keeps_its_instant(session_factory, load_rows):
    instant = datetime.fromisoformat("2026-07-04T01:00+05:30")

    with begin_write(session_factory) as session:
        session.execute(update(Device).values(last_seen_at=instant))

    assert load_rows(Device)[0].last_seen_at == instant


def test_open_read_transaction_does_not_block_a_write(session_factory, device):
    with session_factory() as session:
        session.scalars(select(Device)).all()

        assert device.put_destination().status_code == 200


def test_traceback_of_a_failed_statement_holds_no_credentials(session_factory):
    with pytest.raises(IntegrityError) as error, begin_write(session_factory) as session:
        session.execute(insert(Device).values(id=DEVICE_ID, push_token=PUSH_TOKEN))

    traceback_text = "".join(traceback.format_exception(error.value))
    assert DEVICE_ID not in traceback_text
    assert PUSH_TOKEN not in traceback_text
