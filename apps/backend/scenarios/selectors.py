from config.errors import ApiError
from engine.persona import Persona
from scenarios.models import BuyerPersona, Sector


def get_sector(sector_id: str) -> Sector:
    sector = Sector.objects.filter(id=sector_id, is_active=True).first()
    if sector is None:
        raise ApiError("sector_not_found", "That sector doesn't exist.", 404)
    return sector


def get_persona(persona_id: str) -> Persona:
    return Persona.model_validate(BuyerPersona.objects.get(id=persona_id).definition)
