"""The replaceable parts of the server. The SERVICES_FACTORY setting names their factory."""

from dataclasses import dataclass
from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from calls.live.buyer import BuyerProvider, get_engine_buyer
from memberships.verification import PurchaseVerifier, reject_purchase_without_store


@dataclass(frozen=True)
class Services:
    get_buyer: BuyerProvider
    verify_purchase: PurchaseVerifier


def create_production_services() -> Services:
    return Services(get_buyer=get_engine_buyer, verify_purchase=reject_purchase_without_store)


@cache
def get_services() -> Services:
    services: Services = import_string(settings.SERVICES_FACTORY)()
    return services
