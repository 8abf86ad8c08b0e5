import gc

from calls.live.speech_models import get_synthesizer, load_recognizer
from engine.drills.vocabulary import load_sales_stems
from engine.nlu.classifier import load_classifier
from speech.synthesis import VoiceSettings
from speech.transcription import transcribe_recording


def warm_up_models() -> None:
    """Loads and runs each model, so that the first call is as fast as any other.

    Raises SynthesisError if flite is missing.
    """
    load_classifier()
    load_sales_stems()
    samples = get_synthesizer().synthesize_text("What brings you in today?", VoiceSettings("rms"))
    transcribe_recording(samples, load_recognizer())
    # The models live as long as the worker. Left in, they make each full collection stall calls.
    gc.collect()
    gc.freeze()
