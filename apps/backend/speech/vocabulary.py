"""Moonshine's token vocabulary."""

from collections.abc import Iterable
from pathlib import Path

START_TOKEN_ID = 1
END_TOKEN_ID = 2
FIRST_TEXT_TOKEN_ID = 3
# The ids from here on are unused markers.
TEXT_TOKEN_LIMIT = 32_000
WORD_START_MARKER = "▁".encode()
ONE_BYTE_LENGTH_LIMIT = 128


class Vocabulary:
    def __init__(self, path: Path) -> None:
        """Reads `tokenizer.bin`: each token's bytes, after their length in one or two bytes."""
        self._tokens: list[bytes] = []
        with path.open("rb") as tokenizer_file:
            while length_byte := tokenizer_file.read(1):
                high_bit, length = divmod(length_byte[0], ONE_BYTE_LENGTH_LIMIT)
                if high_bit:
                    length += tokenizer_file.read(1)[0] * ONE_BYTE_LENGTH_LIMIT
                self._tokens.append(tokenizer_file.read(length).replace(WORD_START_MARKER, b" "))

    def decode_tokens(self, token_ids: Iterable[int]) -> str:
        return b"".join(
            self._tokens[token_id]
            for token_id in token_ids
            if FIRST_TEXT_TOKEN_ID <= token_id < TEXT_TOKEN_LIMIT
        ).decode(errors="ignore")
