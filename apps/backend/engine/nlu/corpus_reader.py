"""Reader of the model-labelled training corpus.

A line is `act,act | topic,topic | text`, with `-` for no topic. A recognition error has a fourth
field, the text that was spoken. Blank lines and lines that start with `#` are skipped.
"""

from dataclasses import dataclass
from pathlib import Path

from engine.labels import DialogueAct, Topic

CORPUS_DIRECTORY = Path(__file__).parent / "corpus"
NO_TOPIC = "-"


@dataclass(frozen=True)
class CorpusLine:
    acts: tuple[DialogueAct, ...]
    topics: tuple[Topic, ...]
    text: str
    source_text: str | None = None


def parse_corpus_line(line: str) -> CorpusLine:
    fields = [field.strip() for field in line.split("|")]
    if len(fields) not in (3, 4) or not all(fields):
        raise ValueError(f"expected `acts | topics | text`, got {line!r}")
    act_names = fields[0].split(",")
    topic_names = [] if fields[1] == NO_TOPIC else fields[1].split(",")
    return CorpusLine(
        acts=tuple(DialogueAct(name.strip()) for name in act_names),
        topics=tuple(Topic(name.strip()) for name in topic_names),
        text=fields[2],
        source_text=fields[3] if len(fields) == 4 else None,
    )


def format_corpus_line(line: CorpusLine) -> str:
    fields = [",".join(line.acts), ",".join(line.topics) or NO_TOPIC, line.text, line.source_text]
    return " | ".join(field for field in fields if field)


def list_corpus_files(directory: Path = CORPUS_DIRECTORY) -> list[Path]:
    return sorted(directory.glob("*.txt"))


def read_corpus(directory: Path = CORPUS_DIRECTORY) -> list[CorpusLine]:
    lines = []
    for path in list_corpus_files(directory):
        for line_number, line in enumerate(path.read_text(encoding="utf-8").splitlines(), 1):
            if not line.strip() or line.startswith("#"):
                continue
            try:
                lines.append(parse_corpus_line(line))
            except ValueError as error:
                raise ValueError(f"{path.name}:{line_number}: {error}") from error
    return lines
