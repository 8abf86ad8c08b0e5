"""Production entry: `python -m config.server [--host HOST] [--port PORT]` runs one worker."""

import argparse
import os

import uvicorn

MAX_FRAME_BYTES = 64 * 1024
PING_INTERVAL_SEC = 5
PING_TIMEOUT_SEC = 10
SHUTDOWN_TIMEOUT_SEC = 10
# Longer than a client or proxy keeps an idle connection, so that the server never closes one that
# a request is about to reuse. It also spares each buyer reply a new connection.
KEEP_ALIVE_TIMEOUT_SEC = 620


def run_server(settings_module: str) -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = settings_module
    # Calls run in parallel, so BLAS threads within one call would only compete with them.
    os.environ["OMP_NUM_THREADS"] = os.environ["OPENBLAS_NUM_THREADS"] = "1"
    uvicorn.run(
        "config.asgi:create_application",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        lifespan="off",
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
        ws_max_size=MAX_FRAME_BYTES,
        ws_ping_interval=PING_INTERVAL_SEC,
        ws_ping_timeout=PING_TIMEOUT_SEC,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    run_server("config.settings.production")
