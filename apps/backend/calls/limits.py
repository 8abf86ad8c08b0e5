MAX_CALL_DURATION_SEC = 8 * 60
MAX_PAUSE_DURATION_SEC = 5 * 60
MAX_PAUSE_COUNT = 10

# From `start_call` to the first socket connection.
CONNECT_TIMEOUT_SEC = 30
RECONNECT_TIMEOUT_SEC = 10
HEARTBEAT_INTERVAL_SEC = 2
# A connection can drop up to one interval after its last heartbeat.
HEARTBEAT_TIMEOUT_SEC = RECONNECT_TIMEOUT_SEC + HEARTBEAT_INTERVAL_SEC

# A shorter call does not use up the daily call.
MIN_COUNTED_USER_TURNS = 2
