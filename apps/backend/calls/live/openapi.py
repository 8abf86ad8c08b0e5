from typing import Any

from pydantic.json_schema import models_json_schema

from calls.live.events import (
    CallClientEvent,
    CallServerEvent,
    DrillClientEvent,
    DrillServerEvent,
)

EVENT_UNIONS = (CallClientEvent, CallServerEvent, DrillClientEvent, DrillServerEvent)


def add_socket_event_schemas(result: dict[str, Any], **_: object) -> dict[str, Any]:
    """drf-spectacular postprocessing hook that adds each socket event as a component."""
    _schemas_by_model, document = models_json_schema(
        [(union, "serialization") for union in EVENT_UNIONS],
        ref_template="#/components/schemas/{model}",
    )
    components = result.setdefault("components", {}).setdefault("schemas", {})
    for name, schema in document["$defs"].items():
        component = components.setdefault(name, schema)
        is_same_enum = "enum" in schema and component.get("enum") == schema["enum"]
        if component != schema and not is_same_enum:
            raise ValueError(f"Socket schema {name!r} collides with an HTTP component.")
    return result
