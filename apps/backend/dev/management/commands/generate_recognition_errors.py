import random
from argparse import ArgumentParser
from dataclasses import replace
from difflib import SequenceMatcher
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand

from benchmarks.live.utterances import SELLER_VOICES, add_noise
from engine.nlu.corpus_reader import CORPUS_DIRECTORY, format_corpus_line, read_corpus
from engine.nlu.features import mask_amounts
from engine.nlu.tokens import remove_punctuation, tokenize_text
from speech.audio import create_silence
from speech.recognition import SpeechRecognizer
from speech.synthesis import FliteSynthesizer
from speech.transcription import transcribe_recording

OUTPUT_PATH = CORPUS_DIRECTORY / "recognition_errors.txt"
SIGNAL_TO_NOISE_RANGE_DB = (5, 20)
MARGIN_MS = 400
# Below this share of matching characters, the labels no longer describe the transcript.
MIN_SIMILARITY = 0.85
# One wrong word changes the meaning of a shorter line.
MIN_WORD_COUNT = 4


class Command(BaseCommand):
    help = (
        f"Speaks corpus lines with noise and writes the misrecognized ones to {OUTPUT_PATH.name}."
    )
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--line-count", type=int, default=1_500)
        parser.add_argument("--seed", type=int, default=0)

    def handle(self, *args: object, **options: Any) -> None:
        source_lines = [line for line in read_corpus() if line.source_text is None]
        sample = random.Random(options["seed"]).sample(source_lines, options["line_count"])
        generator = np.random.default_rng(options["seed"])
        # The language bias is built from these same lines, so it would hide their errors.
        recognizer = SpeechRecognizer(bias=None)
        margin = create_silence(MARGIN_MS)
        output_lines = []
        for index, line in enumerate(sample):
            voice = SELLER_VOICES[index % len(SELLER_VOICES)]
            speech = FliteSynthesizer().synthesize_text(line.text, voice)
            noise_ratio_db = generator.uniform(*SIGNAL_TO_NOISE_RANGE_DB)
            samples = add_noise(np.concatenate([margin, speech, margin]), noise_ratio_db, generator)
            transcript = transcribe_recording(samples, recognizer)
            if is_usable_error(line.text, transcript):
                error_line = replace(line, text=transcript, source_text=line.text)
                output_lines.append(format_corpus_line(error_line))
        header = "# Written by `manage generate_recognition_errors`."
        OUTPUT_PATH.write_text("\n".join([header, *output_lines, ""]), encoding="utf-8")
        self.stdout.write(f"Wrote {len(output_lines)} of {len(sample)} lines to {OUTPUT_PATH}")


def is_usable_error(source_text: str, transcript: str) -> bool:
    """True when the classifier sees other words in `transcript`, but most of them survive."""
    expected, actual = (
        " ".join(remove_punctuation(mask_amounts(tokenize_text(text))))
        for text in (source_text, transcript)
    )
    similarity = SequenceMatcher(None, expected, actual, autojunk=False).ratio()
    is_long_enough = len(source_text.split()) >= MIN_WORD_COUNT
    return is_long_enough and "|" not in transcript and MIN_SIMILARITY <= similarity < 1
