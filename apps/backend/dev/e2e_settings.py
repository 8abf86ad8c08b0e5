"""Settings of the end-to-end server: the dev settings with a database and files of their own."""

from dev.settings import *  # noqa: F403
from dev.settings import DATA_DIRECTORY, DATABASES, LOGGING

DATABASES["default"]["NAME"] += "_e2e"
MEDIA_ROOT = DATA_DIRECTORY / "e2e-files"
# The log shares a terminal with the test report.
LOGGING["root"]["level"] = "WARNING"
