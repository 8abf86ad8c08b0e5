from pydantic import BaseModel, ConfigDict


class FrozenModel(BaseModel):
    """Immutable record that rejects unknown fields."""

    model_config = ConfigDict(frozen=True, extra="forbid")
