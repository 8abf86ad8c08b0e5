"""`python -m dev.e2e_server --port PORT` recreates the end-to-end database and serves it."""

import os
import shutil

import django
from django.conf import settings

from config.server import run_server
from dev.prepare import prepare_environment

SETTINGS_MODULE = "dev.e2e_settings"

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = SETTINGS_MODULE
    django.setup()
    shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
    prepare_environment(drop_existing_database=True)
    run_server(SETTINGS_MODULE)
