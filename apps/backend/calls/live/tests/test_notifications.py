import asyncio
from uuid import uuid4

from calls.live.notifications import receive_call_notifications, send_call_notification


async def test_notification_reaches_receiver_through_redis():
    call_id = uuid4()
    call_changed = asyncio.Event()
    receiver = asyncio.create_task(receive_call_notifications(call_id, call_changed.set))

    # A notification sent before the receiver has joined the group is dropped.
    async with asyncio.timeout(30):
        while not call_changed.is_set():
            await send_call_notification(call_id)
    is_receiver_running = receiver.cancel()
    await asyncio.wait([receiver])

    assert is_receiver_running
