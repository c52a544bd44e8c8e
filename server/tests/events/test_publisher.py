from uuid import uuid4

import pytest

from koban.events.publisher import MAX_PAYLOAD_BYTES, encode_payload, publish_event
from koban.schemas import ApiModel


class TextEvent(ApiModel):
    text: str


async def test_event_is_delivered_on_commit(session, published_events):
    user_id = uuid4()
    await publish_event(session, user_id, TextEvent(text="it's \x00 100% '; --"))
    assert await published_events.drain() == []

    await session.commit()

    assert await published_events.drain() == [(str(user_id), {"text": "it's \x00 100% '; --"})]


async def test_event_is_discarded_on_rollback(session, published_events):
    await publish_event(session, uuid4(), TextEvent(text=""))

    await session.rollback()

    assert await published_events.drain() == []


async def test_largest_payload_is_delivered(session, published_events):
    text = "x" * (MAX_PAYLOAD_BYTES - len(encode_payload("recipient", TextEvent(text=""))))

    await publish_event(session, "recipient", TextEvent(text=text))
    await session.commit()

    assert await published_events.receive() == ("recipient", {"text": text})


def test_payload_limit_counts_bytes():
    with pytest.raises(ValueError, match="the limit is 7999"):
        encode_payload("recipient", TextEvent(text="€" * 3_000))
