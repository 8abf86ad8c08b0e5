import gc

from calls.live.speech_models import get_synthesizer, load_recognizer
from engine.buyer.rendering.line_bank import load_line_bank
from engine.drills.vocabulary import load_sales_stems
from engine.nlu.analysis import AnalysisContext
from engine.nlu.analyzer import analyze_utterance
from speech.synthesis import VoiceSettings
from speech.transcription import transcribe_recording

WARM_UP_TEXT = "What brings you in today?"


def warm_up_models() -> None:
    """Loads and runs each model, so that the first call is as fast as any other.

    Raises SynthesisError if flite is missing.
    """
    analyze_utterance(WARM_UP_TEXT, AnalysisContext())
    load_line_bank()
    load_sales_stems()
    samples = get_synthesizer().synthesize_text(WARM_UP_TEXT, VoiceSettings("rms"))
    transcribe_recording(samples, load_recognizer())
    # The models live as long as the worker. Left in, they make each full collection stall calls.
    gc.collect()
    gc.freeze()
