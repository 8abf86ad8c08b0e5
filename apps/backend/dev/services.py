from dataclasses import replace

from config.services import Services, create_production_services
from dev.billing import verify_dev_purchase
from dev.scripted_buyer import get_selected_buyer


def create_dev_services() -> Services:
    return replace(
        create_production_services(),
        get_buyer=get_selected_buyer,
        verify_purchase=verify_dev_purchase,
    )
