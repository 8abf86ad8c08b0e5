"""The worker's shared speech models."""

from functools import cache

from engine.nlu.corpus_reader import read_corpus
from engine.persona import Voice
from speech.language_bias import LanguageBias
from speech.recognition import SpeechRecognizer
from speech.synthesis import FliteSynthesizer, SpeechSynthesizer, VoiceSettings


@cache
def load_recognizer() -> SpeechRecognizer:
    """Biased toward the sales language of the corpus, without its misrecognized lines."""
    lines = (line.text for line in read_corpus() if line.source_text is None)
    return SpeechRecognizer(LanguageBias(lines))


def get_synthesizer() -> SpeechSynthesizer:
    return FliteSynthesizer()


def get_voice_settings(voice: Voice) -> VoiceSettings:
    return VoiceSettings(voice.name, voice.pitch_shift, voice.duration_stretch)


def get_seller_voice_settings(buyer_voice: Voice) -> VoiceSettings:
    """The voice of a drill's model line: the clearest one that is not the buyer's."""
    return VoiceSettings("slt" if buyer_voice.name == "rms" else "rms")
