from uuid import UUID

from accounts.models import User
from config.errors import UNAUTHENTICATED_MESSAGE, ApiError


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current values.

    Every write to a user's balance, path or calls takes this lock first, so such writes run one
    at a time and in a single lock order.
    """
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        raise ApiError("account_deleted", UNAUTHENTICATED_MESSAGE, 401)
    return user
