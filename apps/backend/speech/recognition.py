"""Speech recognition with Moonshine Tiny, decoded greedily.

The model files are run directly: the package's own `Transcriber` takes twice as long and cannot be
shared by threads.
"""

import math
from collections.abc import Sequence
from typing import Any

import numpy as np
from numpy.typing import NDArray

from speech.audio import SAMPLE_RATE_HZ, Samples, count_samples
from speech.language_bias import LanguageBias
from speech.model_files import load_onnx_model, locate_package_file
from speech.vocabulary import END_TOKEN_ID, START_TOKEN_ID, Vocabulary

MODEL_DIRECTORY = "moonshine_voice/assets/tiny-en"
EMPTY_CACHE_SHAPE = (1, 8, 0, 36)
# The encoder's convolutions fail on a shorter input.
MIN_INPUT_MS = 100
# Each digit is a token, so a price needs more than the usual 6 tokens a second.
MAX_TOKENS_PER_SEC = 10
EXTRA_TOKEN_COUNT = 6
# The bias chooses among at most this many tokens, all within this margin of the top logit.
BIAS_CANDIDATE_COUNT = 10
BIAS_LOGIT_MARGIN = 4.0
# Decoding stops when a token sequence has been repeated this often and over this many tokens.
MIN_LOOP_REPEAT_COUNT = 3
MIN_LOOP_TOKEN_COUNT = 8


def count_looped_tokens(token_ids: Sequence[int]) -> int:
    """Returns how many trailing tokens only repeat the ones before them, or 0 without a loop."""
    for period in range(1, len(token_ids) // MIN_LOOP_REPEAT_COUNT + 1):
        repeat_count = max(MIN_LOOP_REPEAT_COUNT, math.ceil(MIN_LOOP_TOKEN_COUNT / period))
        if list(token_ids[-period * repeat_count :]) == list(token_ids[-period:]) * repeat_count:
            return period * (repeat_count - 1)
    return 0


class SpeechRecognizer:
    """Thread-safe. Noise is transcribed as words, so pass only detected speech."""

    def __init__(self, bias: LanguageBias | None = None) -> None:
        directory = locate_package_file("moonshine-voice", MODEL_DIRECTORY)
        self._encoder = load_onnx_model(directory / "encoder_model.ort")
        self._decoder = load_onnx_model(directory / "decoder_model_merged.ort")
        self._vocabulary = Vocabulary(directory / "tokenizer.bin")
        self._bias = bias
        # The decoder's outputs are the logits, then the next value of each cache input.
        self._cache_input_names = [
            output.name.replace("present", "past_key_values")
            for output in self._decoder.get_outputs()[1:]
        ]

    def transcribe_audio(self, samples: Samples) -> str:
        if len(samples) < count_samples(MIN_INPUT_MS):
            return ""
        decoder_inputs = self._encode_audio(samples)
        duration_sec = len(samples) / SAMPLE_RATE_HZ
        token_ids: list[int] = []
        for _ in range(math.ceil(duration_sec * MAX_TOKENS_PER_SEC) + EXTRA_TOKEN_COUNT):
            token_id = self._select_token(self._run_decoder(decoder_inputs, token_ids), token_ids)
            if token_id == END_TOKEN_ID:
                break
            token_ids.append(token_id)
            if looped_token_count := count_looped_tokens(token_ids):
                del token_ids[-looped_token_count:]
                break
        return " ".join(self._vocabulary.decode_tokens(token_ids).split())

    def _encode_audio(self, samples: Samples) -> dict[str, Any]:
        attention_mask = np.ones((1, len(samples)), dtype=np.int64)
        (hidden_states,) = self._encoder.run(
            None, {"input_values": samples[np.newaxis], "attention_mask": attention_mask}
        )
        return {
            "encoder_hidden_states": hidden_states,
            "encoder_attention_mask": attention_mask,
            **dict.fromkeys(self._cache_input_names, np.zeros(EMPTY_CACHE_SHAPE, np.float32)),
        }

    def _run_decoder(self, inputs: dict[str, Any], token_ids: list[int]) -> NDArray[np.float32]:
        """Returns the logits of the next token and updates the caches in `inputs`."""
        is_first_step = not token_ids
        inputs["input_ids"] = np.array(
            [[START_TOKEN_ID if is_first_step else token_ids[-1]]], dtype=np.int64
        )
        inputs["use_cache_branch"] = np.array([not is_first_step])
        logits, *caches = self._decoder.run(None, inputs)
        for name, cache in zip(self._cache_input_names, caches, strict=True):
            # Only the first step computes the cross-attention caches.
            if is_first_step or ".decoder." in name:
                inputs[name] = cache
        return np.asarray(logits[0, -1], dtype=np.float32)

    def _select_token(self, logits: NDArray[np.float32], token_ids: list[int]) -> int:
        if not token_ids:
            # Leading silence can make the end token the most likely first token.
            logits[END_TOKEN_ID] = -np.inf
        candidate_ids = np.flatnonzero(logits >= logits.max() - BIAS_LOGIT_MARGIN)
        bias = self._bias
        if bias is None or len(candidate_ids) == 1:
            return int(logits.argmax())
        top_ids = candidate_ids[np.argsort(logits[candidate_ids])[-BIAS_CANDIDATE_COUNT:]]
        prefix = self._vocabulary.decode_tokens(token_ids)

        def score_token(token_id: int) -> float:
            continuation = self._vocabulary.decode_tokens([token_id])
            return float(logits[token_id]) + bias.score_continuation(prefix, continuation)

        return max(map(int, top_ids), key=score_token)
