from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.models import Session
from calls.live.call_session import CallSession
from calls.live.drill_session import DrillSession
from calls.live.events import CallClientEvent, DrillClientEvent
from calls.live.expiry import schedule_expiry_check
from calls.live.session_consumer import SessionConsumer


class CallConsumer(SessionConsumer):
    client_event_model = CallClientEvent

    async def run_session(self, auth_session: Session) -> None:
        call_id = self.scope["url_route"]["kwargs"]["call_id"]
        try:
            await CallSession(self, auth_session, call_id).run_call()
        finally:
            schedule_expiry_check(auth_session.user)


class DrillConsumer(SessionConsumer):
    client_event_model = DrillClientEvent

    async def run_session(self, auth_session: Session) -> None:
        drill_id = self.scope["url_route"]["kwargs"]["drill_id"]
        await DrillSession(self, auth_session.user, drill_id).run_drill()


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Without a matching route, Channels' router raises and the handshake gets status 500."""

    async def connect(self) -> None:
        await self.close()
