"""Speech recognition with Moonshine Tiny, decoded greedily.

The model files are run directly: the package's own `Transcriber` takes twice as long and cannot be
shared by threads.
"""

import math
from collections.abc import Sequence
from typing import Any, NamedTuple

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
MAX_CANDIDATE_COUNT = 10
CANDIDATE_LOGIT_MARGIN = 4.0
# One word gives no context, and its likeliest first token is often wrong: "D" for "De" in "Deal".
# A short input is therefore decoded from each of several first tokens.
MAX_SHORT_INPUT_MS = 1_500
SHORT_INPUT_HYPOTHESIS_COUNT = 4
# Decoding stops when a token sequence has been repeated this often and over this many tokens.
MIN_LOOP_REPEAT_COUNT = 3
MIN_LOOP_TOKEN_COUNT = 8


class Hypothesis(NamedTuple):
    # Log probability plus bias.
    score: float
    token_ids: list[int]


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
        logits = self._run_decoder(decoder_inputs, [])
        # Leading silence can make the end token the most likely first token.
        logits[END_TOKEN_ID] = -np.inf
        is_short = len(samples) <= count_samples(MAX_SHORT_INPUT_MS)
        hypotheses = self._extend_hypothesis(Hypothesis(0.0, []), logits)
        max_token_count = len(samples) * MAX_TOKENS_PER_SEC // SAMPLE_RATE_HZ + EXTRA_TOKEN_COUNT
        best = self._complete_hypothesis(hypotheses[0], dict(decoder_inputs), max_token_count)
        for hypothesis in hypotheses[1:SHORT_INPUT_HYPOTHESIS_COUNT] if is_short else []:
            if hypothesis.score > best.score:
                best = max(
                    best,
                    self._complete_hypothesis(hypothesis, dict(decoder_inputs), max_token_count),
                )
        return " ".join(self._vocabulary.decode_tokens(best.token_ids).split())

    def _complete_hypothesis(
        self, hypothesis: Hypothesis, decoder_inputs: dict[str, Any], max_token_count: int
    ) -> Hypothesis:
        while len(hypothesis.token_ids) < max_token_count:
            if hypothesis.token_ids[-1] == END_TOKEN_ID:
                break
            if looped_token_count := count_looped_tokens(hypothesis.token_ids):
                return Hypothesis(hypothesis.score, hypothesis.token_ids[:-looped_token_count])
            logits = self._run_decoder(decoder_inputs, hypothesis.token_ids)
            hypothesis = self._extend_hypothesis(hypothesis, logits)[0]
        return hypothesis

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

    def _extend_hypothesis(
        self, hypothesis: Hypothesis, logits: NDArray[np.float32]
    ) -> list[Hypothesis]:
        """Returns `hypothesis` followed by each likely token, best first."""
        relative_logits = logits - logits.max()
        normalizer = math.log(np.exp(relative_logits).sum())
        candidate_ids = np.flatnonzero(relative_logits >= -CANDIDATE_LOGIT_MARGIN)
        top_ids = candidate_ids[np.argsort(logits[candidate_ids])[-MAX_CANDIDATE_COUNT:]]
        prefix = self._vocabulary.decode_tokens(hypothesis.token_ids)
        extensions = []
        for token_id in map(int, top_ids):
            score = hypothesis.score + float(relative_logits[token_id]) - normalizer
            if self._bias:
                continuation = self._vocabulary.decode_tokens([token_id])
                score += self._bias.score_continuation(prefix, continuation)
            extensions.append(Hypothesis(score, [*hypothesis.token_ids, token_id]))
        return sorted(extensions, reverse=True)
