"""Ordered tables of patterns, matched against normalized text."""

import re
from collections.abc import Mapping
from typing import TypeVar

Key = TypeVar("Key")


def compile_patterns(patterns: Mapping[Key, str]) -> dict[Key, re.Pattern[str]]:
    """Each pattern matches whole words only."""
    return {key: re.compile(rf"\b(?:{pattern})\b") for key, pattern in patterns.items()}


def find_first_match(patterns: Mapping[Key, re.Pattern[str]], text: str) -> Key | None:
    return next((key for key, pattern in patterns.items() if pattern.search(text)), None)
