from dataclasses import replace

from config.services import Services, create_production_services
from dev.billing import verify_dev_purchase


def create_dev_services() -> Services:
    return replace(create_production_services(), verify_purchase=verify_dev_purchase)
