import pytest

from engine.nlu import classifier as classifier_module
from engine.nlu.classifier import load_or_train_classifier
from engine.nlu.corpus_reader import parse_corpus_line
from engine.nlu.prediction import predict_labels
from engine.nlu.training import train_classifier

TOKENS = ("do", "you", "have", "a", "dog")


@pytest.fixture(scope="module")
def small_classifier():
    lines = ["greeting | - | Hello there", "closed_question | pets | Do you have a dog?"]
    return train_classifier([parse_corpus_line(line) for line in lines * 2])


@pytest.fixture
def training_runs(monkeypatch, small_classifier):
    runs = []

    def record_training(lines):
        runs.append(len(lines))
        return small_classifier

    monkeypatch.setattr(classifier_module, "train_classifier", record_training)
    return runs


def test_second_load_does_not_train(tmp_path, training_runs):
    load_or_train_classifier(tmp_path)
    load_or_train_classifier(tmp_path)

    assert len(training_runs) == 1


def test_cached_classifier_predicts_as_the_trained_one(tmp_path, training_runs):
    trained = load_or_train_classifier(tmp_path)
    cached = load_or_train_classifier(tmp_path)

    assert predict_labels(cached, TOKENS) == predict_labels(trained, TOKENS)


def test_truncated_cache_is_trained_again(tmp_path, training_runs):
    load_or_train_classifier(tmp_path)
    [cache_path] = tmp_path.iterdir()
    cache_path.write_bytes(cache_path.read_bytes()[:100])

    load_or_train_classifier(tmp_path)

    assert len(training_runs) == 2


def test_corpus_change_replaces_the_cache(tmp_path, training_runs, monkeypatch):
    load_or_train_classifier(tmp_path)
    monkeypatch.setattr(classifier_module, "list_corpus_files", list)

    load_or_train_classifier(tmp_path)

    assert (len(training_runs), len(list(tmp_path.iterdir()))) == (2, 1)


def test_unwritable_cache_still_gives_a_classifier(tmp_path, training_runs, small_classifier):
    (tmp_path / "file").touch()

    assert load_or_train_classifier(tmp_path / "file" / "cache") is small_classifier
