"""Holds an API process's LISTEN connection and wakes the sockets that an event concerns."""

import asyncio
import logging
from collections import defaultdict
from contextlib import suppress
from uuid import UUID

from nextbay.database import open_connection
from nextbay.services.events import BUILDING_CHANNEL, USER_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 30

# A NOTIFY channel and its payload.
Topic = tuple[str, str]


class Subscription:
    """The pending work of one socket. Events coalesce, so a slow client queues nothing."""

    def __init__(self) -> None:
        self.topics: list[Topic] = []
        self.has_event = asyncio.Event()
        self.needs_authentication = False


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[Topic, set[Subscription]] = defaultdict(set)

    def subscribe(
        self, subscription: Subscription, user_id: UUID, building_id: UUID | None
    ) -> None:
        """Replace the topics of `subscription`."""
        self.unsubscribe(subscription)
        subscription.topics = [(USER_CHANNEL, str(user_id))]
        if building_id:
            subscription.topics.append((BUILDING_CHANNEL, str(building_id)))
        for topic in subscription.topics:
            self._subscriptions[topic].add(subscription)

    def unsubscribe(self, subscription: Subscription) -> None:
        for topic in subscription.topics:
            self._subscriptions[topic].remove(subscription)
            if not self._subscriptions[topic]:
                del self._subscriptions[topic]
        subscription.topics = []

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN connection failed: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await open_connection(
            self._database_url, server_settings={"application_name": "nextbay_listener"}
        )
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnected.set())
        try:
            for channel in (BUILDING_CHANNEL, USER_CHANNEL):
                await connection.add_listener(channel, self._handle_notification)
            # Events published while there was no connection are lost, so every topic gets one.
            for topic in self._subscriptions:
                self._dispatch_event(topic)
            while not disconnected.is_set():
                # A connection that the network dropped fails only when it is used.
                await connection.execute("SELECT 1", timeout=KEEPALIVE_INTERVAL_SECONDS)
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), KEEPALIVE_INTERVAL_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: object, _process_id: int, channel: str, payload: str
    ) -> None:
        self._dispatch_event((channel, payload))

    def _dispatch_event(self, topic: Topic) -> None:
        channel, _payload = topic
        for subscription in self._subscriptions.get(topic, ()):
            if channel == USER_CHANNEL:
                subscription.needs_authentication = True
            subscription.has_event.set()
