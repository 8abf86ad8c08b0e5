from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.models import User
from calls.live.call_session import CallSession
from calls.live.drill_session import DrillSession
from calls.live.events import CallClientEvent, DrillClientEvent
from calls.live.expiry import schedule_expiry_check
from calls.live.session_consumer import SessionConsumer


class CallConsumer(SessionConsumer):
    client_event_model = CallClientEvent

    async def run_session(self, user: User) -> None:
        try:
            await CallSession(self, user, self.scope["url_route"]["kwargs"]["call_id"]).run()
        finally:
            schedule_expiry_check(user)


class DrillConsumer(SessionConsumer):
    client_event_model = DrillClientEvent

    async def run_session(self, user: User) -> None:
        await DrillSession(self, user, self.scope["url_route"]["kwargs"]["drill_id"]).run()


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Without a matching route, Channels' router raises and the handshake gets status 500."""

    async def connect(self) -> None:
        await self.close()
