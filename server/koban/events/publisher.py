"""Publishes events to every API process through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.schemas import ApiModel

CHANNEL = "koban_events"
# PostgreSQL refuses a payload of 8,000 bytes or more.
MAX_PAYLOAD_BYTES = 7_999

# A user's id, or a wallet's address.
Recipient = UUID | str


def encode_payload(recipient: Recipient, event: ApiModel) -> str:
    payload = f"{recipient} {event.model_dump_json()}"
    byte_count = len(payload.encode())
    if byte_count > MAX_PAYLOAD_BYTES:
        raise ValueError(f"{type(event).__name__} payload has {byte_count} bytes, the limit is {MAX_PAYLOAD_BYTES}")
    return payload


def decode_payload(payload: str) -> tuple[str, str]:
    """Return the recipient and the event's JSON."""
    recipient, _, event_json = payload.partition(" ")
    return recipient, event_json


async def publish_events(session: AsyncSession, events: Iterable[tuple[Recipient, ApiModel]]) -> None:
    """Send each event to its recipient's sockets when `session` commits, and never if it rolls back."""
    payloads = [encode_payload(recipient, event) for recipient, event in events]
    if payloads:
        await session.exec(select(func.pg_notify(CHANNEL, func.unnest(literal(payloads, ARRAY(Text))))))


async def publish_event(session: AsyncSession, recipient: Recipient, event: ApiModel) -> None:
    await publish_events(session, [(recipient, event)])
