"""Input of the dev commands that read one JSON object per line."""

import sys
from collections.abc import Iterable, Iterator
from typing import TypeVar

from django.core.management.base import CommandError
from pydantic import BaseModel, ValidationError

_Model = TypeVar("_Model", bound=BaseModel)


def read_json_lines(
    model: type[_Model], lines: Iterable[str] | None
) -> Iterator[tuple[int, _Model]]:
    """Yield each non-blank line's number and value. `lines` defaults to standard input."""
    for line_number, line in enumerate(lines or sys.stdin, 1):
        if not line.strip():
            continue
        try:
            yield line_number, model.model_validate_json(line)
        except ValidationError as error:
            raise CommandError(f"line {line_number}: {error}") from error
