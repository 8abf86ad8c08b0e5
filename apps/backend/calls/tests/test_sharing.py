from io import BytesIO
from unittest.mock import DEFAULT, Mock

import pytest
from django.core.files.storage import default_storage
from PIL import Image

from accounts.services import delete_account
from calls.services import delete_call
from calls.sharing import create_share_image
from calls.tests.helpers import finish_call, get_error_code
from engine.labels import Outcome

pytestmark = pytest.mark.usefixtures("clock")


def count_stored_files(settings):
    return len(list(settings.MEDIA_ROOT.rglob("*.png")))


def test_owner_receives_square_png(api_client, deal):
    api_client.post(f"/calls/{deal.id}/share-image")

    response = api_client.get(f"/calls/{deal.id}/share-image", headers={"Accept": "image/png"})

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size) == ("PNG", (1080, 1080))


def test_image_is_not_found_before_it_is_created(api_client, deal):
    assert api_client.get(f"/calls/{deal.id}/share-image").status_code == 404


def test_lost_deal_cannot_be_shared(user, live_call):
    finish_call(live_call, Outcome.WALKOUT)

    assert get_error_code(create_share_image, user, live_call.id) == "not_a_deal"


def test_repeated_request_stores_one_file(user, deal, settings):
    create_share_image(user, deal.id)
    create_share_image(user, deal.id)

    assert count_stored_files(settings) == 1


def test_file_is_deleted_with_call(user, deal, settings, django_capture_on_commit_callbacks):
    create_share_image(user, deal.id)

    with django_capture_on_commit_callbacks(execute=True):
        delete_call(user, deal.id)

    assert count_stored_files(settings) == 0


def test_file_is_deleted_with_account(user, deal, settings, django_capture_on_commit_callbacks):
    create_share_image(user, deal.id)

    with django_capture_on_commit_callbacks(execute=True):
        delete_account(user)

    assert count_stored_files(settings) == 0


def test_file_is_deleted_after_storage_outage(
    user, deal, settings, monkeypatch, django_capture_on_commit_callbacks
):
    create_share_image(user, deal.id)
    results = [ConnectionError, ConnectionError, DEFAULT]
    monkeypatch.setattr(
        default_storage, "delete", Mock(wraps=default_storage.delete, side_effect=results)
    )

    with django_capture_on_commit_callbacks(execute=True):
        delete_call(user, deal.id)

    assert count_stored_files(settings) == 0
