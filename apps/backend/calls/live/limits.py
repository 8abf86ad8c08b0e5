"""Limits of the call and drill sockets. The limits of a call itself are in `calls.limits`."""

AUTHENTICATION_TIMEOUT_SEC = 5
# The app pings every 2 s, so a socket that is silent for this long is half-open.
IDLE_TIMEOUT_SEC = 5

MAX_TEXT_FRAME_LENGTH = 4_096
MAX_AUDIO_FRAME_BYTES = 32_000
# Each burst covers the backlog that follows a network stall.
MAX_FRAMES_PER_SEC = 50
MAX_FRAME_BURST = 300
MAX_AUDIO_SEC_PER_SEC = 1.25
MAX_AUDIO_BURST_SEC = 12

MAX_TURN_DURATION_MS = 90_000
SILENCE_PROMPT_TIMEOUT_MS = 8_000
DRILL_ANSWER_TIMEOUT_MS = 60_000
# Also bounds a drill socket that sends pings and no audio.
MAX_DRILL_DURATION_SEC = 180

# A reconnecting app can have a new socket before its old one has timed out.
MAX_SOCKETS_PER_USER = 3
