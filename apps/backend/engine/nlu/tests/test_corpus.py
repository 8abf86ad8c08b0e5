from collections import Counter

import pytest

from engine.labels import DialogueAct, Topic
from engine.nlu.corpus_reader import CorpusLine, format_corpus_line, parse_corpus_line, read_corpus
from engine.nlu.lexicon import read_lexicon

CORPUS = read_corpus()


def test_line_round_trips_with_its_source_text():
    line = CorpusLine((DialogueAct.AFFIRM, DialogueAct.ACCEPT_OFFER), (), "Dale.", "Deal.")

    assert parse_corpus_line(format_corpus_line(line)) == line


@pytest.mark.parametrize("line", ["greting | - | Hi", "greeting | pet | Hi", "greeting | Hi"])
def test_malformed_line_is_reported_with_file_and_line_number(tmp_path, line):
    (tmp_path / "lines.txt").write_text(f"# comment\n{line}\n")

    with pytest.raises(ValueError, match=r"^lines\.txt:2: "):
        read_corpus(tmp_path)


def test_corpus_has_6000_distinct_written_lines():
    assert len({line.text.lower() for line in CORPUS if line.source_text is None}) >= 6_000


def test_every_label_has_30_lines():
    counts = Counter(label for line in CORPUS for label in (*line.acts, *line.topics))

    assert [label for label in (*DialogueAct, *Topic) if counts[label] < 30] == []


def test_other_occurs_only_alone():
    assert [line for line in CORPUS if DialogueAct.OTHER in line.acts and len(line.acts) > 1] == []


def test_every_topic_is_in_the_lexicon():
    assert set(Topic) - set(read_lexicon()) == set()
