"""Dev entry: `python -m dev.server [--host HOST] [--port PORT]`."""

from config.server import run_server

if __name__ == "__main__":
    run_server("dev.settings")
