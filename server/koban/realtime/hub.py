"""Routes events to the sockets of this process."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import NoReturn

from sqlmodel import col, select

from koban.accounts.models import UserSession
from koban.accounts.schemas import SessionRevokedEvent
from koban.database import SessionFactory, is_any_of
from koban.node.follower import BlockUpdate
from koban.realtime.connection import Connection, encode_frame
from koban.realtime.schemas import HeartbeatEvent, ResyncEvent, SubscribeMessage, TransactionEvent
from koban.schemas import Currency
from koban.transfers.subscriptions import hash_subscription_id

HEARTBEAT_INTERVAL_SECONDS = 15


class Hub:
    """A topic is a currency, a user id, a transaction hash or a subscription id's hash. Their formats never overlap."""

    def __init__(self, session_factory: SessionFactory, get_price_frame: Callable[[Currency], str | None]) -> None:
        self.connections: set[Connection] = set()
        self._connections_by_topic: defaultdict[str, set[Connection]] = defaultdict(set)
        self._session_factory = session_factory
        self._get_price_frame = get_price_frame

    def add_connection(self, connection: Connection) -> None:
        self.connections.add(connection)
        for topic in connection.topics:
            self._connections_by_topic[topic].add(connection)

    def remove_connection(self, connection: Connection) -> None:
        self.connections.remove(connection)
        for topic in connection.topics:
            self._connections_by_topic[topic].remove(connection)
            if not self._connections_by_topic[topic]:
                del self._connections_by_topic[topic]

    def set_subscription(self, connection: Connection, message: SubscribeMessage) -> None:
        is_new_currency = connection.currency != message.currency
        self.remove_connection(connection)
        connection.currency = message.currency
        id_hashes = map(hash_subscription_id, message.subscription_ids)
        connection.subscribed_topics = frozenset([*message.transaction_hashes, *id_hashes])
        self.add_connection(connection)
        if is_new_currency and (frame := self._get_price_frame(message.currency)):
            connection.send_frame(frame)

    def set_session(self, connection: Connection, user_session: UserSession | None) -> None:
        self.remove_connection(connection)
        connection.user_id = user_session.user_id if user_session else None
        connection.session_id = user_session.id if user_session else None
        self.add_connection(connection)

    def deliver_event(self, topic: str, event_json: str) -> None:
        """Send an event that any process published."""
        if topic not in self._connections_by_topic:
            return
        if json.loads(event_json)["type"] == "sessionRevoked":
            self._revoke_session(topic, SessionRevokedEvent.model_validate_json(event_json))
        else:
            self._send_to_topic(topic, f"[{event_json}]")

    async def apply_block(self, update: BlockUpdate) -> None:
        for orphaned in update.orphaned_blocks:
            self._send_transaction_events(orphaned.block.transaction_hashes, block_number=None)
        self._send_transaction_events(update.block.transaction_hashes, update.block.number)
        if update.is_reset:
            self._send_to_all(encode_frame(ResyncEvent()))
        if update.is_head:
            for currency in Currency:
                if frame := self._get_price_frame(currency):
                    self._send_to_topic(currency, frame)

    async def resynchronize(self) -> None:
        """Recover from lost events: apply the revocations among them, and tell every client to refetch."""
        session_ids = {connection.session_id for connection in self.connections if connection.session_id}
        async with self._session_factory() as session:
            valid_ids = await session.exec(select(UserSession.id).where(is_any_of(col(UserSession.id), session_ids)))
        revoked_ids = session_ids.difference(valid_ids)
        for connection in [connection for connection in self.connections if connection.session_id in revoked_ids]:
            self.set_session(connection, None)
        self._send_to_all(encode_frame(ResyncEvent()))

    async def send_heartbeats(self) -> NoReturn:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            self._send_to_all(encode_frame(HeartbeatEvent()))

    def _revoke_session(self, user_id: str, event: SessionRevokedEvent) -> None:
        for connection in list(self._connections_by_topic[user_id]):
            if event.session_id in (None, connection.session_id):
                connection.send_frame(encode_frame(event))
                self.set_session(connection, None)

    def _send_transaction_events(self, transaction_hashes: Iterable[str], block_number: int | None) -> None:
        for transaction_hash in transaction_hashes:
            if transaction_hash in self._connections_by_topic:
                event = TransactionEvent(hash=transaction_hash, block_number=block_number)
                self._send_to_topic(transaction_hash, encode_frame(event))

    def _send_to_topic(self, topic: str, frame: str) -> None:
        for connection in self._connections_by_topic.get(topic, ()):
            connection.send_frame(frame)

    def _send_to_all(self, frame: str) -> None:
        for connection in self.connections:
            connection.send_frame(frame)
