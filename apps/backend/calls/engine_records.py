"""Storage of the engine's records, which hold the buyer's secrets and never reach the API."""

import hashlib
from dataclasses import dataclass

from pydantic import ValidationError

from calls.errors import EngineFormatError
from calls.models import ENGINE_FORMAT_VERSION, Call, ScenarioSnapshot, Speaker, Turn
from engine.coaching.exchange import Exchange
from engine.scenario import Scenario


@dataclass(frozen=True)
class Conversation:
    scenario: Scenario
    exchanges: list[Exchange]
    turns: list[Turn]


def store_scenario(scenario: Scenario) -> ScenarioSnapshot:
    snapshot, _ = ScenarioSnapshot.objects.get_or_create(
        digest=hashlib.sha256(scenario.model_dump_json().encode()).hexdigest(),
        defaults={"definition": scenario.model_dump(mode="json")},
    )
    return snapshot


def store_exchange(
    call: Call, turn_index: int, exchange: Exchange, buyer_t_offset_sec: float
) -> list[Turn]:
    turns = []
    if exchange.user_turn:
        turns.append(
            Turn(
                call=call,
                index=turn_index,
                speaker=Speaker.USER,
                text=exchange.user_turn.text,
                t_offset_sec=exchange.user_turn.t_offset_sec,
            )
        )
    turns.append(
        Turn(
            call=call,
            index=turn_index + len(turns),
            speaker=Speaker.BUYER,
            text=exchange.buyer_turn.text,
            t_offset_sec=buyer_t_offset_sec,
            exchange=exchange.model_dump(mode="json"),
        )
    )
    return Turn.objects.bulk_create(turns)


def load_conversation(call: Call) -> Conversation:
    if call.engine_format_version != ENGINE_FORMAT_VERSION:
        raise EngineFormatError(
            f"Call {call.id} has engine_format_version {call.engine_format_version}, "
            f"expected {ENGINE_FORMAT_VERSION}"
        )
    turns = list(Turn.objects.filter(call=call))
    try:
        return Conversation(
            scenario=Scenario.model_validate(call.snapshot.definition),
            exchanges=[Exchange.model_validate(turn.exchange) for turn in turns if turn.exchange],
            turns=turns,
        )
    except ValidationError:
        # The cause quotes its input, which would put transcript text in the log.
        raise EngineFormatError(f"Call {call.id} has an invalid engine record") from None
