"""Loading of the classifier, from a cache of plain arrays or by training it."""

import hashlib
import logging
import tempfile
import threading
import zipfile
from functools import cache
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

from engine import labels
from engine.nlu.corpus_reader import list_corpus_files, read_corpus
from engine.nlu.linear_model import LinearModel
from engine.nlu.training import Classifier, train_classifier

_PACKAGE_DIRECTORY = Path(__file__).parent
CACHE_DIRECTORY = _PACKAGE_DIRECTORY.parents[1] / ".data" / "classifier"

logger = logging.getLogger(__name__)
_load_lock = threading.Lock()


def load_classifier() -> Classifier:
    """Return the process's classifier. The first call after a corpus change trains it."""
    with _load_lock:
        return _load_shared_classifier()


def load_or_train_classifier(cache_directory: Path) -> Classifier:
    cache_path = cache_directory / f"{_hash_training_inputs()}.npz"
    try:
        return read_classifier(cache_path)
    except (OSError, EOFError, KeyError, ValueError, zipfile.BadZipFile):
        classifier = train_classifier(read_corpus())
    try:
        write_classifier(classifier, cache_path)
    except OSError as error:
        logger.warning("Cannot cache the classifier in %s: %s", cache_directory, error)
    return classifier


def read_classifier(path: Path) -> Classifier:
    with path.open("rb") as file, np.load(file, allow_pickle=False) as arrays:
        return Classifier(_unpack_model(arrays, "act"), _unpack_model(arrays, "topic"))


def write_classifier(classifier: Classifier, path: Path) -> None:
    """Write atomically, because workers start in parallel, and remove older models."""
    arrays = _pack_model(classifier.act_model, "act") | _pack_model(classifier.topic_model, "topic")
    path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=path.parent) as temporary_directory:
        temporary_path = Path(temporary_directory) / path.name
        np.savez(temporary_path, allow_pickle=False, **arrays)
        temporary_path.replace(path)
    for stale_path in set(path.parent.glob("*.npz")) - {path}:
        stale_path.unlink(missing_ok=True)


@cache
def _load_shared_classifier() -> Classifier:
    return load_or_train_classifier(CACHE_DIRECTORY)


def _hash_training_inputs() -> str:
    source_paths = sorted([*_PACKAGE_DIRECTORY.glob("*.py"), *_PACKAGE_DIRECTORY.glob("*.yaml")])
    digest = hashlib.sha256()
    for path in [*list_corpus_files(), Path(labels.__file__), *source_paths]:
        digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def _pack_model(model: LinearModel, prefix: str) -> dict[str, NDArray[Any]]:
    names = "\n".join(model.feature_indexes).encode()
    return {
        f"{prefix}_feature_names": np.frombuffer(names, dtype=np.uint8),
        f"{prefix}_feature_scales": model.feature_scales,
        f"{prefix}_weights": model.weights,
        f"{prefix}_intercepts": model.intercepts,
    }


def _unpack_model(arrays: np.lib.npyio.NpzFile, prefix: str) -> LinearModel:
    names = arrays[f"{prefix}_feature_names"].tobytes().decode().split("\n")
    return LinearModel(
        feature_indexes={name: index for index, name in enumerate(names)},
        feature_scales=arrays[f"{prefix}_feature_scales"],
        weights=arrays[f"{prefix}_weights"],
        intercepts=arrays[f"{prefix}_intercepts"],
    )
