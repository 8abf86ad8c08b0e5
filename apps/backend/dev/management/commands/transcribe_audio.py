import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from calls.live.speech_models import load_recognizer
from speech.audio import read_audio
from speech.transcription import transcribe_recording


class Command(BaseCommand):
    help = "Transcribes 16 kHz mono WAV or FLAC files as a call would, one JSON line per file."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file_paths", metavar="FILE", nargs="+")

    def handle(self, *args: object, **options: Any) -> None:
        for file_path in options["file_paths"]:
            try:
                with Path(file_path).open("rb") as audio_file:
                    samples = read_audio(audio_file)
            except (OSError, ValueError) as error:
                raise CommandError(f"{file_path}: {error}") from error
            text = transcribe_recording(samples, load_recognizer())
            self.stdout.write(json.dumps({"file_path": file_path, "text": text}))
